import { setTimeout as delay } from 'node:timers/promises';

import type { Logger } from 'pino';

import { SECOND_MS } from '../durations.js';

export const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
const MIN_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/** Ends the bridge: a retry cannot succeed, and Home Assistant may ban the address for it. */
export class CredentialError extends Error {}

export interface Session {
  closed: Promise<void>;
  close(): void;
}

/** Node reports a host whose addresses all refuse as an AggregateError with no message. */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return (error as Error).message;
}

export function getRetryDelayMs(retryCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
}

interface LoopOptions<OpenSession> {
  logger: Logger;
  signal: AbortSignal;
  openSession: () => Promise<OpenSession>;
  /** Receives each new session, and undefined when it has closed. */
  onSessionChanged: (session: OpenSession | undefined) => void;
}

/** Keeps one session open until `signal` aborts. Rejects only with a CredentialError. */
export async function runConnectionLoop<OpenSession extends Session>({
  logger,
  signal,
  openSession,
  onSessionChanged,
}: LoopOptions<OpenSession>): Promise<void> {
  let retryCount = 0;

  async function runSession(): Promise<void> {
    const session = await openSession();
    const closeSession = () => session.close();
    if (signal.aborted) {
      closeSession();
      return;
    }

    const openedAt = performance.now();
    signal.addEventListener('abort', closeSession);
    logger.info('connected');
    onSessionChanged(session);
    await session.closed;
    signal.removeEventListener('abort', closeSession);
    logger.info('disconnected');
    onSessionChanged(undefined);
    // A peer that accepts and then drops every connection must not reset the backoff.
    if (performance.now() - openedAt >= MAX_RETRY_DELAY_MS) retryCount = 0;
  }

  while (!signal.aborted) {
    try {
      await runSession();
    } catch (error) {
      if (error instanceof CredentialError) throw error;
      logger.warn({ cause: describeError(error) }, 'connection failed; retrying');
    }
    await delay(getRetryDelayMs(retryCount++), undefined, { signal }).catch(() => undefined);
  }
}
