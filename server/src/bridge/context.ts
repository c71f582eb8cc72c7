import type { Logger } from 'pino';

import type { Clock } from '../clock.js';
import type { createHubTopics } from '../mqtt/protocol.js';
import type { Scheduler } from '../scheduler.js';
import type { HomeAssistantSession } from './homeAssistant/session.js';
import type { HubSession } from './hubSession.js';

export interface BridgeContext {
  clock: Clock;
  logger: Logger;
  scheduler: Scheduler;
  topics: ReturnType<typeof createHubTopics>;
  /** Each is undefined while that side is disconnected. */
  sessions: { hub?: HubSession; homeAssistant?: HomeAssistantSession };
}

export interface Reporter {
  /** Publishes whatever has changed or is due for repetition. */
  publishReport(): void;
  /** Makes the next report due, and sends what was held back while Mildair was disconnected. */
  handleHubConnected(): void;
}
