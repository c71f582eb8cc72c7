import { act, render, screen, userEvent } from '@testing-library/react-native';

import { createUser } from '~dev/factories';
import { createSuccess } from '~dev/fakes/fakeApi';
import { createFakeServices } from '~dev/fakes/fakeServices';
import { App } from '~ui/App';

import { startStore, stopStores, STORED_CREDENTIALS } from '../support/startStore';

jest.useFakeTimers();

async function renderCrashingApp() {
  const services = createFakeServices();
  await services.storage.write('session', STORED_CREDENTIALS);
  services.api.setHandler('GET /me', () => {
    throw new Error('Simulated defect');
  });
  render(<App services={services} />);
  return services;
}

// React and redux-saga both log the simulated defect.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

it('offers a restart after an uncaught error', async () => {
  await renderCrashingApp();

  expect(await screen.findByRole('button', { name: 'Restart Mildair' })).toBeOnTheScreen();
});

it('returns to the signed-in app after the restart', async () => {
  const services = await renderCrashingApp();
  const restartButton = await screen.findByRole('button', { name: 'Restart Mildair' });
  services.api.setHandler('GET /me', () => createSuccess(createUser()));

  await userEvent.press(restartButton);

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
});

it('recovers with a restart from a cache entry that cannot be rendered', async () => {
  const { services } = await startStore();
  stopStores();
  const entry = await services.storage.read('siteCache');
  entry.site.records.me.site.hubIds = null;
  await services.storage.write('siteCache', entry);
  services.socket.setServerUp(false);
  render(<App services={services} />);

  await userEvent.press(await screen.findByRole('button', { name: 'Restart Mildair' }));
  await act(async () => services.socket.setServerUp(true));

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
});
