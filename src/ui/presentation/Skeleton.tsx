import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, spacing } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';
import { useReducedMotion } from '~ui/hooks/useReducedMotion';

const PULSE_DURATION_MS = 800;

/** Wraps `SkeletonBlock`s, pulses them together and announces them as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
        isInteraction: false,
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock(
  dimensions: Pick<ViewStyle, 'height' | 'width' | 'flex' | 'borderRadius'>
) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.block,
        { backgroundColor: colors.surface, borderColor: colors.border },
        dimensions,
      ]}
    />
  );
}

export function ListSkeleton({
  rowCount = 6,
  rowHeight = 72,
}: {
  rowCount?: number;
  rowHeight?: number;
}) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonBlock key={index} height={rowHeight} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.gap },
  block: { borderRadius: radius.card, borderWidth: 1 },
});
