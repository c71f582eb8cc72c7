import { eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.js';
import { spaces } from '../../db/schema/sites.js';
import { validateFields } from '../../fieldErrors.js';
import { generateId } from '../../secrets.js';
import { spaceFormSchema } from '../registration/schemas.js';
import { FLOOR_KEYWORDS, getSpaceKey, type Importer } from './importer.js';

export function createSpaceImporter(db: Database, siteId: string): Importer<'name' | 'floor'> {
  const siteSpaces = db.select().from(spaces).where(eq(spaces.siteId, siteId)).all();
  const existingKeys = new Set(siteSpaces.map(getSpaceKey));
  const checkedKeys = new Set<string>();
  const insertSpace = db
    .insert(spaces)
    .values({
      id: sql.placeholder('id'),
      siteId,
      name: sql.placeholder('name'),
      floor: sql.placeholder('floor'),
    })
    .prepare();

  return {
    columns: [
      {
        field: 'name',
        keywords: ['name', 'space', 'spacename', 'room', 'roomname', '이름', '공간', '공간명'],
        isRequired: true,
      },
      { field: 'floor', keywords: FLOOR_KEYWORDS, isRequired: true },
    ],

    checkRow(cells) {
      const { values, errors } = validateFields(spaceFormSchema, cells);
      if (errors) return { status: 'invalid', errors };

      const key = getSpaceKey(values);
      if (checkedKeys.has(key))
        return { status: 'invalid', errors: { name: { code: 'duplicate' } } };
      checkedKeys.add(key);

      if (existingKeys.has(key)) return { status: 'existing' };
      return { status: 'new', insert: () => insertSpace.run({ id: generateId(), ...values }) };
    },
  };
}
