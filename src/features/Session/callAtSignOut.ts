import { select, spawn, take } from 'typed-redux-saga';

import { selectIsSignedIn, signedOut } from './sessionSlice';

/** Runs `cleanUp` at sign-out, detached from the account's sagas, which are cancelled then. */
export function* callAtSignOut(cleanUp: () => Generator) {
  try {
    yield* take(signedOut);
  } finally {
    // The sagas are also cancelled when the app restarts after a crash.
    if (!(yield* select(selectIsSignedIn))) yield* spawn(cleanUp);
  }
}
