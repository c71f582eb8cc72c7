import type { Services } from '~common/services/services';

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
  return (
    <ErrorBoundary>
      <RestartableApp services={services} />
    </ErrorBoundary>
  );
}
