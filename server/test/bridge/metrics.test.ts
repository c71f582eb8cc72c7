import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { readSensorValues } from '../../src/bridge/sensors/metrics.js';
import { createSensorEntity } from './support/entities.js';

function readEntity(key, state, deviceClass, unit) {
  const entities = new Map([['sensor.a', createSensorEntity(state, deviceClass, unit)]]);
  return readSensorValues({ [key]: 'sensor.a' }, entities);
}

describe('sensor values', () => {
  it.each([
    ['temperature', 298.15, 'temperature', 'K', { tempC: 25 }],
    ['temperature', -4, 'temperature', '°F', { tempC: -20 }],
    ['humidity', 48.5, undefined, '%', { humidityPct: 48.5 }],
    ['tvoc', 120, 'volatile_organic_compounds_parts', 'ppb', { tvocPpb: 120 }],
    ['tvoc', 0.12, 'volatile_organic_compounds_parts', 'ppm', { tvocPpb: 120 }],
    ['tvoc', 450, 'volatile_organic_compounds', '\u03bcg/m³', { tvocPpb: 100 }],
    ['tvoc', 0.45, 'volatile_organic_compounds', 'mg/m³', { tvocPpb: 100 }],
    ['pm25', 0, 'pm25', '\u00b5g/m³', { pm25: 0 }],
    ['pm10', 22, 'pm10', '\u03bcg/m³', { pm10: 22 }],
  ])('converts %s of %d with device class %s in %s', (key, state, deviceClass, unit, expected) => {
    expect(readEntity(key, state, deviceClass, unit)).toEqual(expected);
  });

  it.each(['unavailable', 'unknown', '', 'nan', 'inf'])('leaves out the state "%s"', state => {
    expect(readEntity('co2', state, 'carbon_dioxide', 'ppm')).toEqual({});
  });

  it('leaves out a battery level that is mapped as humidity', () => {
    expect(readEntity('humidity', 80, 'battery', '%')).toEqual({});
  });

  it('never reads a VOC value that has no unit', () => {
    const deviceClasses = fc.constantFrom(undefined, 'aqi', 'volatile_organic_compounds_parts');
    fc.assert(
      fc.property(fc.nat(500), deviceClasses, (index, deviceClass) => {
        expect(readEntity('tvoc', index, deviceClass, undefined)).toEqual({});
      })
    );
  });
});
