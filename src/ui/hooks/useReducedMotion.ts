import { useAppTheme } from '~common/theme/useAppTheme';

/** AppearanceProvider reports the system's reduce-motion setting as a scale of 0. */
export const useReducedMotion = () => useAppTheme().animation.scale === 0;
