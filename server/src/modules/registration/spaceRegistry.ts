import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { type ListQuery, matchSearch, selectPage } from '../../db/paging.js';
import { users } from '../../db/schema/accounts.js';
import { units } from '../../db/schema/commands.js';
import { type DeviceRow, devices } from '../../db/schema/devices.js';
import { feedback } from '../../db/schema/feedback.js';
import { spaces } from '../../db/schema/sites.js';
import { parseFields } from '../../fieldErrors.js';
import { generateId } from '../../secrets.js';
import type { FeedbackServices } from '../feedback/createFeedbackServices.js';
import { changeSite } from './changeSite.js';
import { equalsIgnoringCase, requireUniqueName } from './constraints.js';
import { findBlockers, findDependents } from './dependents.js';
import { spaceFormSchema } from './schemas.js';
import { SPACE_ORDER } from './spaceOrder.js';

const isSpaceOfSite = (siteId: string, id: string) =>
  and(eq(spaces.siteId, siteId), eq(spaces.id, id));

const isDeviceInSpace = (spaceId: string, kind: DeviceRow['kind']) =>
  and(eq(devices.spaceId, spaceId), eq(devices.kind, kind));

export function createSpaceRegistry(
  context: Context,
  services: Pick<FeedbackServices, 'feedback'>
) {
  const { db } = context;

  function parseSpace(siteId: string, id: string, input: unknown) {
    const space = { id, siteId, ...parseFields(spaceFormSchema, input) };
    const isOnFloor = and(eq(spaces.siteId, siteId), equalsIgnoringCase(spaces.floor, space.floor));
    requireUniqueName(db, spaces, space, isOnFloor);
    return space;
  }

  return {
    listSpaces(siteId: string, { search, pageNumber }: ListQuery) {
      const query = db
        .select({
          id: spaces.id,
          name: spaces.name,
          floor: spaces.floor,
          sensor: devices,
          unitCount: db.$count(units, eq(units.spaceId, spaces.id)),
        })
        .from(spaces)
        .leftJoin(devices, and(eq(devices.spaceId, spaces.id), sql`${devices.kind} = 'sensor'`))
        .where(and(eq(spaces.siteId, siteId), matchSearch(search, [spaces.name, spaces.floor])))
        .orderBy(...SPACE_ORDER);
      return selectPage(db, query, pageNumber);
    },

    listSpaceOptions: (siteId: string) =>
      db
        .select({ id: spaces.id, name: spaces.name, floor: spaces.floor })
        .from(spaces)
        .where(eq(spaces.siteId, siteId))
        .orderBy(...SPACE_ORDER)
        .all(),

    createSpace(siteId: string, input: unknown): string {
      const space = parseSpace(siteId, generateId(), input);
      changeSite(context, siteId, () => db.insert(spaces).values(space).run());
      return space.id;
    },

    updateSpace(siteId: string, id: string, input: unknown): void {
      const space = parseSpace(siteId, id, input);
      changeSite(context, siteId, () =>
        db.update(spaces).set(space).where(isSpaceOfSite(siteId, id)).run()
      );
    },

    listDependents: (id: string) => [
      findBlockers(db, 'sensors', devices.name, isDeviceInSpace(id, 'sensor')),
      findBlockers(db, 'controllers', devices.name, isDeviceInSpace(id, 'controller')),
      findBlockers(db, 'units', units.name, eq(units.spaceId, id)),
      findDependents(db, {
        kind: 'threads',
        effect: 'deleted',
        column: feedback.id,
        where: eq(feedback.spaceId, id),
        isUnnamed: true,
      }),
      findDependents(db, {
        kind: 'accounts',
        effect: 'unlinked',
        column: users.email,
        where: eq(users.homeSpaceId, id),
      }),
    ],

    deleteSpace(siteId: string, id: string): void {
      changeSite(context, siteId, () => {
        services.feedback.deleteSpaceThreads(id);
        db.delete(spaces).where(isSpaceOfSite(siteId, id)).run();
      });
    },
  };
}

export type SpaceRegistry = ReturnType<typeof createSpaceRegistry>;
