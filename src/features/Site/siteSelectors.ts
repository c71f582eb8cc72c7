import { createEntityAdapter, createSelector } from '@reduxjs/toolkit';

import type { AcUnit, Device, Preset } from '~common/api/types';
import { resolveTimeZone } from '~common/format/timeZones';

import type { StoredSpace } from './siteRecords';
import type { SiteState } from './siteSlice';

export interface StateWithSite {
  site: SiteState;
}

export const selectSiteRecords = (state: StateWithSite) => state.site.records;
export const selectSiteUpdatedAtMs = (state: StateWithSite) => state.site.updatedAtMs;
export const selectIsSiteRefreshing = (state: StateWithSite) => state.site.isRefreshing;
export const selectSiteLoadError = (state: StateWithSite) => state.site.loadError;

export const selectMe = (state: StateWithSite) => state.site.records.me;
export const selectSite = (state: StateWithSite) => selectMe(state)?.site ?? null;
export const selectIsManager = (state: StateWithSite) => selectMe(state)?.role === 'manager';

/** Changes with the account's site or role, which decide what it may read. */
export function selectAccessKey(state: StateWithSite): string | null {
  const me = selectMe(state);
  return me && `${me.siteId}/${me.role}`;
}

// Every row that shows a time selects this, and resolving a zone constructs a formatter.
export const selectTimeZone = createSelector(
  [(state: StateWithSite) => selectSite(state)?.timezone ?? 'UTC'],
  resolveTimeZone
);

export const {
  selectAll: selectSpaces,
  selectIds: selectSpaceIds,
  selectEntities: selectSpacesById,
} = createEntityAdapter<StoredSpace>().getSelectors(
  (state: StateWithSite) => state.site.records.spaces
);

export const { selectAll: selectUnits } = createEntityAdapter<AcUnit>().getSelectors(
  (state: StateWithSite) => state.site.records.units
);

export const { selectAll: selectDevices, selectEntities: selectDevicesById } =
  createEntityAdapter<Device>().getSelectors((state: StateWithSite) => state.site.records.devices);

export const { selectAll: selectPresets } = createEntityAdapter<Preset>().getSelectors(
  (state: StateWithSite) => state.site.records.presets
);

// Each returns undefined for a record that an administrator has deleted.
export const selectSpaceById = (state: StateWithSite, id: string) =>
  state.site.records.spaces.entities[id];
export const selectUnitById = (state: StateWithSite, id: string) =>
  state.site.records.units.entities[id];
export const selectDeviceById = (state: StateWithSite, id: string) =>
  state.site.records.devices.entities[id];
export const selectPresetById = (state: StateWithSite, id: string) =>
  state.site.records.presets.entities[id];
