import { describe, expect, it } from 'vitest';

import { COOLING } from '../support/liveOffice.js';
import { CLIMATE_ID, startBridgedOffice } from './support/bridgedOffice.js';
import {
  createBasicEntity,
  createDaikinEntity,
  createFahrenheitEntity,
} from './support/entities.js';

const FAHRENHEIT_INSTANCE = { temperatureUnit: '°F', climate: createFahrenheitEntity() };

describe('unit state through the bridge', () => {
  it('reports heat_cool as auto', async () => {
    const { fetchUnit } = await startBridgedOffice({ climate: createDaikinEntity('heat_cool') });
    expect(await fetchUnit()).toMatchObject({ ...COOLING, mode: 'auto' });
  });

  it('forwards a wall-remote change as an external one', async () => {
    const { homeAssistant, fetchCommandLog } = await startBridgedOffice();
    homeAssistant.updateEntity(CLIMATE_ID, {
      attributes: { temperature: 21, fan_mode: 'Silence' },
    });
    await expect
      .poll(fetchCommandLog)
      .toMatchObject([{ source: 'external', payload: { setpointC: 21, fan: 'low' } }]);
  });

  it('keeps the last mode while the unit is off', async () => {
    const { homeAssistant, fetchUnit } = await startBridgedOffice({
      climate: createDaikinEntity('heat'),
    });
    homeAssistant.updateEntity(CLIMATE_ID, { state: 'off' });
    await expect.poll(fetchUnit).toMatchObject({ power: false, mode: 'heat' });
  });

  it('marks the controller offline while the entity is unavailable', async () => {
    const { homeAssistant, fetchUnit } = await startBridgedOffice();
    homeAssistant.updateEntity(CLIMATE_ID, { state: 'unavailable' });
    await expect.poll(fetchUnit).toMatchObject({ unavailableReason: 'controller_offline' });
    homeAssistant.updateEntity(CLIMATE_ID, { state: 'cool' });
    await expect.poll(fetchUnit).toMatchObject({ unavailableReason: null });
  });

  it('does not alternate between two speeds that share a fan mode', async () => {
    const { runCommand, waitForPeriodicReport, fetchUnit } = await startBridgedOffice({
      climate: createBasicEntity(),
      unitMapping: { fanModes: { mid: 'high' } },
    });
    await runCommand({ action: 'set', fan: 'high' });
    await waitForPeriodicReport();
    expect((await fetchUnit()).fan).toBe('high');
  });
});

describe('a °F instance', () => {
  it('reports the setpoint in °C', async () => {
    const { fetchUnit } = await startBridgedOffice(FAHRENHEIT_INSTANCE);
    expect((await fetchUnit()).setpointC).toBe(24);
  });

  it('sends the setpoint in whole °F', async () => {
    const { runCommand, homeAssistant } = await startBridgedOffice(FAHRENHEIT_INSTANCE);
    await runCommand({ action: 'set', setpointC: 21 });
    expect(homeAssistant.serviceCalls).toEqual([{ service: 'set_temperature', temperature: 70 }]);
  });

  it('does not report the rounding of 22.5 °C as a wall-remote change', async () => {
    const office = await startBridgedOffice(FAHRENHEIT_INSTANCE);
    await office.runCommand({ action: 'set', setpointC: 22.5 });
    await office.waitForPeriodicReport();
    expect((await office.fetchUnit()).setpointC).toBe(22.5);
    expect(await office.fetchCommandLog()).toMatchObject([{ source: 'user', result: 'ok' }]);
  });
});
