import { z } from 'zod';

import { timestampSchema } from '../../validation.js';

export const DEVICE_KINDS = ['hub', 'sensor', 'controller'] as const;

export const deviceStatusSchema = z
  .enum(['online', 'offline', 'fault'])
  .meta({ id: 'DeviceStatus' });
export type DeviceStatus = z.infer<typeof deviceStatusSchema>;

export const deviceSchema = z
  .object({
    id: z.string(),
    siteId: z.string(),
    spaceId: z.string().nullable(),
    kind: z.enum(DEVICE_KINDS),
    name: z.string(),
    status: deviceStatusSchema,
    faultCode: z.string().nullable(),
    lastSeen: timestampSchema.nullable().describe('Null until the first message'),
  })
  .meta({ id: 'Device' });
export type Device = z.infer<typeof deviceSchema>;
