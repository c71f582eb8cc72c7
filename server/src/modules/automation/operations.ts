import { defineOperation } from '../../http/operation.js';
import { idParamsSchema } from '../../validation.js';
import { spaceSchema } from '../sites/schemas.js';
import {
  autoModeChangeSchema,
  autoModeStatusSchema,
  nextScheduledActionSchema,
} from './schemas.js';

export const automationOperations = {
  getAutoModeStatus: defineOperation({
    summary: "What a space's auto mode is doing, and why",
    method: 'get',
    path: '/spaces/{id}/auto-mode',
    access: 'user',
    params: idParamsSchema,
    response: autoModeStatusSchema,
  }),
  setAutoMode: defineOperation({
    summary: "Switch a space's auto mode; 409 preset_required when enabling without a preset",
    method: 'put',
    path: '/spaces/{id}/auto-mode',
    access: 'manager',
    params: idParamsSchema,
    body: autoModeChangeSchema,
    response: spaceSchema,
  }),
  getNextScheduledAction: defineOperation({
    summary: "The site's next scheduled action, holidays considered",
    method: 'get',
    path: '/schedules/next',
    access: 'manager',
    response: nextScheduledActionSchema,
  }),
};
