import type { Database } from './connection.js';

export function createTransactions({ $client: sqlite }: Database) {
  const afterCommitCallbacks: (() => void)[] = [];
  let isTransactionOpen = false;
  let isRunningCallbacks = false;

  /** A callback may commit again; its callbacks queue behind the earlier ones to keep their order. */
  function runCallbacks(): void {
    if (isRunningCallbacks) return;
    isRunningCallbacks = true;
    try {
      for (const callback of afterCommitCallbacks) callback();
    } finally {
      afterCommitCallbacks.length = 0;
      isRunningCallbacks = false;
    }
  }

  return {
    /** Runs synchronous `work` atomically. A nested call joins the outer transaction. */
    runTransaction: <Result>(work: () => Result): Result => {
      if (isTransactionOpen) return work();

      const committedCallbackCount = afterCommitCallbacks.length;
      let result: Result;
      isTransactionOpen = true;
      try {
        result = sqlite.transaction(work).immediate();
      } catch (error) {
        afterCommitCallbacks.length = committedCallbackCount;
        throw error;
      } finally {
        isTransactionOpen = false;
      }
      runCallbacks();
      return result;
    },

    /** Runs `callback` once the open transaction commits, or at once when none is open. */
    runAfterCommit: (callback: () => void): void => {
      afterCommitCallbacks.push(callback);
      if (!isTransactionOpen) runCallbacks();
    },
  };
}

export type Transactions = ReturnType<typeof createTransactions>;
