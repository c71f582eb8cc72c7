import { createEntityAdapter, type EntityState } from '@reduxjs/toolkit';

import type { AcUnit, Device, Preset, ReadingEvent, Space, User } from '~common/api/types';

/** A space refers to its units by `unitIds`, so a unit event leaves the space unchanged. */
export type StoredSpace = Omit<Space, 'units'>;

export interface SiteSnapshot {
  me: User;
  spaces: Space[];
  devices: Device[];
  presets: Preset[];
}

export interface SiteRecords {
  me: User | null;
  spaces: EntityState<StoredSpace, string>;
  units: EntityState<AcUnit, string>;
  devices: EntityState<Device, string>;
  presets: EntityState<Preset, string>;
}

function createTable<Row extends { id: string }>(rows: Row[] = []): EntityState<Row, string> {
  return createEntityAdapter<Row>().getInitialState({}, rows);
}

const toStoredSpace = ({ units, ...space }: Space): StoredSpace => space;

export function createSiteRecords(snapshot?: SiteSnapshot): SiteRecords {
  return {
    me: snapshot?.me ?? null,
    spaces: createTable(snapshot?.spaces.map(toStoredSpace)),
    units: createTable(snapshot?.spaces.flatMap(space => space.units)),
    devices: createTable(snapshot?.devices),
    presets: createTable(snapshot?.presets),
  };
}

/** Skips a row that the table does not have: the refetch after the `site` event adds it. */
export function replaceRows<Row extends { id: string }>(
  table: EntityState<Row, string>,
  rows: Row[]
) {
  for (const row of rows) {
    if (row.id in table.entities) table.entities[row.id] = row;
  }
}

export function applyReadings(records: SiteRecords, events: ReadingEvent[]) {
  for (const { spaceId, metricBands, airQuality, ...reading } of events) {
    const space = records.spaces.entities[spaceId];
    // A batched event can be older than a response that arrived while the event waited.
    if (!space || (space.latestReading && space.latestReading.at > reading.at)) continue;
    Object.assign(space, { latestReading: reading, metricBands, airQuality });
  }
}

/** Returns each pending unit to its last confirmed values, for when no outcome can arrive. */
export function clearPendingUnits(records: SiteRecords) {
  for (const unit of Object.values(records.units.entities)) {
    if (unit.state === 'pending') Object.assign(unit, { state: 'idle', targetState: null });
  }
}
