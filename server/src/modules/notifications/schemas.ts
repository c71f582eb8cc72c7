import { z } from 'zod';

const notificationKindSchema = z
  .enum(['feedback', 'reply', 'resolution', 'fault', 'hub', 'airQuality', 'schedule'])
  .meta({ id: 'NotificationKind' });
export type NotificationKind = z.infer<typeof notificationKindSchema>;

export const notificationTogglesSchema = z.object({
  feedback: z.boolean().describe('Managers: new feedback'),
  reply: z.boolean().describe('Both roles: a reply in a thread'),
  resolution: z.boolean().describe('Occupants: own feedback resolved or dismissed'),
  fault: z.boolean().describe('Managers: a device reports a fault'),
  hub: z.boolean().describe('Managers: a hub is lost'),
  airQuality: z.boolean().describe('Managers: sustained poor air'),
  schedule: z.boolean().describe('Managers: a scheduled run missed units'),
} satisfies Record<NotificationKind, z.ZodBoolean>);
export type NotificationToggles = z.infer<typeof notificationTogglesSchema>;

export const DEFAULT_NOTIFICATION_TOGGLES: NotificationToggles = {
  feedback: true,
  reply: true,
  resolution: true,
  fault: true,
  hub: true,
  airQuality: true,
  schedule: true,
};

const notificationTargetSchema = z
  .discriminatedUnion('screen', [
    z.object({ screen: z.literal('thread'), feedbackId: z.string() }),
    z.object({ screen: z.literal('space'), spaceId: z.string() }),
    z.object({ screen: z.literal('devices'), filter: z.enum(['fault', 'offline']) }),
    z.object({ screen: z.literal('control') }),
  ])
  .meta({ id: 'NotificationTarget' });

export const notificationSchema = z
  .object({
    id: z.string(),
    kind: notificationKindSchema,
    title: z.string(),
    body: z.string(),
    target: notificationTargetSchema,
  })
  .meta({
    id: 'Notification',
    description:
      "Text is in the recipient's language. A remote push carries `id`, `kind` and the fields of `target` as flat strings in its data.",
  });
export type Notification = z.infer<typeof notificationSchema>;
