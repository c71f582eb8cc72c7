import type { CommandLog, CommandResult, UnavailableReason } from '~common/api/types';

/**
 * The server's results, and four more:
 * - `sending`: no `unit` event has carried the command yet.
 * - `skipped`: the unit was unavailable.
 * - `unsent`: the app was offline, or the server refused the request.
 * - `unknown`: the connection failed, and the unit may or may not have changed.
 */
type OutcomeStatus = CommandResult | 'sending' | 'skipped' | 'unsent' | 'unknown';

/** What became of a command for one unit. */
export interface Outcome {
  status: OutcomeStatus;
  commandId?: string;
  errorCode?: string | null;
}

export type OutcomesByUnitId = Record<string, Outcome>;

export type OutcomeCategory = 'ok' | 'pending' | 'skipped' | 'failed' | 'unknown';

export type OutcomeCounts = Record<OutcomeCategory, number>;

const CATEGORIES: Record<OutcomeStatus, OutcomeCategory> = {
  sending: 'pending',
  pending: 'pending',
  ok: 'ok',
  skipped: 'skipped',
  timeout: 'failed',
  rejected: 'failed',
  unsent: 'failed',
  unknown: 'unknown',
};

const UNAVAILABLE_REASONS = [
  'hub_offline',
  'controller_offline',
  'controller_fault',
] as const satisfies UnavailableReason[];

export const findUnavailableReason = ({ errorCode }: Pick<Outcome, 'errorCode'>) =>
  UNAVAILABLE_REASONS.find(reason => reason === errorCode);

export const getOutcomeCategory = (outcome: Outcome) => CATEGORIES[outcome.status];

export const isOutcomePending = (outcome?: Outcome) =>
  outcome !== undefined && getOutcomeCategory(outcome) === 'pending';

/** True when the command failed, or may have. */
export const isOutcomeUnconfirmed = (outcome: Outcome) =>
  ['failed', 'unknown'].includes(getOutcomeCategory(outcome));

/** A setting that the unit does not support would only be rejected again. */
export const isOutcomeRetryable = (outcome: Outcome) =>
  isOutcomeUnconfirmed(outcome) && !outcome.errorCode?.startsWith('unsupported_');

export function getCommandOutcome(command: Pick<CommandLog, 'id' | 'result' | 'errorCode'>) {
  const { id: commandId, result, errorCode } = command;
  // The log records a skipped unit as rejected, with the reason as its error code.
  const status = findUnavailableReason(command) ? 'skipped' : result;
  return { status, commandId, errorCode } satisfies Outcome;
}

export function createOutcomes(unitIds: Iterable<string>, outcome: Outcome): OutcomesByUnitId {
  return Object.fromEntries([...unitIds].map(unitId => [unitId, outcome]));
}

export function countOutcomes(outcomes: OutcomesByUnitId): OutcomeCounts {
  const counts = { ok: 0, pending: 0, skipped: 0, failed: 0, unknown: 0 };
  for (const outcome of Object.values(outcomes)) counts[getOutcomeCategory(outcome)] += 1;
  return counts;
}
