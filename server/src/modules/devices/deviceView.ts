import { getTableColumns } from 'drizzle-orm';

import { type DeviceRow, devices } from '../../db/schema/devices.js';
import { formatNullableTimestamp } from '../../validation.js';
import type { Device, DeviceStatus } from './schemas.js';

const { hubId, secretHash, latestValues, ...viewColumns } = getTableColumns(devices);

/** The columns that `toDevice` reads. */
export const DEVICE_VIEW_COLUMNS = viewColumns;

export function getDeviceStatus(device: Pick<DeviceRow, 'isOnline' | 'isInFault'>): DeviceStatus {
  if (device.isInFault) return 'fault';
  return device.isOnline ? 'online' : 'offline';
}

export function toDevice(row: Pick<DeviceRow, keyof typeof DEVICE_VIEW_COLUMNS>): Device {
  const { id, siteId, spaceId, kind, name, faultCode } = row;
  const lastSeen = formatNullableTimestamp(row.lastSeen);
  return { id, siteId, spaceId, kind, name, status: getDeviceStatus(row), faultCode, lastSeen };
}
