import { all } from 'typed-redux-saga';

export function* readingsSaga() {
  yield* all([]);
}
