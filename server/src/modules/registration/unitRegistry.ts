import { and, eq, ne } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { type ListQuery, matchSearch, selectPage } from '../../db/paging.js';
import { controllerStates } from '../../db/schema/automation.js';
import { commands, units } from '../../db/schema/commands.js';
import { devices } from '../../db/schema/devices.js';
import { spaces } from '../../db/schema/sites.js';
import { parseFields } from '../../fieldErrors.js';
import { generateId } from '../../secrets.js';
import { changeSite } from './changeSite.js';
import { hasRow, requireSiteDevice, requireSiteSpace, requireUniqueName } from './constraints.js';
import { findDependents } from './dependents.js';
import { unitFormSchema } from './schemas.js';
import { SPACE_ORDER } from './spaceOrder.js';

const isUnitOfSite = (siteId: string, id: string) =>
  and(eq(units.siteId, siteId), eq(units.id, id));

export function createUnitRegistry(context: Context) {
  const { db, clock } = context;

  function parseUnit(siteId: string, id: string, input: unknown) {
    const unit = { id, siteId, updatedAt: clock.now(), ...parseFields(unitFormSchema, input) };
    requireSiteSpace(db, siteId, 'spaceId', unit.spaceId);
    requireSiteDevice(db, siteId, 'controller', unit.controllerId);
    requireUniqueName(db, units, unit, eq(units.spaceId, unit.spaceId));
    return unit;
  }

  return {
    listUnits(siteId: string, { search, pageNumber }: ListQuery) {
      const searchedColumns = [units.name, units.id, spaces.name, spaces.floor];
      const query = db
        .select({
          unit: units,
          space: { name: spaces.name, floor: spaces.floor },
          controller: devices,
        })
        .from(units)
        .innerJoin(spaces, eq(spaces.id, units.spaceId))
        .innerJoin(devices, eq(devices.id, units.controllerId))
        .where(and(eq(units.siteId, siteId), matchSearch(search, searchedColumns)))
        .orderBy(...SPACE_ORDER, units.name);
      return selectPage(db, query, pageNumber);
    },

    createUnit(siteId: string, input: unknown): string {
      const unit = parseUnit(siteId, generateId(), input);
      changeSite(context, siteId, () => db.insert(units).values(unit).run());
      return unit.id;
    },

    updateUnit(siteId: string, id: string, input: unknown): void {
      const unit = parseUnit(siteId, id, input);
      changeSite(context, siteId, () => {
        // The learned bias is relative to the old space's sensor.
        if (hasRow(db, units, and(isUnitOfSite(siteId, id), ne(units.spaceId, unit.spaceId)))) {
          db.delete(controllerStates).where(eq(controllerStates.unitId, id)).run();
        }
        db.update(units).set(unit).where(isUnitOfSite(siteId, id)).run();
      });
    },

    listDependents: (id: string) => [
      findDependents(db, {
        kind: 'commands',
        effect: 'deleted',
        column: commands.id,
        where: eq(commands.unitId, id),
        isUnnamed: true,
      }),
    ],

    deleteUnit(siteId: string, id: string): void {
      changeSite(context, siteId, () => db.delete(units).where(isUnitOfSite(siteId, id)).run());
    },
  };
}

export type UnitRegistry = ReturnType<typeof createUnitRegistry>;
