import type { AcUnit, CommandLog } from './modules/commands/schemas.js';
import type { UnitSettings } from './modules/commands/unitSettings.js';
import type { Device } from './modules/devices/schemas.js';
import type { Feedback, Message } from './modules/feedback/schemas.js';
import type { Notification } from './modules/notifications/schemas.js';
import type { ReadingEvent } from './modules/readings/schemas.js';

/** Every event on the bus, with its payload. */
export interface Events {
  latestReadingChanged: { siteId: string; reading: ReadingEvent };
  /** The device's status or fault code changed. */
  deviceChanged: { device: Device };
  unitChanged: { siteId: string; unit: AcUnit };
  commandIssued: {
    hubId: string;
    unitId: string;
    commandId: string;
    expiresAt: number;
    state: UnitSettings;
  };
  commandFinished: {
    siteId: string;
    unitId: string;
    commandId: string;
    result: Exclude<CommandLog['result'], 'pending'>;
  };
  weatherRecorded: { siteId: string; tempC: number; previousTempC: number | null };
  /** Records or weather changed, so open apps refetch. */
  siteChanged: { siteId: string; affectsManagersOnly?: boolean };
  /** The account was deleted, or its role, site or profile was edited by an administrator. */
  accountChanged: { userId: string };
  sessionRevoked: { tokenHash: string };
  /** The hub's secret was rotated or the hub was deleted. */
  hubAccessRevoked: { hubId: string };
  /** Published once per reader, because the payload depends on their role and language. */
  feedbackChanged: { userId: string; feedback: Feedback };
  messageCreated: { userId: string; message: Message };
  notificationCreated: { userId: string; notification: Notification };
}
