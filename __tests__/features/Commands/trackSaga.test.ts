import { createDeferred } from '../../support/createDeferred';
import { EVENT_BATCH_MS, startCommandStore } from '../../support/startCommandStore';

jest.useFakeTimers();

describe('tracking outcomes', () => {
  it('keeps a confirmation that arrives before the response', async () => {
    const { server, services, requestSettings, listResultStatuses } = await startCommandStore();
    const responseDelay = createDeferred();
    services.api.setHandler('POST /commands', request => {
      const response = server.acceptCommands(request);
      return responseDelay.promise.then(() => response);
    });
    await requestSettings({ power: false });
    server.endPendingCommands();
    await jest.advanceTimersByTimeAsync(EVENT_BATCH_MS);

    responseDelay.resolve();
    await jest.advanceTimersByTimeAsync(0);

    expect(listResultStatuses()).toEqual(['ok']);
  });

  it("ignores the outcome of the unit's previous command", async () => {
    const lastCommand = { id: 'earlier', result: 'ok', errorCode: null };
    const { server, services, requestSettings, listResultStatuses } = await startCommandStore();
    services.api.setHandler('POST /commands', request => {
      server.updateUnit('unit-1', { state: 'confirmed', lastCommand });
      return server.acceptCommands(request);
    });

    await requestSettings({ power: false });

    expect(listResultStatuses()).toEqual(['pending']);
  });

  it('stays pending through a periodic report with the old values', async () => {
    const { server, requestSettings, getStatus } = await startCommandStore();
    await requestSettings({ power: false });

    server.updateUnit('unit-1', { power: true });
    await jest.advanceTimersByTimeAsync(EVENT_BATCH_MS);

    expect(getStatus()).toMatchObject({
      settings: { power: false },
      outcome: { status: 'pending' },
    });
  });

  it("follows another manager's newer command", async () => {
    const { server, requestSettings, getStatus } = await startCommandStore();
    await requestSettings({ setpointC: 22 });

    server.startCommand('unit-1', { action: 'set', setpointC: 27 });
    await jest.advanceTimersByTimeAsync(EVENT_BATCH_MS);

    expect(getStatus().settings.setpointC).toBe(27);
  });

  it('reads the outcome of a superseded command from the log', async () => {
    const { server, requestSettings, listResultStatuses } = await startCommandStore();
    await requestSettings({ power: false });
    server.startCommand('unit-1', { action: 'power', power: true });

    server.endCommand('command-1', 'rejected');
    await jest.advanceTimersByTimeAsync(4000);

    expect(listResultStatuses()).toEqual(['rejected']);
  });

  it.each([0, 10_000])(
    'shows the confirmed values after the timeout when the connection is lost at %d ms',
    async lossMs => {
      const { services, requestSettings, getStatus } = await startCommandStore();
      await requestSettings({ power: false });
      await jest.advanceTimersByTimeAsync(lossMs);

      services.socket.setServerUp(false);
      await jest.advanceTimersByTimeAsync(16_000 - lossMs);

      expect(getStatus()).toMatchObject({
        settings: { power: true },
        outcome: { status: 'unknown' },
      });
    }
  );

  it('recovers an outcome that came while disconnected', async () => {
    const { server, services, requestSettings, listResultStatuses } = await startCommandStore();
    await requestSettings({ power: false });
    services.socket.setServerUp(false);
    server.endPendingCommands();
    await jest.advanceTimersByTimeAsync(60_000);

    services.socket.setServerUp(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(listResultStatuses()).toEqual(['ok']);
  });

  it('shows the reported state after an acknowledgement that came too late', async () => {
    const { server, requestSettings, getStatus } = await startCommandStore();
    await requestSettings({ power: false });
    server.endPendingCommands('timeout');

    server.updateUnit('unit-1', { power: false, state: 'idle' });
    await jest.advanceTimersByTimeAsync(2 * EVENT_BATCH_MS);

    expect(getStatus()).toEqual({
      unit: expect.anything(),
      settings: expect.objectContaining({ power: false }),
    });
  });

  it('makes no log request once events have ended every command', async () => {
    const { server, services, requestSettings } = await startCommandStore();
    await requestSettings({ power: false });

    server.endPendingCommands();
    await jest.advanceTimersByTimeAsync(20_000);

    expect(services.api.getRequests('GET /commands')).toEqual([]);
  });
});
