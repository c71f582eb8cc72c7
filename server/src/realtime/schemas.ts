import { z } from 'zod';

import { acUnitSchema } from '../modules/commands/schemas.js';
import { deviceSchema } from '../modules/devices/schemas.js';
import {
  type FeedbackSendResult,
  feedbackSchema,
  messageSchema,
} from '../modules/feedback/schemas.js';
import { notificationSchema } from '../modules/notifications/schemas.js';
import { readingEventSchema } from '../modules/readings/schemas.js';
import { siteEventSchema } from '../modules/sites/schemas.js';

export const serverEventsSchema = z
  .object({
    reading: readingEventSchema,
    device: deviceSchema,
    unit: acUnitSchema,
    feedback: feedbackSchema,
    message: messageSchema,
    notification: notificationSchema,
    site: siteEventSchema,
  })
  .meta({
    id: 'ServerEvents',
    description:
      'Socket.IO event names and payloads. The handshake takes `auth.token`; a refused one raises `connect_error` with a Problem in `data`. The server disconnects a socket whose account changed; the client then connects again.',
  });

type ServerEventPayloads = z.infer<typeof serverEventsSchema>;

export type ServerEvents = {
  [Name in keyof ServerEventPayloads]: (payload: ServerEventPayloads[Name]) => void;
};

export interface ClientEvents {
  /** Both arguments come from the client, so neither can be trusted to have its type. */
  'feedback:send': (draft: unknown, acknowledge?: (result: FeedbackSendResult) => void) => void;
}
