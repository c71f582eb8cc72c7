import { act, screen, userEvent } from '@testing-library/react-native';

import { createFailure } from '~dev/fakes/fakeApi';
import { createFakeServices } from '~dev/fakes/fakeServices';
import { DeviceSettings } from '~ui/components/settings/DeviceSettings';

import { OCCUPANT } from '../../../support/createFeedbackServices';
import { renderWithStore } from '../../../support/renderApp';

jest.useFakeTimers();

async function renderSettings({ statuses = {}, ...site } = {}) {
  const services = createFakeServices(site);
  Object.assign(services.permissions.statuses, statuses);
  await renderWithStore(<DeviceSettings />, services);
  return services;
}

const getFaultSwitch = () => screen.getByRole('switch', { name: 'Device faults' });

it('offers an occupant only the notifications that occupants receive', async () => {
  await renderSettings({ me: OCCUPANT });

  const labels = screen.getAllByRole('switch').map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['Replies', 'Feedback outcomes']);
});

it('saves a toggle on the server', async () => {
  const { api } = await renderSettings();

  await userEvent.press(getFaultSwitch());

  expect(api.getRequests('PATCH /me')).toEqual([
    { body: { notificationToggles: { fault: false } } },
  ]);
  expect(getFaultSwitch()).not.toBeChecked();
});

it('restores a toggle and says so when the save fails', async () => {
  const { api } = await renderSettings();
  api.setHandler('PATCH /me', () => createFailure('internal_error', { status: 500 }));

  await userEvent.press(getFaultSwitch());

  expect(screen.getByText("Your change wasn't saved")).toBeOnTheScreen();
  expect(getFaultSwitch()).toBeChecked();
});

it('disables the toggles while offline', async () => {
  const { network } = await renderSettings();

  act(() => network.emit(false));

  expect(getFaultSwitch()).toBeDisabled();
});

it('explains that denied notifications leave only badges', async () => {
  await renderSettings({ statuses: { notifications: 'denied' } });

  expect(screen.getByText("You'll see badges in the app instead.")).toBeOnTheScreen();
});

it('opens the system settings for a denied permission', async () => {
  const { permissions } = await renderSettings({ statuses: { camera: 'denied' } });

  await userEvent.press(screen.getByText('Not allowed'));

  expect(permissions.settingsOpenCount).toBe(1);
});

it('prompts for a skipped permission', async () => {
  const { permissions } = await renderSettings({ statuses: { media: 'undetermined' } });

  await userEvent.press(screen.getByText('Not set'));

  expect(permissions.requestedPermissions).toEqual(['media']);
});
