import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createClimate } from '../../src/bridge/units/climate.js';
import { planCommand } from '../../src/bridge/units/commandPlan.js';
import { FAN_SPEEDS, mergeSettings, MODES } from '../../src/modules/commands/unitSettings.js';
import { COOLING } from '../support/liveOffice.js';
import {
  createBasicEntity,
  createDaikinEntity,
  createFahrenheitEntity,
} from './support/entities.js';

const setpoints = fc.integer({ min: 36, max: 60 }).map(halfDegrees => halfDegrees / 2);
const settings = fc.record({
  mode: fc.constantFrom(...MODES),
  setpointC: setpoints,
  fan: fc.constantFrom(...FAN_SPEEDS),
});

/** Plans `change` as the server sends it: merged into the settings that the entity reports. */
function planChange(entity, change, { stored = COOLING, fanModes = {} } = {}) {
  const climate = createClimate(entity, '°C', fanModes);
  const previous = mergeSettings(stored, climate.readSettings({}));
  const target = mergeSettings(previous, change);
  const isModeChange = climate.readSettings(target).mode !== target.mode;
  return planCommand(climate, { target, previous, isModeChange, calledServices: new Set() });
}

const listServices = plan => plan.calls.map(({ service }) => service);

describe('command plan', () => {
  it('turns a unit off with one call, whatever else the command holds', () => {
    fc.assert(
      fc.property(settings, change => {
        expect(planChange(createBasicEntity(), { ...change, power: false })).toEqual({
          calls: [{ service: 'set_hvac_mode', data: { hvac_mode: 'off' } }],
        });
      })
    );
  });

  it('changes only the setpoint, whatever the fan mode is', () => {
    fc.assert(
      fc.property(fc.uniqueArray(fc.string()), fanModes => {
        const entity = createDaikinEntity('cool', { fan_modes: fanModes, fan_mode: fanModes[0] });
        expect(listServices(planChange(entity, { setpointC: 20 }))).toEqual(['set_temperature']);
      })
    );
  });

  it("leaves a wall-remote setpoint below Mildair's range alone when the fan changes", () => {
    const entity = createDaikinEntity('cool', { temperature: 16 });
    expect(listServices(planChange(entity, { fan: 'low' }))).toEqual(['set_fan_mode']);
  });

  it('leaves a half degree on a whole-degree unit alone when the fan changes', () => {
    const entity = createDaikinEntity('cool', { temperature: 23.5 });
    expect(listServices(planChange(entity, { fan: 'low' }))).toEqual(['set_fan_mode']);
  });

  it.each(['fan_only', 'dry'])('sends no setpoint in %s when the entity has none', state => {
    const entity = createDaikinEntity(state, { temperature: null });
    expect(planChange(entity, { setpointC: 20 })).toEqual({ calls: [] });
  });

  it('rejects a setpoint for an entity that holds a range', () => {
    const range = { temperature: null, target_temp_low: 20, target_temp_high: 26 };
    expect(planChange(createDaikinEntity('heat_cool', range), { setpointC: 25 })).toEqual({
      errorCode: 'unsupported_setpoint',
    });
  });

  it('rejects an unsupported mode that is chosen while off', () => {
    expect(planChange(createBasicEntity('off'), { mode: 'heat' })).toEqual({
      errorCode: 'unsupported_mode',
    });
  });

  it('accepts "off" for a unit that is off and lacks the stored mode', () => {
    const stored = { ...COOLING, mode: 'heat' };
    expect(planChange(createBasicEntity('off'), { power: false }, { stored })).toEqual({
      calls: [],
    });
  });

  it.each([
    [['auto', 'low', 'middle', 'high'], 'mid', 'middle'],
    [['auto', 'medium_low', 'medium', 'medium high'], 'mid', 'medium'],
    [['auto', 'quiet', 'low_mid', 'strong'], 'mid', 'low_mid'],
    [['auto', 'quiet', 'slow', 'turbo'], 'low', 'slow'],
    [['auto', 'turbo', 'High'], 'high', 'High'],
    [['auto', 'Silence', '1', '2', '3', '4', '5'], 'mid', '3'],
  ])('selects from %j for %s the fan mode %s', (fanModes, fan, expectedFanMode) => {
    const entity = createDaikinEntity('cool', { fan_modes: fanModes, fan_mode: 'auto' });
    expect(planChange(entity, { fan }).calls[0].data).toEqual({ fan_mode: expectedFanMode });
  });

  it("prefers a unit's own fan mode to the aliases", () => {
    const plan = planChange(createDaikinEntity(), { fan: 'low' }, { fanModes: { low: 'Silence' } });
    expect(plan.calls[0].data).toEqual({ fan_mode: 'Silence' });
  });
});

describe('setpoints on a °F instance', () => {
  const createFahrenheitClimate = attributes =>
    createClimate(createFahrenheitEntity('cool', attributes), '°F', {});

  it('reads back every setpoint that it sent', () => {
    fc.assert(
      fc.property(setpoints, setpointC => {
        const temperature = Math.round(createFahrenheitClimate().findTemperature(setpointC));
        const reported = createFahrenheitClimate({ temperature }).readSettings({ setpointC });
        expect(reported.setpointC).toBe(setpointC);
      })
    );
  });

  it('does not round 18 °C below a limit that is shown as 64 °F', () => {
    expect(createFahrenheitClimate({ min_temp: 64 }).findTemperature(18)).toBe(64.4);
  });
});
