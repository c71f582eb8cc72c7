import { describe, expect, it } from 'vitest';

import { SAMPLE_INTERVAL_MS } from '../../src/bridge/createBridge.js';
import { MINUTE_MS } from '../../src/durations.js';
import { formatTimestamp } from '../../src/validation.js';
import {
  CLIMATE_ID,
  CO2_ID,
  startBridgedOffice,
  TEMPERATURE_ID,
  WEATHER_ID,
} from './support/bridgedOffice.js';
import { createSensorEntity, createWeatherEntity } from './support/entities.js';

const UNAVAILABLE = { state: 'unavailable' };

/** A change reaches the bridge asynchronously, so this samples until the assertion holds. */
function pollSamples({ clock }, fetchValue) {
  return expect.poll(() => {
    clock.advanceBy(SAMPLE_INTERVAL_MS);
    return fetchValue();
  });
}

describe('bridge readings', () => {
  it('sends the first reading as soon as both sides are connected', async () => {
    const { fetchSpace } = await startBridgedOffice();
    expect((await fetchSpace()).latestReading).toMatchObject({
      tempC: 25.4,
      co2Ppm: 812,
      pm25: null,
    });
  });

  it('converts a sensor in °F', async () => {
    const { fetchSpace } = await startBridgedOffice({
      entities: { [TEMPERATURE_ID]: createSensorEntity(77, 'temperature', '°F') },
    });
    expect((await fetchSpace()).latestReading.tempC).toBe(25);
  });

  it('leaves out an unavailable value and keeps the others', async () => {
    const { fetchSpace } = await startBridgedOffice({
      entities: { [CO2_ID]: createSensorEntity('unavailable', 'carbon_dioxide', 'ppm') },
    });
    expect((await fetchSpace()).latestReading).toMatchObject({ tempC: 25.4, co2Ppm: null });
  });

  it('does not send a VOC index as ppb', async () => {
    const { fetchSpace } = await startBridgedOffice({
      entities: { 'sensor.voc_index': createSensorEntity(100, 'aqi') },
      sensorMapping: { tvoc: 'sensor.voc_index' },
    });
    expect((await fetchSpace()).latestReading.tvocPpb).toBeNull();
  });

  it('logs a wrong mapping by its key', async () => {
    const { bridge, sensor } = await startBridgedOffice({ sensorMapping: { pm10: 'sensor.typo' } });
    expect(bridge.logs).toContainEqual(
      expect.objectContaining({ problem: `sensors.${sensor.id}.pm10: unknown entity sensor.typo` })
    );
  });

  it('forwards a changed value', async () => {
    const office = await startBridgedOffice();
    office.homeAssistant.updateEntity(CO2_ID, { state: '1500' });
    await pollSamples(office, office.fetchSpace).toMatchObject({ latestReading: { co2Ppm: 1500 } });
  });

  it('republishes a steady value every minute', async () => {
    const { clock, fetchSpace } = await startBridgedOffice();
    clock.advanceBy(MINUTE_MS);
    await expect
      .poll(fetchSpace)
      .toMatchObject({ latestReading: { at: formatTimestamp(clock.now()) } });
  });

  it('marks a sensor offline when all of its entities are unavailable', async () => {
    const { homeAssistant, clock, sensor, unit, fetchDevice } = await startBridgedOffice();
    for (const id of [TEMPERATURE_ID, CO2_ID, CLIMATE_ID])
      homeAssistant.updateEntity(id, UNAVAILABLE);
    // Events arrive in order, so the unit's status shows that the bridge has all three.
    await expect.poll(() => fetchDevice(unit.controllerId)).toMatchObject({ status: 'offline' });
    clock.advanceBy(SAMPLE_INTERVAL_MS);
    await expect.poll(() => fetchDevice(sensor.id)).toMatchObject({ status: 'offline' });
  });

  it('forwards the weather in °C', async () => {
    const { fetchSpace } = await startBridgedOffice({
      entities: { [WEATHER_ID]: createWeatherEntity(86, '°F') },
    });
    await expect
      .poll(fetchSpace)
      .toMatchObject({ outdoorWeather: { tempC: 30, humidityPct: 61, condition: 'sunny' } });
  });

  it('sends nothing that the server rejects', async () => {
    const { server, hub, waitForPeriodicReport } = await startBridgedOffice();
    await waitForPeriodicReport();
    expect(server.services.hubDiagnostics.listRejections(hub.id)).toEqual([]);
  });
});
