import { z } from 'zod';

import { defineOperation } from './operation.js';

export const healthOperations = {
  getHealth: defineOperation({
    summary: 'Answers 200 while the database does',
    method: 'get',
    path: '/health',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
};
