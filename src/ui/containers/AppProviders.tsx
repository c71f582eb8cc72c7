import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import type { Services } from '~common/services/services';
import type { AppStore } from '~store/createStore';
import { ServicesContext } from '~ui/hooks/useServices';

import { AppearanceProvider } from './AppearanceProvider';

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
  store: AppStore;
}

export function AppProviders({ services, store, children }: AppProvidersProps) {
  // AppearanceProvider is innermost because sheets and dialogs render in its portal host.
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <AppearanceProvider>{children}</AppearanceProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
