import { useEffectiveWidth } from './useEffectiveWidth';

/** Returns how many columns of `columnWidth` fit at the current text size, and at least one. */
export function useColumnCount(columnWidth: number): number {
  return Math.max(1, Math.floor(useEffectiveWidth() / columnWidth));
}
