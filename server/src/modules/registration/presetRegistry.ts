import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { type ListQuery, matchSearch, selectPage } from '../../db/paging.js';
import { presets, spaces } from '../../db/schema/sites.js';
import { parseFields } from '../../fieldErrors.js';
import { generateId } from '../../secrets.js';
import { changeSite } from './changeSite.js';
import { requireUniqueName } from './constraints.js';
import { findDependents } from './dependents.js';
import { presetFormSchema } from './schemas.js';

const isPresetOfSite = (siteId: string, id: string) =>
  and(eq(presets.siteId, siteId), eq(presets.id, id));

export function createPresetRegistry(context: Context) {
  const { db } = context;

  function parsePreset(siteId: string, id: string, input: unknown) {
    const preset = { id, siteId, ...parseFields(presetFormSchema, input) };
    requireUniqueName(db, presets, preset, eq(presets.siteId, siteId));
    return preset;
  }

  return {
    listPresets(siteId: string, { search, pageNumber }: ListQuery) {
      const query = db
        .select()
        .from(presets)
        .where(and(eq(presets.siteId, siteId), matchSearch(search, [presets.name])))
        .orderBy(presets.name);
      return selectPage(db, query, pageNumber);
    },

    createPreset(siteId: string, input: unknown): string {
      const preset = parsePreset(siteId, generateId(), input);
      changeSite(context, siteId, () => db.insert(presets).values(preset).run());
      return preset.id;
    },

    updatePreset(siteId: string, id: string, input: unknown): void {
      const preset = parsePreset(siteId, id, input);
      changeSite(context, siteId, () =>
        db.update(presets).set(preset).where(isPresetOfSite(siteId, id)).run()
      );
    },

    listDependents: (id: string) => [
      findDependents(db, {
        kind: 'spaces',
        effect: 'unlinked',
        column: spaces.name,
        where: eq(spaces.presetId, id),
      }),
    ],

    deletePreset(siteId: string, id: string): void {
      changeSite(context, siteId, () => {
        // Auto mode cannot run without a preset, so its switch must not stay on.
        db.update(spaces)
          .set({ autoMode: false })
          .where(and(eq(spaces.siteId, siteId), eq(spaces.presetId, id)))
          .run();
        db.delete(presets).where(isPresetOfSite(siteId, id)).run();
      });
    },
  };
}

export type PresetRegistry = ReturnType<typeof createPresetRegistry>;
