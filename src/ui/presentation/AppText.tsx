import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ForegroundColor } from '~common/theme/palettes';
import { typeScale, type TextVariant } from '~common/theme/typography';
import { useAppTheme } from '~common/theme/useAppTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useAppTheme();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[
        styles.text,
        typeScale[variant],
        { color: colors[color] },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], includeFontPadding: false },
  centered: { textAlign: 'center' },
});
