import { EventEmitter } from 'node:events';

import type { Events } from './events.js';
import type { Scheduler } from './scheduler.js';
import type { Transactions } from './db/transactions.js';

export function createEventBus(transactions: Transactions, scheduler: Scheduler) {
  const emitter = new EventEmitter();

  return {
    /** Inside a transaction, listeners run after the commit and never after a rollback. */
    publish<Name extends keyof Events>(name: Name, payload: Events[Name]): void {
      transactions.runAfterCommit(() => emitter.emit(name, payload));
    },

    /** A listener's error is logged; it reaches neither the publisher nor other listeners. */
    subscribe<Name extends keyof Events>(
      name: Name,
      listener: (payload: Events[Name]) => void
    ): void {
      emitter.on(name, (payload: Events[Name]) => {
        scheduler.runNow(`${name} listener`, () => listener(payload));
      });
    },
  };
}

export type EventBus = ReturnType<typeof createEventBus>;
