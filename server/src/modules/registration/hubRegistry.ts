import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { type ListQuery, matchSearch, selectPage } from '../../db/paging.js';
import { units } from '../../db/schema/commands.js';
import { type DeviceRow, devices } from '../../db/schema/devices.js';
import { parseFields } from '../../fieldErrors.js';
import { requireRecord } from '../../problem.js';
import { generateId, generateSecret, hashSecret } from '../../secrets.js';
import { changeSite } from './changeSite.js';
import { isDeviceOfSite, requireUniqueName } from './constraints.js';
import { findBlockers } from './dependents.js';
import { hubFormSchema } from './schemas.js';

const isHubOfSite = (siteId: string, id: string) =>
  and(isDeviceOfSite(siteId, 'hub'), eq(devices.id, id));

const isDeviceOfHub = (hubId: string, kind: DeviceRow['kind']) =>
  and(eq(devices.hubId, hubId), eq(devices.kind, kind));

export function createHubRegistry(context: Context) {
  const { db, events } = context;

  const getHub = (siteId: string, id: string) =>
    requireRecord(db.select().from(devices).where(isHubOfSite(siteId, id)).get(), 'hub', id);

  function parseHub(siteId: string, id: string, input: unknown) {
    const hub = { id, siteId, ...parseFields(hubFormSchema, input) };
    requireUniqueName(db, devices, hub, isDeviceOfSite(siteId, 'hub'));
    return hub;
  }

  return {
    getHub,

    listHubs(siteId: string, { search, pageNumber }: ListQuery) {
      const query = db
        .select()
        .from(devices)
        .where(and(isDeviceOfSite(siteId, 'hub'), matchSearch(search, [devices.name, devices.id])))
        .orderBy(devices.name);
      return selectPage(db, query, pageNumber);
    },

    listHubSensors: (hubId: string) =>
      db
        .select({ id: devices.id, name: devices.name })
        .from(devices)
        .where(isDeviceOfHub(hubId, 'sensor'))
        .orderBy(devices.name)
        .all(),

    listHubUnits: (hubId: string) =>
      db
        .select({ id: units.id, name: units.name, controllerId: units.controllerId })
        .from(units)
        .innerJoin(devices, eq(devices.id, units.controllerId))
        .where(eq(devices.hubId, hubId))
        .orderBy(units.name)
        .all(),

    /** Only the hash of the returned secret is stored. */
    createHub(siteId: string, input: unknown): { id: string; secret: string } {
      const hub = parseHub(siteId, generateId(), input);
      const secret = generateSecret();
      changeSite(context, siteId, () =>
        db
          .insert(devices)
          .values({ ...hub, kind: 'hub', secretHash: hashSecret(secret) })
          .run()
      );
      return { id: hub.id, secret };
    },

    updateHub(siteId: string, id: string, input: unknown): void {
      const hub = parseHub(siteId, id, input);
      changeSite(context, siteId, () =>
        db.update(devices).set(hub).where(isHubOfSite(siteId, id)).run()
      );
    },

    /** Returns the new secret, and closes the connections that used the old one. */
    rotateSecret(hub: DeviceRow): string {
      const secret = generateSecret();
      db.update(devices)
        .set({ secretHash: hashSecret(secret) })
        .where(eq(devices.id, hub.id))
        .run();
      events.publish('hubAccessRevoked', { hubId: hub.id });
      return secret;
    },

    listDependents: (id: string) => [
      findBlockers(db, 'sensors', devices.name, isDeviceOfHub(id, 'sensor')),
      findBlockers(db, 'controllers', devices.name, isDeviceOfHub(id, 'controller')),
    ],

    deleteHub(siteId: string, id: string): void {
      const hub = getHub(siteId, id);
      changeSite(context, siteId, () => {
        db.delete(devices).where(eq(devices.id, hub.id)).run();
        events.publish('hubAccessRevoked', { hubId: hub.id });
      });
    },
  };
}
