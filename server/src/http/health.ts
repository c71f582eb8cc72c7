import { z } from 'zod';

import type { Database } from '../db/connection.js';
import { sites } from '../db/schema/sites.js';
import { defineOperation } from './operation.js';
import { createRoute, type Route } from './route.js';

export const healthOperations = {
  getHealth: defineOperation({
    summary: 'Answers 200 while the database does',
    method: 'get',
    path: '/health',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
};

export function createHealthRoute(db: Database): Route {
  return createRoute(healthOperations.getHealth, () => {
    db.select({ id: sites.id }).from(sites).limit(1).get();
    return { status: 'ok' as const };
  });
}
