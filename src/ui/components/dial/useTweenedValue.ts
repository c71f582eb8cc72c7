import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { motion } from '~common/theme/tokens';
import { useReducedMotion } from '~ui/hooks/useReducedMotion';

/** Follows `target` smoothly, as a number: an SVG path cannot take an animated value. */
export function useTweenedValue(target: number, isImmediate: boolean): number {
  const isInstant = useReducedMotion() || isImmediate;
  const [value, setValue] = useState(target);
  const [animatedValue] = useState(() => new Animated.Value(target));

  useEffect(() => {
    const listenerId = animatedValue.addListener(frame => setValue(frame.value));
    const animation = Animated.timing(animatedValue, {
      toValue: target,
      duration: isInstant ? 0 : motion.fastMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, isInstant, target]);

  return isInstant ? target : value;
}
