import type { Context } from '../../context.js';
import { MINUTE_MS } from '../../durations.js';

const MAX_REJECTION_COUNT = 20;
const MAX_EXCERPT_LENGTH = 300;

interface MessageExcerpt {
  at: number;
  topic: string;
  /** The beginning of the payload. */
  payload: string;
}

type Rejection = MessageExcerpt & { cause: string };

/** What an installer needs to debug a hub. Held in memory, so a restart clears it. */
export function createHubDiagnostics({ clock, logger }: Context) {
  const lastMessageByDeviceId = new Map<string, MessageExcerpt>();
  const rejectionsByHubId = new Map<string, Rejection[]>();

  const createExcerpt = (topic: string, payload: Buffer): MessageExcerpt => ({
    at: clock.now(),
    topic: topic.slice(0, MAX_EXCERPT_LENGTH),
    payload: payload.toString('utf8', 0, MAX_EXCERPT_LENGTH),
  });

  /** Newest first. */
  const listRejections = (hubId: string): Rejection[] => rejectionsByHubId.get(hubId) ?? [];

  return {
    listRejections,

    /** A unit's messages are recorded under its controller, and weather under the hub. */
    findLastMessage: (deviceId: string) => lastMessageByDeviceId.get(deviceId),

    recordMessage(deviceId: string, topic: string, payload: Buffer): void {
      lastMessageByDeviceId.set(deviceId, createExcerpt(topic, payload));
    },

    recordRejection(hubId: string, topic: string, payload: Buffer, cause: string): void {
      const rejection = {
        ...createExcerpt(topic, payload),
        cause: cause.slice(0, MAX_EXCERPT_LENGTH),
      };
      const earlierRejections = listRejections(hubId);
      rejectionsByHubId.set(hubId, [rejection, ...earlierRejections].slice(0, MAX_REJECTION_COUNT));

      // A hub that floods invalid messages must not fill the disk with log lines.
      const oldestRetained = earlierRejections[MAX_REJECTION_COUNT - 1];
      if (oldestRetained && rejection.at - oldestRetained.at < MINUTE_MS) return;
      logger.warn(
        { hubId, topic: rejection.topic, cause: rejection.cause },
        'hub message rejected'
      );
    },
  };
}
