import { useEffectiveWidth } from './useEffectiveWidth';

const MIN_REGULAR_WIDTH = 350;

/** True on a narrow screen or with enlarged text, where side-by-side content has to give way. */
export const useIsCompactLayout = () => useEffectiveWidth() < MIN_REGULAR_WIDTH;
