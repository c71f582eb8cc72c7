import { Pressable, StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';

import { AppText } from './AppText';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

/** A filter chip, 34 points high inside a 44-point touch target. */
export function Chip({ label, selected, onPress, role = 'radio' }: ChipProps) {
  const { colors } = useAppTheme();
  const surface = {
    backgroundColor: selected ? colors.primary : colors.surface,
    borderColor: colors.border,
  };

  return (
    <Pressable role={role} aria-checked={selected} onPress={() => onPress()} style={styles.target}>
      {({ pressed }) => (
        <View style={[styles.chip, surface, pressed && styles.pressed]}>
          <AppText variant="smallLabel" color={selected ? 'onPrimary' : 'text'} centered>
            {label}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    justifyContent: 'center',
    minHeight: 34,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.card,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  pressed: { opacity: 0.7 },
});
