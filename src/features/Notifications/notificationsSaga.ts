import { all } from 'typed-redux-saga';

export function* notificationsSaga() {
  yield* all([]);
}
