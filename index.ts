import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createServices } from '~common/services/services';
import { App } from '~ui/App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL must be set to the server's URL when the app is bundled");
}

const services = createServices(apiUrl);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
