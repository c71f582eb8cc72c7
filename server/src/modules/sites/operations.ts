import { z } from 'zod';

import { defineOperation } from '../../http/operation.js';
import { idParamsSchema } from '../../validation.js';
import { deviceSchema } from '../devices/schemas.js';
import { historyReadingSchema } from '../readings/schemas.js';
import { presetSchema, spaceDetailSchema, spaceSchema } from './schemas.js';

export const siteOperations = {
  listSpaces: defineOperation({
    summary: "The site's spaces with their latest readings and units",
    method: 'get',
    path: '/spaces',
    access: 'user',
    response: z.array(spaceSchema),
  }),
  getSpace: defineOperation({
    summary: 'One space with the outdoor weather',
    method: 'get',
    path: '/spaces/{id}',
    access: 'user',
    params: idParamsSchema,
    response: spaceDetailSchema,
  }),
  listReadings: defineOperation({
    summary: "A space's history as at most 300 bucket means, oldest first",
    method: 'get',
    path: '/spaces/{id}/readings',
    access: 'user',
    params: idParamsSchema,
    query: z.object({ hours: z.coerce.number().int().min(1).max(720).default(24) }),
    response: z.array(historyReadingSchema),
  }),
  listDevices: defineOperation({
    summary: "The site's hubs, sensors and controllers",
    method: 'get',
    path: '/devices',
    access: 'user',
    response: z.array(deviceSchema),
  }),
  listPresets: defineOperation({
    summary: "The site's presets",
    method: 'get',
    path: '/presets',
    access: 'user',
    response: z.array(presetSchema),
  }),
};
