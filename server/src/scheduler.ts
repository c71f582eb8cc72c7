import type { Logger } from 'pino';

import type { CancelTimer, Clock } from './clock.js';

type Task = () => void | Promise<void>;

/** Runs background tasks. A failing task is logged instead of ending the process. */
export function createScheduler(clock: Clock, logger: Logger) {
  const activeTimers = new Set<CancelTimer>();
  let isStopped = false;

  function runNow(taskName: string, task: Task): void {
    const logError = (error: unknown) => logger.error({ err: error, taskName }, 'task failed');
    try {
      task()?.catch(logError);
    } catch (error) {
      logError(error);
    }
  }

  function runAfter(delayMs: number, taskName: string, task: Task): void {
    if (isStopped) return;
    const cancelTimer = clock.setTimeout(() => {
      activeTimers.delete(cancelTimer);
      runNow(taskName, task);
    }, delayMs);
    activeTimers.add(cancelTimer);
  }

  function runEvery(intervalMs: number, taskName: string, task: Task): void {
    runAfter(intervalMs, taskName, () => {
      runEvery(intervalMs, taskName, task);
      return task();
    });
  }

  return {
    runNow,
    runAfter,
    runEvery,
    /** Tasks that yield to the event loop check this before they use the database again. */
    isStopped: () => isStopped,
    stop(): void {
      isStopped = true;
      activeTimers.forEach(cancelTimer => cancelTimer());
      activeTimers.clear();
    },
  };
}

export type Scheduler = ReturnType<typeof createScheduler>;
