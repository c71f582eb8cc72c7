import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { assessAir, getBand } from '../../src/modules/readings/bands.js';

const SEVERITY = { good: 0, fair: 1, poor: 2 };

describe('air quality bands', () => {
  it.each([
    ['co2Ppm', 999, 'good'],
    ['co2Ppm', 1000, 'fair'],
    ['co2Ppm', 2000, 'fair'],
    ['co2Ppm', 2001, 'poor'],
    ['pm25', 15, 'good'],
    ['pm25', 15.1, 'fair'],
    ['pm25', 35, 'fair'],
    ['pm25', 35.1, 'poor'],
    ['pm10', 30, 'good'],
    ['pm10', 31, 'fair'],
    ['pm10', 80, 'fair'],
    ['pm10', 81, 'poor'],
    ['tvocPpb', 399, 'good'],
    ['tvocPpb', 400, 'fair'],
    ['tvocPpb', 1000, 'fair'],
    ['tvocPpb', 1001, 'poor'],
  ])('rates %s %d as %s', (metric, value, expected) => {
    expect(getBand(metric, value)).toBe(expected);
  });

  it('gives a space without air metrics no band', () => {
    expect(
      assessAir({ tempC: 24, tvocPpb: null, co2Ppm: null, pm10: null, pm25: null }).airQuality
    ).toBeNull();
  });

  it('gives a space the worst band of its metrics', () => {
    const values = fc.record({
      tvocPpb: fc.nat(1500),
      co2Ppm: fc.nat(3000),
      pm10: fc.nat(120),
      pm25: fc.nat(50),
    });
    fc.assert(
      fc.property(values, reading => {
        const { metricBands, airQuality } = assessAir(reading);
        expect(SEVERITY[airQuality]).toBe(
          Math.max(...Object.values(metricBands).map(band => SEVERITY[band]))
        );
      })
    );
  });
});
