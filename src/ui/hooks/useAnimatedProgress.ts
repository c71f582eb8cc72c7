import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from './useReducedMotion';

/** Returns a value that moves to 1 while `isActive` and to 0 otherwise. */
export function useAnimatedProgress(isActive: boolean, durationMs: number): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const toValue = isActive ? 1 : 0;
  const [progress] = useState(() => new Animated.Value(toValue));
  const previousValue = useRef(toValue);

  useEffect(() => {
    // Without this check, every row of a list would start an animation on mount.
    if (previousValue.current === toValue) return;
    previousValue.current = toValue;
    Animated.timing(progress, {
      toValue,
      duration: isMotionReduced ? 0 : durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [durationMs, isMotionReduced, progress, toValue]);

  return progress;
}
