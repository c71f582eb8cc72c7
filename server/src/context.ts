import type { Logger } from 'pino';

import type { Clock } from './clock.js';
import type { Config } from './config.js';
import type { Database } from './db/connection.js';
import { createTransactions, type Transactions } from './db/transactions.js';
import { createEventBus, type EventBus } from './eventBus.js';
import type { Mailer } from './modules/auth/mailer.js';
import type { PushSender } from './modules/notifications/pushSender.js';
import { createScheduler, type Scheduler } from './scheduler.js';

/** What an entry point supplies. */
export interface Adapters {
  config: Config;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  /** Absent when no push relay is configured. */
  pushSender?: PushSender;
}

/** The infrastructure that every service and transport receives. */
export interface Context extends Adapters, Transactions {
  db: Database;
  events: EventBus;
  scheduler: Scheduler;
}

export function createContext(adapters: Adapters, db: Database): Context {
  const transactions = createTransactions(db);
  const scheduler = createScheduler(adapters.clock, adapters.logger);
  const events = createEventBus(transactions, scheduler);
  return { ...adapters, ...transactions, db, events, scheduler };
}
