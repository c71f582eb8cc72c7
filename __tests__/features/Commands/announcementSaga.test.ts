import { AccessibilityInfo } from 'react-native';

import { EVENT_BATCH_MS, startCommandStore } from '../../support/startCommandStore';

jest.useFakeTimers();

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

beforeEach(() => announce.mockClear());

async function runCommand(unitOverrides, result) {
  const { server, services, requestSettings } = await startCommandStore(unitOverrides);
  await requestSettings({ power: false });
  server.endPendingCommands(result);
  await jest.advanceTimersByTimeAsync(2 * EVENT_BATCH_MS);
  return services;
}

describe('announcing outcomes', () => {
  it.each([
    ['ok', 'AC 1: Off'],
    ['timeout', 'AC 1: No response.'],
  ])('announces the result %s as "%s"', async (result, message) => {
    await runCommand([{}], result);
    expect(announce.mock.calls).toEqual([[message]]);
  });

  it.each([
    ['ok', 'success'],
    ['timeout', 'error'],
  ])('plays the haptic effect for the result %s', async (result, effect) => {
    const { haptics } = await runCommand([{}], result);
    expect(haptics.playedEffects).toEqual([effect]);
  });

  it('announces a bulk request once, with its counts', async () => {
    await runCommand([{}, {}, { unavailableReason: 'hub_offline' }], 'ok');
    expect(announce.mock.calls).toEqual([['2 turned off, 1 skipped']]);
  });

  it("does not announce another manager's command", async () => {
    const { server } = await startCommandStore();

    server.startCommand('unit-1', { action: 'power', power: false });
    server.endPendingCommands();
    await jest.advanceTimersByTimeAsync(2 * EVENT_BATCH_MS);

    expect(announce).not.toHaveBeenCalled();
  });
});
