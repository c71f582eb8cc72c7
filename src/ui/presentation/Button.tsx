import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ForegroundColor, Tone } from '~common/theme/palettes';
import { DISABLED_OPACITY, sizes, spacing } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'tonal' | 'outlined' | 'text';
  /** Colours a primary button's background, a text button's label, or another variant's icon. */
  tone?: Tone;
  icon?: IconName;
  compact?: boolean;
  disabled?: boolean;
  loading?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** Replaces Paper's Button, whose one-line label is cut off at large font scales. */
export function Button({
  label,
  variant = 'primary',
  tone,
  icon,
  compact,
  disabled,
  loading,
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useAppTheme();
  const accentTone = tone ?? 'primary';
  const variants: Record<typeof variant, { labelColor: ForegroundColor; surface: ViewStyle }> = {
    primary: { labelColor: 'onPrimary', surface: { backgroundColor: colors[accentTone] } },
    tonal: {
      labelColor: 'text',
      surface: {
        backgroundColor: colors.tonalButton,
        borderColor: colors.border,
        borderWidth: 1,
      },
    },
    outlined: { labelColor: 'text', surface: { borderColor: colors.outline, borderWidth: 1 } },
    text: { labelColor: accentTone, surface: {} },
  };
  const { labelColor, surface } = variants[variant];
  const iconColor = variant === 'primary' ? labelColor : (tone ?? labelColor);

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      {...touchableProps}
      style={[
        styles.button,
        compact && styles.compact,
        surface,
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading && <Spinner aria-hidden color={iconColor} />}
      {icon && !loading && <Icon name={icon} size={18} color={iconColor} />}
      <AppText
        variant={compact ? 'smallLabel' : 'label'}
        color={labelColor}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
    borderRadius: sizes.button / 2,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, gap: 6 },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
