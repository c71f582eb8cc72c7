import fc from 'fast-check';

import { compareFloors, groupByFloor } from '~common/format/floors';

const PROPERTY_OPTIONS = { seed: 42, numRuns: 200 };

describe('compareFloors', () => {
  it('sorts B1, 2F and 10F in that order', () => {
    expect(['10F', '2F', 'B1'].sort(compareFloors)).toEqual(['B1', '2F', '10F']);
  });

  it('sorts Korean floor labels by level', () => {
    expect(['10층', '지하 1층', '2층', '지하 2층'].sort(compareFloors)).toEqual([
      '지하 2층',
      '지하 1층',
      '2층',
      '10층',
    ]);
  });

  it('sorts the ground floor between B1 and 1F', () => {
    expect(['1F', 'G', 'B1'].sort(compareFloors)).toEqual(['B1', 'G', '1F']);
  });

  it('sorts a label without a number last', () => {
    expect(['Roof', '30F'].sort(compareFloors)).toEqual(['30F', 'Roof']);
  });

  it('sorts any basements and upper floors by level', () => {
    const formatFloor = level => (level < 0 ? `B${-level}` : `${level}F`);
    fc.assert(
      fc.property(fc.array(fc.integer({ min: -20, max: 120 })), levels => {
        const expected = [...levels].sort((first, second) => first - second).map(formatFloor);
        expect(levels.map(formatFloor).sort(compareFloors)).toEqual(expected);
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe('groupByFloor', () => {
  it('groups items from the lowest floor up and keeps their order within a floor', () => {
    const [lounge, garage, archive] = [
      { name: 'Lounge', floor: '2F' },
      { name: 'Garage', floor: 'B1' },
      { name: 'Archive', floor: '2F' },
    ];
    expect(groupByFloor([lounge, garage, archive])).toEqual([
      { floor: 'B1', items: [garage] },
      { floor: '2F', items: [lounge, archive] },
    ]);
  });
});
