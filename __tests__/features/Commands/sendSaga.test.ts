import { createFailure } from '~dev/fakes/fakeApi';

import { createDeferred } from '../../support/createDeferred';
import { EVENT_BATCH_MS, startCommandStore } from '../../support/startCommandStore';

jest.useFakeTimers();

describe('sending commands', () => {
  it('splits 250 units into requests of 100, 100 and 50', async () => {
    const { server, requestSettings } = await startCommandStore(Array(250).fill({}));

    await requestSettings({ power: false });

    expect(server.getSentBodies().map(body => body.unitIds.length)).toEqual([100, 100, 50]);
  });

  it('collects the outcomes of 250 units in one result list', async () => {
    const { server, requestSettings, listResultStatuses } = await startCommandStore(
      Array(250).fill({})
    );
    await requestSettings({ power: false });

    server.endPendingCommands();
    await jest.advanceTimersByTimeAsync(2 * EVENT_BATCH_MS);

    expect(listResultStatuses()).toEqual(Array(250).fill('ok'));
  });

  it('records the reason for a skipped unit at once', async () => {
    const { requestSettings, listResultStatuses } = await startCommandStore([
      {},
      { unavailableReason: 'controller_fault' },
    ]);

    await requestSettings({ power: false });

    expect(listResultStatuses()).toEqual(['pending', 'skipped']);
  });

  it('shows the requested settings before the response arrives', async () => {
    const { services, requestSettings, getStatus } = await startCommandStore();
    services.api.setHandler('POST /commands', () => createDeferred().promise);

    await requestSettings({ power: false });

    expect(getStatus()).toMatchObject({ settings: { power: false }, unit: { power: true } });
  });

  it('builds a second command on the settings of one that is still being sent', async () => {
    const { services, requestSettings, getStatus } = await startCommandStore();
    services.api.setHandler('POST /commands', () => createDeferred().promise);

    await requestSettings({ mode: 'heat' });
    await requestSettings({ fan: 'high' });

    expect(getStatus().settings).toMatchObject({ mode: 'heat', fan: 'high' });
  });

  it('shows 23.5 °C rounded for a unit whose step is 1 °C', async () => {
    const { services, requestSettings, getStatus } = await startCommandStore([
      { setpointC: 20, setpointStepC: 1 },
    ]);
    services.api.setHandler('POST /commands', () => createDeferred().promise);

    await requestSettings({ setpointC: 23.5 });

    expect(getStatus().settings.setpointC).toBe(24);
  });

  it('holds a second request until the first has its response', async () => {
    const { server, services, requestSettings } = await startCommandStore();
    services.api.setHandler('POST /commands', () => createDeferred().promise);

    await requestSettings({ power: false });
    await requestSettings({ power: true });

    expect(server.getSentBodies()).toHaveLength(1);
  });

  it('reports a refused request as not sent, with the confirmed settings', async () => {
    const { services, requestSettings, getStatus } = await startCommandStore();
    services.api.setHandler('POST /commands', () => createFailure('storage_unavailable'));

    await requestSettings({ power: false });

    expect(getStatus()).toMatchObject({
      settings: { power: true },
      outcome: { status: 'unsent', errorCode: 'storage_unavailable' },
    });
  });

  it('reports a timed-out request as unknown, and the rest of the selection as not sent', async () => {
    const { services, requestSettings, listResultStatuses } = await startCommandStore(
      Array(101).fill({})
    );
    services.api.setHandler('POST /commands', () => createFailure('offline'));

    await requestSettings({ power: false });

    expect(listResultStatuses()).toEqual([...Array(100).fill('unknown'), 'unsent']);
  });

  it("follows the server's record of a unit after recovering from a timed-out request", async () => {
    const { services, requestSettings, getStatus } = await startCommandStore();
    services.api.setHandler('POST /commands', () => createFailure('offline'));
    await requestSettings({ power: false });

    await jest.advanceTimersByTimeAsync(5000);

    expect(getStatus().outcome).toBeUndefined();
  });

  it('does not send a command requested offline after reconnecting', async () => {
    const { server, services, requestSettings } = await startCommandStore();
    services.socket.setServerUp(false);
    await requestSettings({ power: false });

    services.socket.setServerUp(true);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(server.getSentBodies()).toEqual([]);
  });
});
