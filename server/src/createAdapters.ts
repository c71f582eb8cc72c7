import { pino } from 'pino';

import { systemClock } from './clock.js';
import type { Config } from './config.js';
import type { Adapters } from './context.js';
import { createSmtpMailer } from './modules/auth/mailer.js';
import { createRelayPushSender } from './modules/notifications/pushSender.js';

/** The real clock, logger, mailer and push sender. */
export function createAdapters(config: Config): Adapters {
  const { logLevel, pushRelayUrl, pushIosTopic } = config;
  return {
    config,
    clock: systemClock,
    logger: pino({ level: logLevel }),
    mailer: createSmtpMailer(config),
    pushSender: pushRelayUrl ? createRelayPushSender(pushRelayUrl, pushIosTopic) : undefined,
  };
}
