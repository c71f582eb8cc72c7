import { useAppTheme } from '~common/theme/useAppTheme';

/** PaperProvider follows the system's reduce-motion setting and reports it as a scale of 0. */
export const useReducedMotion = () => useAppTheme().animation.scale === 0;
