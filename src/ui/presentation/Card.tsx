import { StyleSheet, View } from 'react-native';

import type { Tone } from '~common/theme/palettes';
import { radius, spacing } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';

import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends TouchableProps {
  /** Outlines the card in this colour, to mark it as selected or important. */
  outlineTone?: Tone;
  padded?: boolean;
}

export function Card({ outlineTone, padded = true, style, ...touchableProps }: CardProps) {
  const { colors } = useAppTheme();
  const cardStyle = [
    styles.card,
    padded && styles.padded,
    { backgroundColor: colors.surface, borderColor: colors[outlineTone ?? 'border'] },
    style,
  ];

  if (touchableProps.onPress) return <Touchable {...touchableProps} style={cardStyle} />;
  return <View {...touchableProps} style={cardStyle} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: spacing.card },
});
