import fc from 'fast-check';

import {
  getArcPath,
  getDialPoint,
  getDraggedValue,
  getTappedValue,
} from '~features/Commands/dialGeometry';

const RADIUS = 132;
const PARAMETERS = { seed: 1830, numRuns: 300 };

const setpoints = fc.double({ min: 18, max: 30, noNaN: true });
const coordinates = fc.double({ min: -1000, max: 1000, noNaN: true });
const points = fc.record({ x: coordinates, y: coordinates });

describe('getDialPoint', () => {
  it('puts 24 °C at the top', () => {
    expect(getDialPoint(24, RADIUS)).toEqual({ x: 0, y: -RADIUS });
  });

  it('puts 18 °C at the bottom left', () => {
    const offset = RADIUS * Math.SQRT1_2;
    expect(getDialPoint(18, RADIUS)).toEqual({
      x: expect.closeTo(-offset),
      y: expect.closeTo(offset),
    });
  });

  it('puts a room temperature above the range at the end of the ring', () => {
    expect(getDialPoint(41, RADIUS)).toEqual(getDialPoint(30, RADIUS));
  });
});

describe('getDraggedValue', () => {
  it("inverts getDialPoint at any distance from the dial's centre", () => {
    const distances = fc.integer({ min: 10, max: 1000 });
    const property = fc.property(setpoints, distances, (valueC, distance) => {
      expect(getDraggedValue(getDialPoint(valueC, distance), valueC)).toBeCloseTo(valueC);
    });
    fc.assert(property, PARAMETERS);
  });

  it('stays between 18 and 30 °C', () => {
    const property = fc.property(points, setpoints, (point, previousC) => {
      const valueC = getDraggedValue(point, previousC);
      return valueC >= 18 && valueC <= 30;
    });
    fc.assert(property, PARAMETERS);
  });

  it('never wraps from 30 °C to the cold half through the gap', () => {
    const lowerPoints = points.filter(({ y }) => y > 0);
    fc.assert(
      fc.property(lowerPoints, point => getDraggedValue(point, 30) > 24),
      PARAMETERS
    );
  });
});

describe('getTappedValue', () => {
  it('returns the temperature under a tap on the ring', () => {
    const property = fc.property(setpoints, valueC => {
      expect(getTappedValue(getDialPoint(valueC, RADIUS), RADIUS)).toBeCloseTo(valueC);
    });
    fc.assert(property, PARAMETERS);
  });

  it.each([
    ['on the readout', { x: 20, y: -40 }],
    ['in the gap', { x: 0, y: RADIUS }],
    ['in a corner', { x: 150, y: -150 }],
  ])('ignores a tap %s', (_, point) => {
    expect(getTappedValue(point, RADIUS)).toBeNull();
  });
});

describe('getArcPath', () => {
  it('draws the same arc for either order of its ends', () => {
    const property = fc.property(setpoints, setpoints, (firstC, secondC) => {
      expect(getArcPath(firstC, secondC, RADIUS)).toBe(getArcPath(secondC, firstC, RADIUS));
    });
    fc.assert(property, PARAMETERS);
  });

  it.each([
    [25, 0],
    [27, 1],
  ])('from 18 to %d °C sets the large-arc flag to %d', (endC, flag) => {
    expect(getArcPath(18, endC, RADIUS)).toContain(`A ${RADIUS} ${RADIUS} 0 ${flag} 1`);
  });
});
