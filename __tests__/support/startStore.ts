import type { Task } from 'redux-saga';

import { createFakeServices } from '~dev/fakes/fakeServices';
import { selectIsSessionRestored } from '~features/Session/sessionSlice';
import { selectMe } from '~features/Site/siteSelectors';
import { type AppStore, createStore } from '~store/createStore';
import type { RootState } from '~store/rootReducer';

export const STORED_CREDENTIALS = { email: 'manager@example.com', token: 'stored-token' };

const runningTasks: Task[] = [];

export function stopStores() {
  runningTasks.splice(0).forEach(task => task.cancel());
}

afterEach(stopStores);

export function waitForState(store: AppStore, predicate: (state: RootState) => unknown) {
  return new Promise<void>(resolve => {
    const checkState = () => {
      if (!predicate(store.getState())) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}

/** Starts the real store and sagas from whatever `services.storage` holds, as a launch does. */
export async function launchStore(services = createFakeServices()) {
  const { store, startSagas } = createStore(services);
  runningTasks.push(startSagas());
  await waitForState(store, selectIsSessionRestored);
  return { store, services };
}

/** Resolves when the store is signed in and has loaded the site. */
export async function startStore(services = createFakeServices()) {
  await services.storage.write('session', STORED_CREDENTIALS);
  const { store } = await launchStore(services);
  await waitForState(store, selectMe);
  return { store, services };
}
