import { useWindowDimensions } from 'react-native';

/** Returns the window width relative to the text size: 195 on a 390-point screen at 200%. */
export function useEffectiveWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
