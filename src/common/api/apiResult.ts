import type { Problem } from './types';

export interface ApiError {
  /** The server's problem code, or `offline` when no response arrived. */
  code: Problem['code'] | 'offline';
  status?: number;
  retryAfterSeconds?: number;
}

export type ApiResult<Data> = { ok: true; data: Data } | { ok: false; error: ApiError };

export const OFFLINE_RESULT = { ok: false, error: { code: 'offline' } } as const;

/** A 403 for the wrong role is not included: that session is still valid. */
export function isSessionError(error: ApiError): boolean {
  return error.status === 401 || error.code === 'account_unavailable';
}
