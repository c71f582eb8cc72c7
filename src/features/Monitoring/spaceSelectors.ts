import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { Device } from '~common/api/types';
import { compareNames } from '~common/format/compareNames';
import { groupByFloor } from '~common/format/floors';
import { filterBySearch } from '~common/format/search';
import type { StoredSpace } from '~features/Site/siteRecords';
import {
  selectDevicesById,
  selectMe,
  selectSpaceById,
  selectSpaces,
  type StateWithSite,
} from '~features/Site/siteSelectors';
import { STABLE_LIST_OPTIONS } from '~features/Site/stableListOptions';

export type SpaceLabel = Pick<StoredSpace, 'id' | 'name' | 'floor'>;

export interface SpaceFilter {
  query: string;
  floor?: string;
  needsAttention?: boolean;
}

const selectUnsortedLabels = createSelector(
  [selectSpaces],
  (spaces): SpaceLabel[] => spaces.map(({ id, name, floor }) => ({ id, name, floor })),
  STABLE_LIST_OPTIONS
);

/** The spaces by name. A reading leaves the result identical, so lists do not render again. */
export const selectSpaceLabels = createSelector([selectUnsortedLabels], labels =>
  [...labels].sort((first, second) => compareNames(first.name, second.name))
);

export const selectFloorGroups = createSelector([selectSpaceLabels], groupByFloor<SpaceLabel>);

/** The floors as a building shows them, highest first. */
export const selectFloorsFromTop = createSelector([selectFloorGroups], groups =>
  [...groups].reverse()
);

export const selectSpaceCount = (state: StateWithSite) => selectSpaceLabels(state).length;

export function getSensor(space: StoredSpace, devices: Record<string, Device>): Device | undefined {
  return space.sensorId === null ? undefined : devices[space.sensorId];
}

export function selectSpaceSensor(state: StateWithSite, spaceId: string): Device | undefined {
  const space = selectSpaceById(state, spaceId);
  return space && getSensor(space, selectDevicesById(state));
}

/** False when the sensor is offline, in fault or missing: its last reading is then only history. */
export const selectIsSpaceLive = (state: StateWithSite, spaceId: string) =>
  selectSpaceSensor(state, spaceId)?.status === 'online';

export function selectNeedsAttention(state: StateWithSite, spaceId: string): boolean {
  const sensor = selectSpaceSensor(state, spaceId);
  if (sensor && sensor.status !== 'online') return true;
  const airQuality = selectSpaceById(state, spaceId)?.airQuality;
  return airQuality === 'fair' || airQuality === 'poor';
}

export function selectHomeSpaceId(state: StateWithSite): string | undefined {
  const me = selectMe(state);
  if (me?.role !== 'occupant' || !me.homeSpaceId) return undefined;
  return selectSpaceById(state, me.homeSpaceId)?.id;
}

const searchLabels = lruMemoize((labels: SpaceLabel[], query: string) =>
  filterBySearch(labels, query, ({ floor, name }) => ({ floor, names: [name] }))
);

/** Returns a new array of stable items: compare results with `shallowEqual`. */
export function selectFilteredSpaces(state: StateWithSite, filter: SpaceFilter): SpaceLabel[] {
  return searchLabels(selectSpaceLabels(state), filter.query).filter(
    ({ id, floor }) =>
      (filter.floor === undefined || floor === filter.floor) &&
      (!filter.needsAttention || selectNeedsAttention(state, id))
  );
}
