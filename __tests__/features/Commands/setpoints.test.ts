import fc from 'fast-check';

import { getAdjacentSetpoint, roundSetpoint } from '~features/Commands/setpoints';

describe('roundSetpoint', () => {
  it('returns a multiple of the step between 18 and 30 °C', () => {
    const values = fc.double({ min: -100, max: 100, noNaN: true });
    const property = fc.property(values, fc.constantFrom(0.5, 1), (valueC, stepC) => {
      const setpointC = roundSetpoint(valueC, stepC);
      return setpointC >= 18 && setpointC <= 30 && setpointC % stepC === 0;
    });
    fc.assert(property, { seed: 1830 });
  });
});

describe('getAdjacentSetpoint', () => {
  it.each([
    [24, 0.5, 1, 24.5],
    [24, 1, -1, 23],
    [23.5, 1, 1, 24],
    [23.5, 1, -1, 23],
    [30, 0.5, 1, 30],
    [18, 1, -1, 18],
  ])('moves %d °C in steps of %d and direction %d to %d', (startC, stepC, direction, expectedC) => {
    expect(getAdjacentSetpoint(startC, stepC, direction)).toBe(expectedC);
  });
});
