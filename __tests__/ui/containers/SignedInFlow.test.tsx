import { act, screen, userEvent } from '@testing-library/react-native';

import { createSite, createSpace, createUser } from '~dev/factories';
import { createFailure, createSuccess } from '~dev/fakes/fakeApi';
import { createFakeServices } from '~dev/fakes/fakeServices';

import { createDeferred } from '../../support/createDeferred';
import { launchApp, renderApp } from '../../support/renderApp';
import { STORED_CREDENTIALS } from '../../support/startStore';

jest.useFakeTimers();

async function launchWithoutCache(services) {
  await services.storage.write('session', STORED_CREDENTIALS);
  await launchApp(services);
}

const createServicesWithoutHub = () =>
  createFakeServices({ me: createUser({ site: createSite({ hubIds: [] }) }) });

it('shows a skeleton during the first load', async () => {
  const services = createFakeServices();
  services.api.setHandler('GET /spaces', () => createDeferred().promise);

  await launchWithoutCache(services);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('recovers from a failed first load with Retry', async () => {
  const services = createFakeServices();
  services.api.setHandler('GET /spaces', () => createFailure('internal_error', { status: 500 }));
  await launchWithoutCache(services);
  services.api.setHandler('GET /spaces', () => createSuccess([createSpace()]));

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
});

it('shows No devices and no tabs for a site without a hub', async () => {
  await renderApp(createServicesWithoutHub());

  expect(screen.getByRole('heading', { name: 'No devices' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

it('leaves No devices when a hub is registered', async () => {
  const { services } = await renderApp(createServicesWithoutHub());
  services.api.setHandler('GET /me', () => createSuccess(createUser()));

  await act(async () => services.socket.emit('site', { siteId: 'site-1' }));

  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
});

it("removes the manager's tabs when the role changes", async () => {
  const { services } = await renderApp();
  services.api.setHandler('GET /me', () => createSuccess(createUser({ role: 'occupant' })));

  await act(async () => services.socket.emit('site', { siteId: 'site-1' }));

  expect(screen.queryByRole('tab', { name: 'Control' })).toBeNull();
  expect(screen.getByRole('tab', { name: 'Spaces' })).toBeSelected();
});

it('explains an expired session on Sign-in', async () => {
  const { services } = await renderApp();
  services.api.setHandler('GET /me', () => createFailure('unauthorized', { status: 401 }));

  await act(async () => services.socket.emit('site', { siteId: 'site-1' }));

  expect(screen.getByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});

it('opens a destination that was requested before the navigator was mounted', async () => {
  await renderApp(createFakeServices(), { name: 'Tabs', params: { screen: 'Settings' } });

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});
