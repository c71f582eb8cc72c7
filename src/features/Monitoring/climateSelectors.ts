import { createSelector } from '@reduxjs/toolkit';

import type { Band, Metric } from '~common/api/types';
import { groupByFloor } from '~common/format/floors';
import { roundMetricValue } from '~common/format/metrics';
import type { StoredSpace } from '~features/Site/siteRecords';
import { selectDevicesById, selectSpaces, type StateWithSite } from '~features/Site/siteSelectors';

import { getMetricBand, getMetricValue } from './airQuality';
import { getSensor, selectSpaceLabels } from './spaceSelectors';

interface HighestReading {
  spaceName: string;
  value: number;
  band: Band | null;
}

interface FloorSummary extends Record<Band, number> {
  averageTempC: number | null;
}

const selectLiveSpaces = createSelector([selectSpaces, selectDevicesById], (spaces, devices) =>
  spaces.filter(space => getSensor(space, devices)?.status === 'online')
);

const selectLiveSpacesByFloor = createSelector(
  [selectLiveSpaces],
  spaces => new Map(groupByFloor(spaces).map(({ floor, items }) => [floor, items]))
);

/** Rounded as displayed, so a change too small to see renders nothing. */
function getAverage(spaces: StoredSpace[], metric: Metric): number | null {
  const values = spaces.map(space => getMetricValue(space, metric)).filter(value => value !== null);
  if (values.length === 0) return null;
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  return roundMetricValue(metric, mean);
}

export const selectAverage = (state: StateWithSite, metric: Metric) =>
  getAverage(selectLiveSpaces(state), metric);

/** Returns a new object: compare results with `shallowEqual`. */
export function selectHighestReading(state: StateWithSite, metric: Metric): HighestReading | null {
  let highest: HighestReading | null = null;
  for (const space of selectLiveSpaces(state)) {
    const value = getMetricValue(space, metric);
    if (value !== null && (highest === null || value > highest.value)) {
      highest = { spaceName: space.name, value, band: getMetricBand(space, metric) };
    }
  }
  return highest;
}

/** Returns a new object: compare results with `shallowEqual`. */
export function selectFloorSummary(state: StateWithSite, floor: string): FloorSummary {
  const spaces = selectLiveSpacesByFloor(state).get(floor) ?? [];
  const summary = { averageTempC: getAverage(spaces, 'tempC'), good: 0, fair: 0, poor: 0 };
  for (const { airQuality } of spaces) {
    if (airQuality) summary[airQuality] += 1;
  }
  return summary;
}

/** Space ids from the highest current value down, then the spaces that have none, by name. */
export const selectRankedSpaceIds = createSelector(
  [selectSpaceLabels, selectLiveSpaces, (_: StateWithSite, metric: Metric) => metric],
  (labels, liveSpaces, metric) => {
    const values = new Map(liveSpaces.map(space => [space.id, getMetricValue(space, metric)]));
    const getSortValue = (id: string) => values.get(id) ?? Number.MIN_SAFE_INTEGER;
    return labels
      .map(({ id }) => id)
      .sort((first, second) => getSortValue(second) - getSortValue(first));
  }
);
