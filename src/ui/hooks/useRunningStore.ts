import { useEffect, useState } from 'react';

import type { Services } from '~common/services/services';
import { createStore } from '~store/createStore';

/** Creates the store, and runs its sagas while the component is mounted. */
export function useRunningStore(services: Services) {
  const [{ store, startSagas }] = useState(() => createStore(services));
  const [sagaError, setSagaError] = useState<unknown>(null);

  useEffect(() => {
    const task = startSagas();
    task.toPromise().catch(setSagaError);
    return () => task.cancel();
  }, [startSagas]);

  // An uncaught error ends every saga. Without the error boundary, the app would look live.
  if (sagaError) throw sagaError;
  return store;
}
