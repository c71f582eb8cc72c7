import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { Destination } from '~common/navigation/routes';
import { createFakeServices } from '~dev/fakes/fakeServices';
import { navigationRequested } from '~features/Navigation/navigationSlice';
import { AppProviders } from '~ui/containers/AppProviders';
import { NavigationRoot } from '~ui/containers/NavigationRoot';
import { RootFlow } from '~ui/containers/RootFlow';

import { launchStore, startStore } from './startStore';

type RunningStore = Awaited<ReturnType<typeof startStore>>;

async function renderInProviders(element: ReactElement, runningStore: RunningStore) {
  render(<AppProviders {...runningStore}>{element}</AppProviders>);
  await act(async () => undefined);
  return runningStore;
}

/** Renders the app from whatever `services.storage` holds: signed out, unless a test stored more. */
export async function launchApp(services = createFakeServices()) {
  return renderInProviders(<RootFlow />, await launchStore(services));
}

/** Renders the app signed in with its site loaded, on the first tab or on `destination`. */
export async function renderApp(services = createFakeServices(), destination?: Destination) {
  const runningStore = await startStore(services);
  if (destination) runningStore.store.dispatch(navigationRequested(destination));
  return renderInProviders(<RootFlow />, runningStore);
}

/** Renders one connected component, signed in with its site loaded. */
export async function renderWithStore(element: ReactElement, services = createFakeServices()) {
  return renderInProviders(<NavigationRoot>{element}</NavigationRoot>, await startStore(services));
}
