import { createSelector } from '@reduxjs/toolkit';

import { selectUnitById, type StateWithSite } from '~features/Site/siteSelectors';

import type { CommandsState } from './commandsSlice';
import { getOutcomeCategory, isOutcomeRetryable, type OutcomeCategory } from './outcomes';
import { getLatestOutcome } from './requestsSlice';
import { selectListedUnits } from './unitListSelectors';
import { getUnitStatus } from './unitStatus';

interface State extends StateWithSite {
  commands: CommandsState;
}

// Pending and confirmed units share a rank, so a row does not move when its unit confirms.
const RESULT_RANKS: Record<OutcomeCategory, number> = {
  failed: 0,
  unknown: 1,
  skipped: 2,
  pending: 3,
  ok: 3,
};

export const selectRequest = (state: State, requestId: string) =>
  state.commands.requests.byId[requestId];

export const selectDraftSetpoint = (state: State, unitId: string) =>
  state.commands.requests.draftSetpointsByUnitId[unitId];

export const selectChangeLog = (state: State, unitId: string) => state.commands.changeLogs[unitId];

/** Undefined for a unit that an administrator has deleted. */
export const selectUnitStatus = createSelector(
  [
    selectUnitById,
    (state: State, unitId: string) => state.commands.requests.latestByUnitId[unitId]?.change,
    (state: State, unitId: string) => getLatestOutcome(state.commands.requests, unitId),
  ],
  (unit, change, outcome) => unit && getUnitStatus(unit, change, outcome)
);

export const selectIsResultSheetOpen = (state: State) => state.commands.requests.isResultSheetOpen;

export function selectBulkRequest(state: State) {
  const { bulkRequestId } = state.commands.requests;
  return bulkRequestId === null ? undefined : selectRequest(state, bulkRequestId);
}

/** The bulk request's units that still exist: problems first, then in the unit list's order. */
export const selectBulkResults = createSelector(
  [selectBulkRequest, selectListedUnits],
  (request, units) =>
    units
      .flatMap(unit => {
        const outcome = request?.outcomes[unit.id];
        return outcome ? { unit, outcome, rank: RESULT_RANKS[getOutcomeCategory(outcome)] } : [];
      })
      .sort((first, second) => first.rank - second.rank)
);

export const selectRetryableUnitIds = createSelector([selectBulkResults], results =>
  results.filter(({ outcome }) => isOutcomeRetryable(outcome)).map(({ unit }) => unit.id)
);
