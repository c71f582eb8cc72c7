import { all } from 'typed-redux-saga';

export function* permissionsSaga() {
  yield* all([]);
}
