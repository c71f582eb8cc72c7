import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Returns the window width relative to the text size: 195 on a 390-point screen at 200%. */
export function useEffectiveWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True on a narrow screen or with enlarged text, where side-by-side content has to give way. */
export const useIsCompactLayout = () => useEffectiveWidth() < MIN_REGULAR_WIDTH;
