import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { AcUnit } from '~common/api/types';
import { compareNames } from '~common/format/compareNames';
import { filterBySearch } from '~common/format/search';
import { isUnitRunning } from '~features/Monitoring/equipmentSelectors';
import { selectFloorGroups, type SpaceLabel } from '~features/Monitoring/spaceSelectors';
import { selectUnitById, selectUnits, type StateWithSite } from '~features/Site/siteSelectors';
import { STABLE_LIST_OPTIONS } from '~features/Site/stableListOptions';

type UnitLabel = Pick<AcUnit, 'id' | 'name' | 'spaceId'>;

export interface ListedUnit extends UnitLabel {
  space: SpaceLabel;
}

export interface SpaceWithUnits extends SpaceLabel {
  unitIds: string[];
}

export interface UnitFilter {
  query: string;
  isRunningOnly: boolean;
}

const selectUnitLabels = createSelector(
  [selectUnits],
  (units): UnitLabel[] => units.map(({ id, name, spaceId }) => ({ id, name, spaceId })),
  STABLE_LIST_OPTIONS
);

/** Every unit by floor, space and name. A `unit` event leaves the result identical. */
export const selectListedUnits = createSelector(
  [selectFloorGroups, selectUnitLabels],
  (floors, labels): ListedUnit[] => {
    const spaces = floors.flatMap(floor => floor.items);
    const spacesById = new Map(spaces.map((space, index) => [space.id, { space, index }]));
    return labels
      .flatMap(label => {
        const entry = spacesById.get(label.spaceId);
        return entry ? { ...label, ...entry } : [];
      })
      .sort((first, second) => first.index - second.index || compareNames(first.name, second.name));
  }
);

const searchUnits = lruMemoize((units: ListedUnit[], query: string) =>
  filterBySearch(units, query, ({ name, space }) => ({
    floor: space.floor,
    names: [name, space.name],
  }))
);

/** Returns an array of stable items: compare results with `shallowEqual`. */
export function selectFilteredUnits(state: StateWithSite, filter: UnitFilter): ListedUnit[] {
  const units = searchUnits(selectListedUnits(state), filter.query);
  if (!filter.isRunningOnly) return units;
  return units.filter(({ id }) => {
    const unit = selectUnitById(state, id);
    return unit && isUnitRunning(unit);
  });
}

export function groupUnitsBySpace(units: ListedUnit[]): SpaceWithUnits[] {
  const groups = new Map<string, SpaceWithUnits>();
  for (const { id, space } of units) {
    const group = groups.get(space.id) ?? { ...space, unitIds: [] };
    group.unitIds.push(id);
    groups.set(space.id, group);
  }
  return [...groups.values()];
}

export const selectSpacesWithUnits = createSelector([selectListedUnits], groupUnitsBySpace);
