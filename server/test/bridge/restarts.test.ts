import { asc } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { getRetryDelayMs } from '../../src/bridge/connectionLoop.js';
import { HEARTBEAT_INTERVAL_MS } from '../../src/bridge/homeAssistant/socket.js';
import { readings } from '../../src/db/schema/readings.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/durations.js';
import {
  CLIMATE_ID,
  prepareOffice,
  runBridge,
  startBridgedOffice,
  waitUntil,
} from './support/bridgedOffice.js';

const MILDAIR = { peer: 'mildair' };
const HOME_ASSISTANT = { peer: 'homeAssistant' };
const POWER_OFF = { action: 'power', power: false };

async function stopServer({ server, bridge }) {
  await server.stop();
  await bridge.waitForLog('disconnected', MILDAIR);
}

async function stopHomeAssistant({ homeAssistant, bridge }) {
  await homeAssistant.stop();
  await bridge.waitForLog('disconnected', HOME_ASSISTANT);
}

function listReadingTimes({ server }, after) {
  const rows = server.db.select().from(readings).orderBy(asc(readings.at)).all();
  return rows.map(({ at }) => at).filter(at => at > after);
}

describe('a restart of the server', () => {
  it('backfills one reading for each minute of the outage', async () => {
    const office = await startBridgedOffice();
    const stoppedAt = office.clock.now();
    await stopServer(office);
    office.clock.advanceBy(10 * HOUR_MS);
    await office.server.start();

    const expectedTimes = Array.from(
      { length: 600 },
      (_, index) => stoppedAt + (index + 1) * MINUTE_MS
    );
    await expect.poll(() => listReadingTimes(office, stoppedAt)).toEqual(expectedTimes);
  });

  it('backfills no more than a day', async () => {
    const office = await startBridgedOffice();
    const stoppedAt = office.clock.now();
    await stopServer(office);
    office.clock.advanceBy(DAY_MS + 2 * HOUR_MS);
    await office.server.start();
    await expect
      .poll(() => listReadingTimes(office, stoppedAt)[0])
      .toBe(office.clock.now() - DAY_MS);
  });

  it('reports a wall-remote change that happened meanwhile', async () => {
    const office = await startBridgedOffice();
    await stopServer(office);
    office.homeAssistant.updateEntity(CLIMATE_ID, { state: 'off' });
    await office.server.start();
    await expect.poll(office.fetchUnit).toMatchObject({ power: false, unavailableReason: null });
  });

  it('delivers the acknowledgement of a command that finished meanwhile', async () => {
    const office = await startBridgedOffice();
    office.homeAssistant.isSlow = true;
    await office.sendCommand(POWER_OFF);
    await waitUntil(() => office.homeAssistant.serviceCalls.length > 0);
    await stopServer(office);
    office.homeAssistant.applyHeldEffects();
    await office.bridge.waitForLog('command finished');
    await office.server.start();
    expect((await office.waitForOutcome()).state).toBe('confirmed');
  });
});

describe('a restart of Home Assistant', () => {
  it('marks the devices offline instead of repeating their last values', async () => {
    const office = await startBridgedOffice();
    await stopHomeAssistant(office);
    await expect.poll(office.fetchUnit).toMatchObject({ unavailableReason: 'controller_offline' });
    await expect
      .poll(() => office.fetchDevice(office.sensor.id))
      .toMatchObject({ status: 'offline' });
  });

  it('runs commands again afterwards', async () => {
    const office = await startBridgedOffice();
    await stopHomeAssistant(office);
    office.homeAssistant.updateEntity(CLIMATE_ID, { state: 'heat' });
    await office.homeAssistant.start();
    await expect.poll(office.fetchUnit).toMatchObject({ mode: 'heat' });
    expect((await office.runCommand(POWER_OFF)).state).toBe('confirmed');
  });

  it('shows a hub fault from the second minute of an outage until it ends', async () => {
    const office = await startBridgedOffice();
    const fetchHub = () => office.fetchDevice(office.hub.id);
    await stopHomeAssistant(office);
    office.clock.advanceBy(2 * MINUTE_MS);
    await expect.poll(fetchHub).toMatchObject({ faultCode: 'home_assistant_unreachable' });
    await office.homeAssistant.start();
    await expect.poll(fetchHub).toMatchObject({ status: 'online', faultCode: null });
  });

  it('replaces a connection that has stopped answering', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => vi.useRealTimers());
    const office = await prepareOffice();
    office.homeAssistant.isAnsweringPings = false;
    const { logs } = runBridge(office);
    const countConnections = () => {
      vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
      return logs.filter(({ msg, peer }) => msg === 'connected' && peer === 'homeAssistant').length;
    };
    await expect.poll(countConnections).toBeGreaterThan(1);
  });
});

describe('starting the bridge', () => {
  it('waits for a side that is not up yet', async () => {
    const office = await prepareOffice();
    await office.homeAssistant.stop();
    const bridge = runBridge(office);
    await bridge.waitForLog('connection failed', HOME_ASSISTANT);
    await office.homeAssistant.start();
    const { devices } = office.server.services;
    await expect
      .poll(() => devices.findHubDevice(office.hub.id, office.sensor.id).isOnline)
      .toBe(true);
  });

  it('doubles the retry delay up to 30 seconds', () => {
    expect([0, 1, 2, 6, 7, 2000].map(getRetryDelayMs)).toEqual([
      250, 500, 1000, 16_000, 30_000, 30_000,
    ]);
  });

  it.each([
    ['HOME_ASSISTANT_TOKEN', /^Home Assistant rejected HOME_ASSISTANT_TOKEN/],
    ['MILDAIR_HUB_SECRET', /^Mildair rejected MILDAIR_HUB_SECRET/],
  ])('ends with a message that names a wrong %s', async (variableName, expectedMessage) => {
    const office = await prepareOffice();
    office.environment[variableName] = 'wrong';
    await expect(runBridge(office).running).rejects.toThrow(expectedMessage);
  });

  it('ends when the token is revoked while it runs', async () => {
    const office = await startBridgedOffice();
    await stopHomeAssistant(office);
    office.homeAssistant.token = 'replaced';
    await office.homeAssistant.start();
    await expect(office.bridge.running).rejects.toThrow('HOME_ASSISTANT_TOKEN');
  });
});
