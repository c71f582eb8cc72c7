import { screen } from '@testing-library/react-native';

import { createSuccess } from '~dev/fakes/fakeApi';

import { pressByRole, renderControl, runAndFlush } from '../../../support/renderControl';

jest.useFakeTimers();

async function openPresetTargets() {
  const server = await renderControl([{}, { spaceId: 'space-2' }, { spaceId: 'space-2' }]);
  await pressByRole('button', /^Summer,/);
  return server;
}

describe('applying a preset', () => {
  it.each([
    ['one space', /^Room 1/, ['unit-1']],
    ['one floor', /^2F/, ['unit-2', 'unit-3']],
    ['all spaces', /^All spaces/, ['unit-1', 'unit-2', 'unit-3']],
  ])('sends it to the units of %s', async (_, targetName, unitIds) => {
    const server = await openPresetTargets();
    await pressByRole('checkbox', targetName);

    await pressByRole('button', /^Apply to/);

    expect(server.getSentBodies()).toEqual([{ unitIds, action: 'preset', presetId: 'preset-1' }]);
  });

  it('shows the results on the Control tab', async () => {
    const server = await openPresetTargets();
    await pressByRole('checkbox', /^2F/);
    await pressByRole('button', /^Apply to/);

    await runAndFlush(() => server.endPendingCommands());

    expect(screen.getByText('2 set to Summer')).toBeOnTheScreen();
  });

  it('marks "All spaces" as partly selected', async () => {
    await openPresetTargets();
    await pressByRole('checkbox', /^Room 1/);
    expect(screen.getByRole('checkbox', { name: /^All spaces/ })).toBePartiallyChecked();
  });

  it('is disabled until a space is chosen', async () => {
    await openPresetTargets();
    expect(screen.getByRole('button', { name: 'Choose spaces' })).toBeDisabled();
  });

  it('is disabled offline', async () => {
    const { services } = await openPresetTargets();
    await pressByRole('checkbox', /^All spaces/);
    await runAndFlush(() => services.socket.setServerUp(false));
    expect(screen.getByRole('button', { name: 'Apply to 2 spaces' })).toBeDisabled();
  });

  it('says so when an administrator deletes the preset', async () => {
    const { services } = await openPresetTargets();
    services.api.setHandler('GET /presets', () => createSuccess([]));
    await runAndFlush(() => services.socket.emit('site', {}));
    expect(screen.getByText('This preset was removed')).toBeOnTheScreen();
  });
});
