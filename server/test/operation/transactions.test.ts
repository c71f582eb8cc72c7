import { describe, expect, it, vi } from 'vitest';

import { startTestServer } from '../support/testServer.js';

const EVENT = { siteId: 'site' };

async function startWithListener() {
  const { context } = await startTestServer();
  const listener = vi.fn();
  context.events.subscribe('siteChanged', listener);
  return { ...context, listener };
}

describe('an event that is published in a transaction', () => {
  it('reaches no listener before the commit', async () => {
    const { events, runTransaction, listener } = await startWithListener();
    const callCountBeforeCommit = runTransaction(() => {
      events.publish('siteChanged', EVENT);
      return listener.mock.calls.length;
    });
    expect([callCountBeforeCommit, listener.mock.calls.length]).toEqual([0, 1]);
  });

  it('is discarded by a rollback, and not delivered by a later commit', async () => {
    const { events, runTransaction, listener } = await startWithListener();
    const publishAndFail = () => {
      events.publish('siteChanged', EVENT);
      throw new Error('write failed');
    };
    expect(() => runTransaction(publishAndFail)).toThrow('write failed');
    runTransaction(() => undefined);
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('a reopened database', () => {
  it('syncs every commit to disk', async () => {
    const SYNCHRONOUS_FULL = 2;
    const server = await startTestServer();
    await server.restart();
    expect(server.db.$client.pragma('synchronous', { simple: true })).toBe(SYNCHRONOUS_FULL);
  });
});
