import { eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.js';
import { type UserRow, users } from '../../db/schema/accounts.js';
import { spaces } from '../../db/schema/sites.js';
import { type FieldErrors, validateFields } from '../../fieldErrors.js';
import { generateId } from '../../secrets.js';
import { accountFormSchema } from '../registration/schemas.js';
import { FLOOR_KEYWORDS, getSpaceKey, type Importer, type ImportField } from './importer.js';
import { type ColumnDefinition, toKeyword } from './parseTable.js';

type Field = Exclude<ImportField, 'name'>;

const COLUMNS: ColumnDefinition<Field>[] = [
  {
    field: 'email',
    keywords: ['email', 'emailaddress', 'mail', '이메일', '이메일주소', '메일'],
    isRequired: true,
  },
  {
    field: 'displayName',
    keywords: ['name', 'displayname', 'fullname', '이름', '성명'],
    isRequired: true,
  },
  { field: 'role', keywords: ['role', '역할'] },
  { field: 'homeSpace', keywords: ['homespace', 'space', '근무공간', '공간'] },
  { field: 'floor', keywords: FLOOR_KEYWORDS },
];

const ROLE_BY_KEYWORD = new Map<string, UserRow['role']>([
  ['occupant', 'occupant'],
  ['입주자', 'occupant'],
  ['manager', 'manager'],
  ['facilitymanager', 'manager'],
  ['시설관리자', 'manager'],
]);

const rowSchema = accountFormSchema.pick({ email: true, displayName: true, role: true });

/** Indexes each space with its floor and without it, for rows that give no floor. */
function indexSpaceIds(db: Database, siteId: string): Map<string, string[]> {
  const idsByKey = new Map<string, string[]>();
  for (const space of db.select().from(spaces).where(eq(spaces.siteId, siteId)).all()) {
    for (const key of [getSpaceKey(space), getSpaceKey({ name: space.name, floor: '' })]) {
      idsByKey.set(key, [...(idsByKey.get(key) ?? []), space.id]);
    }
  }
  return idsByKey;
}

export function createAccountImporter(db: Database, siteId: string): Importer<Field> {
  const spaceIdsByKey = indexSpaceIds(db, siteId);
  const checkedEmails = new Set<string>();
  const selectAccount = db
    .select({ siteId: users.siteId, deletedAt: users.deletedAt })
    .from(users)
    .where(eq(users.email, sql.placeholder('email')))
    .prepare();
  const insertAccount = db
    .insert(users)
    .values({
      id: sql.placeholder('id'),
      siteId,
      email: sql.placeholder('email'),
      displayName: sql.placeholder('displayName'),
      role: sql.placeholder('role'),
      homeSpaceId: sql.placeholder('homeSpaceId'),
    })
    .prepare();

  function findHomeSpace(name: string, floor: string): { id?: string; errors?: FieldErrors } {
    if (name === '') return {};
    const [id, otherId] = spaceIdsByKey.get(getSpaceKey({ name, floor })) ?? [];
    if (id && !otherId) return { id };
    return { errors: { homeSpace: { code: otherId ? 'conflict' : 'invalid_choice' } } };
  }

  return {
    columns: COLUMNS,

    checkRow(cells) {
      const role = cells.role
        ? (ROLE_BY_KEYWORD.get(toKeyword(cells.role)) ?? cells.role)
        : 'occupant';
      const { values, errors } = validateFields(rowSchema, { ...cells, role });
      const homeSpace = findHomeSpace(cells.homeSpace, cells.floor);
      if (errors || homeSpace.errors) {
        return { status: 'invalid', errors: { ...errors, ...homeSpace.errors } };
      }

      const { email } = values;
      if (checkedEmails.has(email)) {
        return { status: 'invalid', errors: { email: { code: 'duplicate' } } };
      }
      checkedEmails.add(email);

      const existing = selectAccount.get({ email });
      if (existing?.siteId === siteId && existing.deletedAt === null) return { status: 'existing' };
      if (existing) return { status: 'invalid', errors: { email: { code: 'conflict' } } };

      const account = { ...values, homeSpaceId: homeSpace.id ?? null };
      return { status: 'new', insert: () => insertAccount.run({ id: generateId(), ...account }) };
    },
  };
}
