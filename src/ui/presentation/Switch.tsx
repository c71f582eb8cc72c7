import { Animated, Pressable, StyleSheet, View } from 'react-native';

import { applyOpacity } from '~common/theme/colorMixing';
import type { Tone } from '~common/theme/palettes';
import { DISABLED_OPACITY, motion, radius, sizes } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';
import { useAnimatedProgress } from '~ui/hooks/useAnimatedProgress';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 22;
const TRACK_PADDING = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  tone?: Tone;
  disabled?: boolean;
  /** Dims the switch while a change awaits confirmation. It stays operable. */
  pending?: boolean;
}

export function Switch({
  label,
  value,
  onValueChange,
  tone = 'primary',
  disabled,
  pending,
}: SwitchProps) {
  const { colors } = useAppTheme();
  const progress = useAnimatedProgress(value, motion.fastMs);
  const translateX = progress.interpolate({ inputRange: [0, 1], outputRange: [0, THUMB_TRAVEL] });

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      aria-busy={pending}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        (disabled || pending) && styles.dimmed,
      ]}
    >
      <View
        style={[
          styles.track,
          { backgroundColor: value ? colors[tone] : applyOpacity(colors.muted, 0.45) },
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: colors.switchThumb, transform: [{ translateX }] },
          ]}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  dimmed: { opacity: DISABLED_OPACITY },
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radius.round },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.round },
});
