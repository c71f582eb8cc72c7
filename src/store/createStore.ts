import { configureStore, Tuple } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';

import type { Services } from '~common/services/services';

import { rootReducer } from './rootReducer';
import { rootSaga } from './rootSaga';

/** Has no side effects until `startSagas` is called; cancel the returned task to stop them. */
export function createStore(services: Services) {
  const sagaMiddleware = createSagaMiddleware({ context: { services } });
  const store = configureStore({
    reducer: rootReducer,
    // The default middleware walks the whole state on every action, which stalls a large site.
    middleware: () => new Tuple(sagaMiddleware),
  });
  return { store, startSagas: () => sagaMiddleware.run(rootSaga) };
}

export type AppStore = ReturnType<typeof createStore>['store'];
