import { screen, within } from '@testing-library/react-native';

import { createCommandLog, createSettings } from '~dev/commandFactories';
import { createDevice } from '~dev/factories';
import { createFailure, createSuccess } from '~dev/fakes/fakeApi';

import {
  advanceTime,
  pressByRole,
  renderUnitDetail,
  runAndFlush,
} from '../../../support/renderControl';

jest.useFakeTimers();

describe('unit detail', () => {
  it.each([
    ['Heat', { mode: 'heat' }],
    ['High', { fan: 'high' }],
  ])('sends the setting "%s"', async (name, settings) => {
    const server = await renderUnitDetail();
    await pressByRole('radio', name);
    expect(server.getSentBodies()).toEqual([{ unitIds: ['unit-1'], action: 'set', ...settings }]);
  });

  it('sends nothing for the mode that is already selected', async () => {
    const server = await renderUnitDetail();
    await pressByRole('radio', 'Cool');
    expect(server.getSentBodies()).toEqual([]);
  });

  it.each([
    ['unsupported_mode', "This unit doesn't have that mode."],
    ['unsupported_fan', "This unit doesn't have that fan speed."],
    ['unsupported_setpoint', "This unit can't be set to that temperature."],
    ['unit_unavailable', "The hub couldn't reach this unit."],
    ['E42', 'The unit refused the change (E42).'],
  ])('explains the rejection code %s', async (errorCode, text) => {
    const server = await renderUnitDetail();
    await pressByRole('radio', 'Heat');
    await runAndFlush(() => server.endPendingCommands('rejected', errorCode));
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('offers no Retry for an unsupported setting', async () => {
    const server = await renderUnitDetail();
    await pressByRole('radio', 'Heat');
    await runAndFlush(() => server.endPendingCommands('rejected', 'unsupported_mode'));
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('retries every setting of two commands that timed out together', async () => {
    const server = await renderUnitDetail();
    await pressByRole('radio', 'Heat');
    await pressByRole('radio', 'High');
    await runAndFlush(() => server.endPendingCommands('timeout'));

    await pressByRole('button', 'Retry');

    expect(server.getSentBodies()[2]).toMatchObject({ mode: 'heat', fan: 'high' });
  });

  it("does not present an offline sensor's reading as the room temperature", async () => {
    await renderUnitDetail({}, { devices: [createDevice({ status: 'offline' })] });
    expect(screen.getByText('No room reading')).toBeOnTheScreen();
  });

  it('disables every control offline, and says why', async () => {
    const { services } = await renderUnitDetail();

    await runAndFlush(() => services.socket.setServerUp(false));

    expect(screen.getByText('Controls are unavailable offline')).toBeOnTheScreen();
    [
      screen.getByRole('switch'),
      screen.getByRole('adjustable'),
      ...screen.getAllByRole('radio'),
      ...screen.getAllByRole('button', { name: /the temperature/ }),
    ].forEach(control => expect(control).toBeDisabled());
  });

  it('says so when an administrator deletes the unit', async () => {
    const { services } = await renderUnitDetail();
    services.api.setHandler('GET /spaces', () => createSuccess([]));
    await runAndFlush(() => services.socket.emit('site', {}));
    expect(screen.getByText('This unit was removed')).toBeOnTheScreen();
  });
});

describe('recent changes', () => {
  async function renderLog(entries) {
    const server = await renderUnitDetail();
    server.log.push(...entries);
    await runAndFlush(() => server.updateUnit('unit-1', {}));
    return server;
  }

  it("shows the wall remote's change as it happens", async () => {
    const payload = createSettings({ setpointC: 21 });
    await renderLog([createCommandLog({ source: 'external', payload })]);
    expect(screen.getByText('24 → 21 °C')).toBeOnTheScreen();
    expect(screen.getByRole('listitem')).toHaveTextContent(/\d\d:\d\dWall remote/);
  });

  it.each([
    ['Failed', { result: 'timeout' }, /No response/],
    ['Skipped', { result: 'rejected', errorCode: 'hub_offline' }, /Hub offline/],
  ])('marks a command as "%s", with its reason', async (label, entry, reason) => {
    await renderLog([createCommandLog(entry)]);
    expect(within(screen.getByRole('listitem')).getByText(label)).toBeOnTheScreen();
    expect(within(screen.getByRole('listitem')).getByText(reason)).toBeOnTheScreen();
  });

  it('updates a pending entry that ends without an event', async () => {
    const server = await renderLog([createCommandLog({ result: 'pending' })]);
    server.log[0] = createCommandLog({ result: 'timeout' });
    await advanceTime(4000);
    expect(screen.getByText('Failed')).toBeOnTheScreen();
  });

  it('shows earlier changes on request', async () => {
    await renderLog(Array.from({ length: 8 }, (_, index) => createCommandLog({ id: `${index}` })));
    await pressByRole('button', 'Show earlier changes');
    expect(screen.getAllByRole('listitem')).toHaveLength(8);
  });

  it('loads again on Retry after an error', async () => {
    const { services, updateUnit } = await renderUnitDetail();
    services.api.setHandler('GET /commands', () => createFailure('internal_error'));
    await runAndFlush(() => updateUnit('unit-1', {}));
    const page = { items: [createCommandLog()], nextCursor: null };
    services.api.setHandler('GET /commands', () => createSuccess(page));

    await pressByRole('button', 'Retry');

    expect(screen.getByRole('listitem')).toBeOnTheScreen();
  });
});
