import type { Context } from '../context.js';
import type { HubMessage } from './messageHandler.js';

interface QueueEntry {
  message: HubMessage;
  onSettled: (error?: Error) => void;
}

/** Applies all messages of one event-loop turn in one transaction, so they share one disk sync. */
export function createCommitQueue(
  { logger, runTransaction }: Context,
  handleMessage: (message: HubMessage) => void
) {
  let entries: QueueEntry[] = [];

  function commitEntries(): void {
    const batch = entries;
    entries = [];
    if (batch.length === 0) return;

    let commitError: Error | undefined;
    try {
      runTransaction(() => batch.forEach(({ message }) => handleMessage(message)));
    } catch (error) {
      logger.error({ err: error, messageCount: batch.length }, 'hub messages were not committed');
      commitError = new Error('commit failed', { cause: error });
    }
    batch.forEach(({ onSettled }) => onSettled(commitError));
  }

  return {
    commitEntries,
    /** Calls `onSettled` without an error only after the message is on disk. */
    enqueueMessage(message: HubMessage, onSettled: QueueEntry['onSettled']): void {
      if (entries.push({ message, onSettled }) === 1) setImmediate(commitEntries);
    },
  };
}
