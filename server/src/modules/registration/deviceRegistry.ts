import { and, eq, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Context } from '../../context.js';
import { type ListQuery, matchSearch, selectPage } from '../../db/paging.js';
import { units } from '../../db/schema/commands.js';
import { type DeviceRow, devices } from '../../db/schema/devices.js';
import { spaces } from '../../db/schema/sites.js';
import { parseFields } from '../../fieldErrors.js';
import { requireRecord } from '../../problem.js';
import { generateId } from '../../secrets.js';
import { changeSite } from './changeSite.js';
import {
  hasRow,
  isDeviceOfSite,
  rejectField,
  requireSiteDevice,
  requireSiteSpace,
  requireUniqueName,
} from './constraints.js';
import { findBlockers } from './dependents.js';
import { deviceFormSchema } from './schemas.js';
import { SPACE_ORDER } from './spaceOrder.js';

export type SpaceDeviceKind = 'sensor' | 'controller';

const hubs = alias(devices, 'hubs');

/** Sensors and controllers: the devices that stand in a space and report through a hub. */
export function createDeviceRegistry(context: Context) {
  const { db } = context;

  function listDevices(scope: SQL | undefined, { search, pageNumber }: ListQuery) {
    const searchedColumns = [devices.name, devices.id, spaces.name, spaces.floor];
    const query = db
      .select({
        device: devices,
        space: { name: spaces.name, floor: spaces.floor },
        hubName: hubs.name,
      })
      .from(devices)
      .innerJoin(spaces, eq(spaces.id, devices.spaceId))
      .innerJoin(hubs, eq(hubs.id, devices.hubId))
      .where(and(scope, matchSearch(search, searchedColumns)))
      .orderBy(...SPACE_ORDER, devices.name);
    return selectPage(db, query, pageNumber);
  }

  function parseDevice(
    { id, siteId, kind }: Pick<DeviceRow, 'id' | 'siteId' | 'kind'>,
    input: unknown
  ) {
    const device = { id, siteId, kind, ...parseFields(deviceFormSchema, input) };
    requireSiteSpace(db, siteId, 'spaceId', device.spaceId);
    requireSiteDevice(db, siteId, 'hub', device.hubId);
    return device;
  }

  const isSameKindInSpace = ({ kind, spaceId }: ReturnType<typeof parseDevice>) =>
    and(eq(devices.kind, kind), eq(devices.spaceId, spaceId));

  return {
    listSiteDevices: (siteId: string, kind: SpaceDeviceKind, query: ListQuery) =>
      listDevices(isDeviceOfSite(siteId, kind), query),

    listHubDevices: (hubId: string, query: ListQuery) =>
      listDevices(eq(devices.hubId, hubId), query),

    /** `space` is null for a hub. */
    listDeviceOptions: (siteId: string, kind: 'hub' | 'controller') =>
      db
        .select({
          id: devices.id,
          name: devices.name,
          space: { name: spaces.name, floor: spaces.floor },
        })
        .from(devices)
        .leftJoin(spaces, eq(spaces.id, devices.spaceId))
        .where(isDeviceOfSite(siteId, kind))
        .orderBy(...SPACE_ORDER, devices.name)
        .all(),

    getDevice(siteId: string, kind: SpaceDeviceKind, id: string): DeviceRow {
      const isMatch = and(isDeviceOfSite(siteId, kind), eq(devices.id, id));
      return requireRecord(db.select().from(devices).where(isMatch).get(), kind, id);
    },

    createDevice(siteId: string, kind: SpaceDeviceKind, input: unknown): string {
      const device = parseDevice({ id: generateId(), siteId, kind }, input);
      if (kind === 'sensor' && hasRow(db, devices, isSameKindInSpace(device))) {
        rejectField('spaceId', 'duplicate');
      }
      requireUniqueName(db, devices, device, isSameKindInSpace(device));
      changeSite(context, siteId, () => db.insert(devices).values(device).run());
      return device.id;
    },

    updateDevice(before: DeviceRow, input: unknown): void {
      const device = parseDevice(before, input);
      // A sensor's history is its space's history, so moving it would rewrite the past.
      if (device.kind === 'sensor' && device.spaceId !== before.spaceId) {
        rejectField('spaceId', 'invalid_choice');
      }
      requireUniqueName(db, devices, device, isSameKindInSpace(device));
      changeSite(context, device.siteId, () =>
        db.update(devices).set(device).where(eq(devices.id, device.id)).run()
      );
    },

    listDependents: (id: string) => [
      findBlockers(db, 'units', units.name, eq(units.controllerId, id)),
    ],

    /** The retention task deletes a sensor's readings afterwards. */
    deleteDevice({ id, siteId }: DeviceRow): void {
      changeSite(context, siteId, () => db.delete(devices).where(eq(devices.id, id)).run());
    },
  };
}

export type DevicePage = ReturnType<ReturnType<typeof createDeviceRegistry>['listHubDevices']>;
