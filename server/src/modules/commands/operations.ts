import { z } from 'zod';

import { defineOperation } from '../../http/operation.js';
import {
  commandLogQuerySchema,
  commandLogSchema,
  commandRequestSchema,
  unitResultSchema,
} from './schemas.js';

export const commandOperations = {
  sendCommands: defineOperation({
    summary: 'Send one change to up to 100 units; outcomes follow as `unit` events',
    method: 'post',
    path: '/commands',
    access: 'manager',
    body: commandRequestSchema,
    response: z.object({ results: z.array(unitResultSchema) }),
  }),
  listCommands: defineOperation({
    summary: 'The command log, newest first',
    method: 'get',
    path: '/commands',
    access: 'manager',
    query: commandLogQuerySchema,
    response: z.object({ items: z.array(commandLogSchema), nextCursor: z.string().nullable() }),
  }),
};
