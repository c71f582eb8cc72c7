import type { AcUnit, CommandLog, UnitSettings } from '~common/api/types';

import { createSpace, createUnit } from './factories';

const SETTINGS: UnitSettings = { power: true, mode: 'cool', setpointC: 24, fan: 'auto' };

export const createSettings = (overrides: Partial<UnitSettings> = {}): UnitSettings => ({
  ...SETTINGS,
  ...overrides,
});

export const createCommandLog = (overrides: Partial<CommandLog> = {}): CommandLog => ({
  id: 'command-1',
  unitId: 'unit-1',
  userId: null,
  userName: null,
  source: 'user',
  action: 'set',
  previous: SETTINGS,
  payload: SETTINGS,
  presetName: null,
  scheduleName: null,
  autoModeReason: null,
  result: 'ok',
  errorCode: null,
  at: new Date().toISOString(),
  ...overrides,
});

/** Creates `unit-1` named `AC 1`, and so on, with one unit for each item of `overrides`. */
export const createUnits = (overrides: Partial<AcUnit>[]): AcUnit[] =>
  overrides.map((fields, index) =>
    createUnit({ id: `unit-${index + 1}`, name: `AC ${index + 1}`, ...fields })
  );

/** Creates one space for each `spaceId` in `units`: `space-2` is `Room 2` on `2F`. */
export function createSpacesForUnits(units: AcUnit[]) {
  return [...new Set(units.map(unit => unit.spaceId))].map(id => {
    const number = id.replace('space-', '');
    const spaceUnits = units.filter(unit => unit.spaceId === id);
    return createSpace({ id, name: `Room ${number}`, floor: `${number}F`, units: spaceUnits });
  });
}
