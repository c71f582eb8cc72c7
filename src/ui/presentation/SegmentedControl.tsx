import { StyleSheet, View } from 'react-native';

import type { Tone } from '~common/theme/palettes';
import { DISABLED_OPACITY, radius, sizes, spacing } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

// Five segments share 288 points on the narrowest screen.
const MAX_FONT_SCALE = 1.4;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  tone?: Tone;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>) {
  const { colors } = useAppTheme();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.group,
        { backgroundColor: colors.surface, borderColor: colors.border },
        disabled && styles.disabled,
      ]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors[option.tone ?? 'primary'] },
            ]}
          >
            {option.icon && <Icon name={option.icon} color={color} />}
            <AppText
              variant="smallLabel"
              color={color}
              centered
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', padding: spacing.xs, borderRadius: radius.card, borderWidth: 1 },
  disabled: { opacity: DISABLED_OPACITY },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
});
