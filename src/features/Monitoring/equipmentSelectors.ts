import { createSelector } from '@reduxjs/toolkit';

import type { AcUnit, DeviceStatus } from '~common/api/types';
import { selectDevices, selectUnits, type StateWithSite } from '~features/Site/siteSelectors';

/** An unreachable unit keeps its last `power`, which says nothing about what it does now. */
export const isUnitRunning = (unit: AcUnit) => unit.power && unit.unavailableReason === null;

export const selectUnitCounts = createSelector([selectUnits], units => ({
  totalCount: units.length,
  runningCount: units.filter(isUnitRunning).length,
  unavailableCount: units.filter(unit => unit.unavailableReason !== null).length,
}));

export const selectDevicesByStatus = createSelector(
  [selectDevices, (_: StateWithSite, status: DeviceStatus) => status],
  (devices, status) => devices.filter(device => device.status === status)
);
