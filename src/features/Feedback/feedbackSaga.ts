import { all } from 'typed-redux-saga';

export function* feedbackSaga() {
  yield* all([]);
}
