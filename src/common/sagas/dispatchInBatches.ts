import type { Action } from '@reduxjs/toolkit';
import type { Channel } from 'redux-saga';
import { delay, flush, put, take } from 'typed-redux-saga';

/** Dispatches the first item at once, and from then on at most one action per `intervalMs`. */
export function* dispatchInBatches<Item extends object>(
  items: Channel<Item>,
  intervalMs: number,
  createAction: (batch: Item[]) => Action
) {
  while (true) {
    const firstItem = yield* take(items);
    const otherItems = yield* flush(items);
    yield* put(createAction([firstItem, ...otherItems]));
    yield* delay(intervalMs);
  }
}
