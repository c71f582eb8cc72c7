import type { DeviceRow } from '../../db/schema/devices.js';
import { formatNullableTimestamp } from '../../validation.js';
import type { Device, DeviceStatus } from './schemas.js';

export function getDeviceStatus(device: Pick<DeviceRow, 'isOnline' | 'isInFault'>): DeviceStatus {
  if (device.isInFault) return 'fault';
  return device.isOnline ? 'online' : 'offline';
}

export function toDevice(row: DeviceRow): Device {
  const { id, siteId, spaceId, kind, name, faultCode } = row;
  const lastSeen = formatNullableTimestamp(row.lastSeen);
  return { id, siteId, spaceId, kind, name, status: getDeviceStatus(row), faultCode, lastSeen };
}
