import { z } from 'zod';

import { defineOperation } from '../../http/operation.js';
import { idParamsSchema } from '../../validation.js';
import { spaceSchema } from '../sites/schemas.js';

export const automationOperations = {
  setAutoMode: defineOperation({
    summary: "Switch a space's auto mode",
    method: 'put',
    path: '/spaces/{id}/auto-mode',
    access: 'manager',
    params: idParamsSchema,
    body: z.strictObject({ enabled: z.boolean() }),
    response: spaceSchema,
  }),
};
