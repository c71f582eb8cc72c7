import { AccessibilityInfo } from 'react-native';
import { call, select } from 'typed-redux-saga';

import { getServices } from '~common/sagas/getServices';
import { i18n } from '~common/translations/i18n';
import { selectUnitById } from '~features/Site/siteSelectors';

import { selectRequest } from './commandSelectors';
import { formatOutcomeCounts, formatProblem } from './outcomeText';
import { countOutcomes } from './outcomes';
import type { outcomesChanged, UserRequest } from './requestsSlice';
import { formatUnitSummary } from './settingsText';

export function* reportResult(effect: 'success' | 'error', message: string) {
  const { haptics } = yield* getServices();
  haptics.play(effect);
  AccessibilityInfo.announceForAccessibility(message);
}

function* describeRequest({ change, outcomes }: UserRequest) {
  const { t } = i18n;
  const [firstEntry, ...otherEntries] = Object.entries(outcomes);
  const unit = firstEntry && (yield* select(selectUnitById, firstEntry[0]));
  if (!unit || otherEntries.length > 0) {
    return formatOutcomeCounts(t, change, countOutcomes(outcomes));
  }
  const [, outcome] = firstEntry;
  const detail = outcome.status === 'ok' ? formatUnitSummary(t, unit) : formatProblem(t, outcome);
  return `${unit.name}: ${detail}`;
}

/** Tells the user when their own request has ended, whichever screen is open by then. */
export function* announceEndedRequest({ payload }: ReturnType<typeof outcomesChanged>) {
  const request = yield* select(selectRequest, payload.requestId);
  if (!request || Object.keys(payload.outcomes).length === 0) return;
  const { ok, pending, failed, unknown } = countOutcomes(request.outcomes);
  if (pending > 0) return;

  const effect = ok > 0 && failed + unknown === 0 ? 'success' : 'error';
  yield* reportResult(effect, yield* call(describeRequest, request));
}
