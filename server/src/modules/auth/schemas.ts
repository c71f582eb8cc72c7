import { z } from 'zod';

import { localeSchema } from '../../translations/locale.js';
import { notificationTogglesSchema } from '../notifications/schemas.js';
import { siteSchema } from '../sites/schemas.js';

export const ROLES = ['occupant', 'manager'] as const;
export const PUSH_PLATFORMS = ['ios', 'android'] as const;

export const roleSchema = z.enum(ROLES).meta({ id: 'Role' });

export const emailSchema = z.string().max(254).trim().toLowerCase().check(z.email());
export const signInCodeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/, 'must be six digits');

export const signInResultSchema = z
  .object({ token: z.string(), role: roleSchema, siteId: z.string() })
  .meta({ id: 'SignInResult' });

export const profileSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    role: roleSchema,
    siteId: z.string(),
    homeSpaceId: z.string().nullable(),
    locale: localeSchema,
    pushToken: z.string().nullable(),
    notificationToggles: notificationTogglesSchema.meta({ id: 'NotificationToggles' }),
    site: siteSchema,
  })
  .meta({ id: 'User' });
export type Profile = z.infer<typeof profileSchema>;

export const profileUpdateSchema = z
  .strictObject({
    locale: localeSchema.optional(),
    pushToken: z.string().min(1).max(4096).nullable().optional(),
    pushPlatform: z.enum(PUSH_PLATFORMS).optional(),
    notificationToggles: notificationTogglesSchema.partial().strict().optional(),
  })
  .refine(({ pushToken, pushPlatform }) => !pushToken || pushPlatform !== undefined, {
    path: ['pushPlatform'],
    error: 'is required with pushToken',
  })
  .meta({ id: 'UserUpdate' });
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
