import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Suspense, use } from 'react';

import { createServices, type Services } from '~common/services/services';
import { App } from '~ui/App';

import { createDeviceStandIns } from './deviceStandIns';
import { loadDevSetting } from './devSettings';
import { getApiUrl } from './getApiUrl';
import { DevMenu } from './menu/DevMenu';
import { DevSwitchRow } from './menu/DevSwitchRow';
import { simulateNoNetwork } from './simulateNoNetwork';

async function createDevEnvironment() {
  const apiUrl = getApiUrl();
  const realServices = createServices(apiUrl);
  const noNetwork = await loadDevSetting(realServices.storage, 'noNetwork', false);
  const deviceStandIns = await createDeviceStandIns(realServices);
  const services: Services = {
    ...realServices,
    ...deviceStandIns.services,
    ...simulateNoNetwork(realServices, noNetwork),
  };
  return { apiUrl, services, noNetwork, deviceStandIns };
}

const devEnvironment = createDevEnvironment();

function DevApp() {
  const { apiUrl, services, noNetwork, deviceStandIns } = use(devEnvironment);
  return (
    <>
      <App services={services} />
      {deviceStandIns.overlay}
      <DevMenu apiUrl={apiUrl}>
        <DevSwitchRow title="Simulate no network" setting={noNetwork} />
        {deviceStandIns.menuRows}
      </DevMenu>
    </>
  );
}

void preventAutoHideAsync();
registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
