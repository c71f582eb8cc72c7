import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { type ListQuery, matchSearch, selectPage } from '../../db/paging.js';
import { users } from '../../db/schema/accounts.js';
import { devices } from '../../db/schema/devices.js';
import { presets, sites, spaces } from '../../db/schema/sites.js';
import { parseFields } from '../../fieldErrors.js';
import { generateId } from '../../secrets.js';
import { changeSite } from './changeSite.js';
import { isDeviceOfSite, requireUniqueName } from './constraints.js';
import { findBlockers } from './dependents.js';
import { siteFormSchema } from './schemas.js';
import { summarizeSite } from './siteSummary.js';

export function createSiteRegistry(context: Context) {
  const { db, runTransaction } = context;

  function parseSite(id: string, input: unknown) {
    const site = { id, ...parseFields(siteFormSchema, input) };
    requireUniqueName(db, sites, site);
    return site;
  }

  return {
    listSites({ search, pageNumber }: ListQuery) {
      const query = db
        .select()
        .from(sites)
        .where(matchSearch(search, [sites.name]))
        .orderBy(sql`${sites.name} COLLATE NOCASE`);
      const page = selectPage(db, query, pageNumber);
      return { ...page, rows: page.rows.map(site => ({ site, ...summarizeSite(db, site.id) })) };
    },

    getSummary: (id: string) => summarizeSite(db, id),

    listSiteOptions: () =>
      db.select({ id: sites.id, name: sites.name }).from(sites).orderBy(sites.name).all(),

    createSite(input: unknown): string {
      const site = parseSite(generateId(), input);
      db.insert(sites).values(site).run();
      return site.id;
    },

    updateSite(id: string, input: unknown): void {
      const site = parseSite(id, input);
      changeSite(context, id, () => db.update(sites).set(site).where(eq(sites.id, id)).run());
    },

    listDependents: (id: string) => [
      findBlockers(db, 'spaces', spaces.name, eq(spaces.siteId, id)),
      findBlockers(db, 'hubs', devices.name, isDeviceOfSite(id, 'hub')),
      findBlockers(db, 'presets', presets.name, eq(presets.siteId, id)),
      findBlockers(db, 'accounts', users.email, and(eq(users.siteId, id), isNull(users.deletedAt))),
    ],

    deleteSite(id: string): void {
      runTransaction(() => {
        // A deleted account outlives its site, so that its address stays refused.
        db.update(users)
          .set({ siteId: null })
          .where(and(eq(users.siteId, id), isNotNull(users.deletedAt)))
          .run();
        db.delete(sites).where(eq(sites.id, id)).run();
      });
    },
  };
}

export type SiteRegistry = ReturnType<typeof createSiteRegistry>;
