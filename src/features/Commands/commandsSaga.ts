import { all } from 'typed-redux-saga';

export function* commandsSaga() {
  yield* all([]);
}
