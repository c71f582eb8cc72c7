import type { Services } from '~common/services/services';
import { eraseCache } from '~features/Cache/cacheStorage';

import { AppProviders } from './containers/AppProviders';
import { ErrorBoundary } from './containers/ErrorBoundary';
import { RootFlow } from './containers/RootFlow';
import { useRunningStore } from './hooks/useRunningStore';

interface AppProps {
  services: Services;
}

/** The store lives below the error boundary, so a restart begins with a new one. */
function RestartableApp({ services }: AppProps) {
  const store = useRunningStore(services);
  return (
    <AppProviders services={services} store={store}>
      <RootFlow />
    </AppProviders>
  );
}

export function App({ services }: AppProps) {
  // If cached data caused the error, every restart would otherwise fail in the same way.
  return (
    <ErrorBoundary onError={() => eraseCache(services.storage)}>
      <RestartableApp services={services} />
    </ErrorBoundary>
  );
}
