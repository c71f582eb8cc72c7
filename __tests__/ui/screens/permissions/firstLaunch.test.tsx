import { screen, userEvent } from '@testing-library/react-native';

import { createFakeServices } from '~dev/fakes/fakeServices';

import { launchApp } from '../../../support/renderApp';
import { stopStores } from '../../../support/startStore';

jest.useFakeTimers();

const ALLOW_LABELS = ['Allow camera', 'Allow photos and files', 'Allow notifications'];
const SKIP_LABELS = ['Skip', 'Skip', 'Skip'];

async function launchFreshInstall(promptResult = 'granted') {
  const services = createFakeServices();
  const { permissions } = services;
  permissions.promptResult = promptResult;
  Object.keys(permissions.statuses).forEach(name => (permissions.statuses[name] = 'undetermined'));
  await launchApp(services);
  return services;
}

async function pressButtons(names) {
  for (const name of names) await userEvent.press(await screen.findByRole('button', { name }));
}

it('shows no system prompt before its explanation is accepted', async () => {
  const { permissions } = await launchFreshInstall();

  await pressButtons(SKIP_LABELS);

  expect(permissions.requestedPermissions).toEqual([]);
});

it('requests camera, media and notifications in that order', async () => {
  const { permissions } = await launchFreshInstall();

  await pressButtons(ALLOW_LABELS);

  expect(permissions.requestedPermissions).toEqual(['camera', 'media', 'notifications']);
});

it('reaches Sign-in when every prompt is refused', async () => {
  await launchFreshInstall('denied');

  await pressButtons(ALLOW_LABELS);

  expect(await screen.findByLabelText(/e-mail/i)).toBeOnTheScreen();
});

it('does not repeat the steps at the next launch', async () => {
  const services = await launchFreshInstall();
  await pressButtons(SKIP_LABELS);
  screen.unmount();
  stopStores();

  await launchApp(services);

  expect(await screen.findByLabelText(/e-mail/i)).toBeOnTheScreen();
});

it('creates the notification channel before the first step', async () => {
  const { notificationPresenter } = await launchFreshInstall();

  expect(notificationPresenter.channelName).toBe('Feedback and alerts');
});
