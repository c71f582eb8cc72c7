import { all } from 'typed-redux-saga';

export function* automationSaga() {
  yield* all([]);
}
