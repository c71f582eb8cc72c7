import { eq } from 'drizzle-orm';

import type { Database } from '../../db/connection.js';
import { type Administrator, administrators } from '../../db/schema/administrators.js';
import { ProblemError, requireRecord } from '../../problem.js';
import { generateId } from '../../secrets.js';
import { emailSchema } from '../auth/schemas.js';

function parseEmail(input: string): string {
  const { data: email } = emailSchema.safeParse(input);
  if (email) return email;
  throw new ProblemError('invalid_request', `email must be an e-mail address, received "${input}"`);
}

/** Console administrators. They are separate from app accounts, and reach every site. */
export function createAdministratorService(db: Database) {
  const findAdministrator = (email: string): Administrator | undefined =>
    db.select().from(administrators).where(eq(administrators.email, email)).get();

  return {
    findAdministrator,

    listAdministrators: () => db.select().from(administrators).orderBy(administrators.email).all(),

    createAdministrator(emailInput: string): Administrator {
      const email = parseEmail(emailInput);
      if (findAdministrator(email)) {
        throw new ProblemError('conflict', `administrator ${email} already exists`);
      }
      return db.insert(administrators).values({ id: generateId(), email }).returning().get();
    },

    /** The administrator's sessions are deleted by cascade. */
    removeAdministrator(emailInput: string): Administrator {
      const email = parseEmail(emailInput);
      const administrator = requireRecord(findAdministrator(email), 'administrator', email);
      db.delete(administrators).where(eq(administrators.id, administrator.id)).run();
      return administrator;
    },
  };
}

export type AdministratorService = ReturnType<typeof createAdministratorService>;
