import { StyleSheet, View } from 'react-native';

import { getTintColor } from '~common/theme/colorMixing';
import type { Tone } from '~common/theme/palettes';
import { radius, spacing } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Pill({ label, tone, icon }: PillProps) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.pill, { backgroundColor: getTintColor(colors, tone) }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="captionLabel" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.control,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
