import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Follows the system setting. Components read it from the theme, with `useReducedMotion`. */
export function useSystemReducedMotion(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced
    );
    return () => subscription.remove();
  }, []);

  return isMotionReduced;
}
