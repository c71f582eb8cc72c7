import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

const areItemsEqual = (first: object[], second: object[]) =>
  first.length === second.length && first.every((item, index) => shallowEqual(item, second[index]));

/** Makes a selector return its previous list while every item is shallowly equal. */
export const STABLE_LIST_OPTIONS = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: areItemsEqual },
};
