import { describe, expect, it } from 'vitest';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/durations.js';
import { formatTimestamp } from '../../src/validation.js';
import { createUnit } from '../support/factories.js';
import { connectHub } from '../support/hubClient.js';
import { COOLING, startLiveOffice } from '../support/liveOffice.js';

const PAST_SILENCE_LIMIT_MS = 10 * MINUTE_MS + 10 * SECOND_MS;

describe('device status', () => {
  it.each([
    { elapsedMs: 10 * MINUTE_MS, expected: 'online' },
    { elapsedMs: PAST_SILENCE_LIMIT_MS, expected: 'offline' },
  ])('counts a sensor as $expected after $elapsedMs silent ms', async ({ elapsedMs, expected }) => {
    const { hubClient, sensor, clock, fetchDevice } = await startLiveOffice();
    await hubClient.publishReadings(sensor, { tempC: 24 });
    clock.advanceBy(elapsedMs);
    expect((await fetchDevice(sensor.id)).status).toBe(expected);
  });

  it('leaves a sensor offline when it only backfills old readings', async () => {
    const { hubClient, sensor, clock, fetchDevice } = await startLiveOffice();
    const at = formatTimestamp(clock.now() - HOUR_MS);
    await hubClient.publishReadings(sensor, { at, tempC: 24 });
    expect(await fetchDevice(sensor.id)).toMatchObject({ status: 'offline', lastSeen: at });
  });

  it('keeps a controller offline until its first state report', async () => {
    const office = await startLiveOffice();
    const { controllerId } = createUnit(office.server, office);
    await office.hubClient.publishStatus(controllerId, 'online');
    expect((await office.fetchDevice(controllerId)).status).toBe('offline');
  });

  it('counts a controller as offline after ten silent minutes', async () => {
    const { unit, clock, fetchDevice } = await startLiveOffice();
    clock.advanceBy(PAST_SILENCE_LIMIT_MS);
    expect((await fetchDevice(unit.controllerId)).status).toBe('offline');
  });

  it('keeps a fault through state reports and silence', async () => {
    const { hubClient, unit, clock, fetchDevice } = await startLiveOffice();
    await hubClient.publishStatus(unit.controllerId, 'fault', 'E5');
    await hubClient.publishState(unit, COOLING);
    clock.advanceBy(PAST_SILENCE_LIMIT_MS);
    expect(await fetchDevice(unit.controllerId)).toMatchObject({
      status: 'fault',
      faultCode: 'E5',
    });
  });

  it('clears a fault on an online status', async () => {
    const { hubClient, unit, fetchDevice } = await startLiveOffice();
    await hubClient.publishStatus(unit.controllerId, 'fault', 'E5');
    await hubClient.publishStatus(unit.controllerId, 'online');
    expect(await fetchDevice(unit.controllerId)).toMatchObject({
      status: 'online',
      faultCode: null,
    });
  });

  it('keeps a hub online while one of its connections is open', async () => {
    const { server, hub, hubClient, fetchDevice } = await startLiveOffice();
    await (await connectHub(server, hub)).client.endAsync();
    await hubClient.publishWeather({ tempC: 30 });
    expect((await fetchDevice(hub.id)).status).toBe('online');
  });

  it('counts a hub as offline after a restart until it reconnects', async () => {
    const { server, hub, fetchDevice } = await startLiveOffice();
    await server.restart();
    expect((await fetchDevice(hub.id)).status).toBe('offline');
  });

  it("does not disclose a hub's secret hash", async () => {
    const { hub, occupantClient } = await startLiveOffice();
    expect((await occupantClient.get('/devices')).text).not.toContain(hub.secretHash);
  });
});

describe('outdoor weather', () => {
  it('is part of the space detail', async () => {
    const { hubClient, fetchSpace } = await startLiveOffice();
    await hubClient.publishWeather({ tempC: 31.2, condition: 'sunny' });
    expect((await fetchSpace()).outdoorWeather).toMatchObject({
      tempC: 31.2,
      humidityPct: null,
      condition: 'sunny',
    });
  });

  it('is unknown after two hours', async () => {
    const { hubClient, clock, fetchSpace } = await startLiveOffice();
    await hubClient.publishWeather({ tempC: 31.2 });
    clock.jumpBy(2 * HOUR_MS + 1);
    expect((await fetchSpace()).outdoorWeather).toBeNull();
  });
});
