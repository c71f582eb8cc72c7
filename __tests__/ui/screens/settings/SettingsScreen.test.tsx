import { screen, userEvent } from '@testing-library/react-native';

import { createUser } from '~dev/factories';
import { createFakeServices } from '~dev/fakes/fakeServices';

import { renderApp } from '../../../support/renderApp';

jest.useFakeTimers();

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: { version: '1.2.3' } },
}));

const renderSettings = (site = {}) =>
  renderApp(createFakeServices(site), { name: 'Tabs', params: { screen: 'Settings' } });

const pressLastButton = name => userEvent.press(screen.getAllByRole('button', { name }).at(-1));

it('shows the account with its role, office and home space', async () => {
  const me = createUser({ email: 'seat@example.com', role: 'occupant', homeSpaceId: 'space-1' });

  await renderSettings({ me });

  for (const text of ['seat@example.com', 'Occupant', 'Hanbit Tower', '3F · Board room']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows the app version', async () => {
  await renderSettings();

  expect(screen.getByText('1.2.3')).toBeOnTheScreen();
});

it('switches the language at once', async () => {
  await renderSettings();

  await userEvent.press(screen.getByRole('radio', { name: '한국어' }));

  expect(screen.getByRole('heading', { name: '설정' })).toBeOnTheScreen();
});

it('signs out after confirmation', async () => {
  await renderSettings();

  await pressLastButton('Sign out');
  await pressLastButton('Sign out');

  expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
});

it('stays signed in when the confirmation is cancelled', async () => {
  const { services } = await renderSettings();

  await pressLastButton('Sign out');
  await pressLastButton('Cancel');

  expect(services.storage.entries.has('session')).toBe(true);
});
