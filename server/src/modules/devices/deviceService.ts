import { and, eq, lt, ne, sql } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { type DeviceRow, devices } from '../../db/schema/devices.js';
import { MINUTE_MS, SECOND_MS } from '../../durations.js';
import { verifySecret } from '../../secrets.js';
import { DEVICE_VIEW_COLUMNS, getDeviceStatus, toDevice } from './deviceView.js';
import type { Device, DeviceStatus } from './schemas.js';

/** A sensor or controller that is silent for longer counts as offline. */
export const MAX_SILENCE_MS = 10 * MINUTE_MS;
const LIVENESS_INTERVAL_MS = 10 * SECOND_MS;

type DeviceChange = Partial<
  Pick<DeviceRow, 'isOnline' | 'isInFault' | 'faultCode' | 'lastSeen' | 'latestValues'>
>;

/** Device liveness and faults. */
export function createDeviceService({ db, clock, events, scheduler, runTransaction }: Context) {
  const connectedHubIds = new Set<string>();

  const selectDevice = db
    .select()
    .from(devices)
    .where(eq(devices.id, sql.placeholder('id')))
    .prepare();
  const selectBySite = db
    .select(DEVICE_VIEW_COLUMNS)
    .from(devices)
    .where(eq(devices.siteId, sql.placeholder('siteId')))
    .prepare();
  const updateRow = db.$client.prepare(
    `UPDATE devices SET isOnline = ?, isInFault = ?, faultCode = ?, lastSeen = ?, latestValues = ?
     WHERE id = ?`
  );

  const isRecent = (at: number | null) => at !== null && clock.now() - at <= MAX_SILENCE_MS;

  function updateDevice(before: DeviceRow, change: DeviceChange): void {
    const after = { ...before, ...change };
    const { id, isOnline, isInFault, faultCode, lastSeen, latestValues } = after;
    const valuesJson = latestValues && JSON.stringify(latestValues);
    updateRow.run(Number(isOnline), Number(isInFault), faultCode, lastSeen, valuesJson, id);

    if (getDeviceStatus(before) !== getDeviceStatus(after) || before.faultCode !== faultCode) {
      events.publish('deviceChanged', { device: toDevice(after) });
    }
  }

  /** Also runs periodically, which repairs the stored state after a crash or a failed write. */
  function storeHubConnections(): void {
    for (const hub of db.select().from(devices).where(eq(devices.kind, 'hub')).all()) {
      if (connectedHubIds.has(hub.id)) updateDevice(hub, { isOnline: true, lastSeen: clock.now() });
      else if (hub.isOnline) updateDevice(hub, { isOnline: false });
    }
  }

  function checkLiveness(): void {
    const isSilent = and(
      ne(devices.kind, 'hub'),
      eq(devices.isOnline, true),
      lt(devices.lastSeen, clock.now() - MAX_SILENCE_MS)
    );
    runTransaction(() => {
      storeHubConnections();
      for (const device of db.select().from(devices).where(isSilent).all()) {
        updateDevice(device, { isOnline: false });
      }
    });
  }

  return {
    start(): void {
      checkLiveness();
      scheduler.runEvery(LIVENESS_INTERVAL_MS, 'check device liveness', checkLiveness);
    },

    listDevices(siteId: string): Device[] {
      return selectBySite.all({ siteId }).map(toDevice);
    },

    /** Finds the hub itself, or a device that is registered to it. */
    findHubDevice(hubId: string, deviceId: string): DeviceRow | undefined {
      const device = selectDevice.get({ id: deviceId });
      return device && (device.hubId ?? device.id) === hubId ? device : undefined;
    },

    verifyHubSecret(hubId: string, secret: string): boolean {
      const secretHash = selectDevice.get({ id: hubId })?.secretHash;
      return typeof secretHash === 'string' && verifySecret(secret, secretHash);
    },

    setHubConnected(hubId: string, isConnected: boolean): void {
      if (isConnected) connectedHubIds.add(hubId);
      else connectedHubIds.delete(hubId);

      const hub = selectDevice.get({ id: hubId });
      if (hub) updateDevice(hub, { isOnline: isConnected, lastSeen: clock.now() });
    },

    /** Records a sensor's newest reading, or a controller's state report or acknowledgement. */
    recordActivity(device: DeviceRow, at: number, latestValues = device.latestValues): void {
      updateDevice(device, { lastSeen: at, isOnline: isRecent(at), latestValues });
    },

    /** Only `online` clears a fault. A hub's own connectivity follows its connections alone. */
    recordStatus(device: DeviceRow, status: DeviceStatus, faultCode: string | null): void {
      if (status === 'fault') {
        updateDevice(device, { isInFault: true, faultCode });
        return;
      }
      const isOnline =
        device.kind === 'hub' ? device.isOnline : status === 'online' && isRecent(device.lastSeen);
      const clearedFault = status === 'online' && { isInFault: false, faultCode: null };
      updateDevice(device, { isOnline, ...clearedFault });
    },
  };
}

export type DeviceService = ReturnType<typeof createDeviceService>;
