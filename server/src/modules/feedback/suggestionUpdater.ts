import { isDeepStrictEqual } from 'node:util';

import { eq } from 'drizzle-orm';

import type { Context } from '../../context.js';
import type { CoreServices } from '../../createCoreServices.js';
import {
  feedback,
  type FeedbackRow,
  type SuggestionRow,
  suggestions,
} from '../../db/schema/feedback.js';
import { generateId } from '../../secrets.js';
import type { MessageService } from './messageService.js';
import { type Proposal, proposeChange } from './proposeChange.js';
import type { SuggestionQueries } from './suggestionQueries.js';

interface Dependencies extends Pick<CoreServices, 'sites' | 'spaces' | 'units'> {
  suggestionQueries: SuggestionQueries;
  messages: MessageService;
}

function isSameProposal({ unitId, current, proposed }: SuggestionRow, proposal: Proposal): boolean {
  return isDeepStrictEqual({ unitId, current, proposed }, proposal);
}

/** Recomputes an open thread's suggestion from its kind, its units and the weather. */
export function createSuggestionUpdater({ db }: Context, dependencies: Dependencies) {
  const { sites, spaces, units, suggestionQueries, messages } = dependencies;

  function computeOutcome({ siteId, spaceId, kind }: FeedbackRow) {
    return proposeChange(
      kind,
      units.listSpaceUnits(spaceId),
      sites.getOutdoorWeather(siteId)?.tempC ?? null
    );
  }

  function isSuggestionOutdated(
    thread: FeedbackRow,
    existing: SuggestionRow | undefined,
    outcome: ReturnType<typeof proposeChange>
  ): boolean {
    if ('proposed' in outcome) return !existing || !isSameProposal(existing, outcome);
    // Deleting a unit deletes its suggestion, and leaves the thread's state behind.
    if (!existing) return thread.state === 'suggested';

    const isUnitInSpace = units.findUnitRecord(existing.unitId)?.unit.spaceId === thread.spaceId;
    // A hub that drops for a moment must not post a message to every open thread.
    const isOnlyUnreachable = isUnitInSpace && outcome.withheldCause === 'no_available_unit';
    return !isOnlyUnreachable;
  }

  function replaceSuggestion(thread: FeedbackRow, outcome = computeOutcome(thread)): void {
    const { id: feedbackId, siteId, spaceId } = thread;
    db.update(suggestions)
      .set({ isOutdated: true, commandId: null })
      .where(eq(suggestions.feedbackId, feedbackId))
      .run();

    if ('proposed' in outcome) {
      db.insert(suggestions)
        .values({ ...outcome, id: generateId(), feedbackId, status: 'new' })
        .run();
    } else {
      const co2Ppm = spaces.getCurrentValues(siteId, spaceId)?.co2Ppm ?? null;
      messages.addAssistantMessage(thread, {
        code: 'withheld',
        cause: outcome.withheldCause,
        co2Ppm,
      });
    }
    db.update(feedback)
      .set({ state: 'proposed' in outcome ? 'suggested' : 'open' })
      .where(eq(feedback.id, feedbackId))
      .run();
  }

  return {
    replaceSuggestion,

    /** Returns true when the suggestion was outdated and has been replaced or withdrawn. */
    refreshSuggestion(thread: FeedbackRow): boolean {
      const existing = suggestionQueries.findCurrentRow(thread.id);
      if (existing?.commandId) return false;

      const outcome = computeOutcome(thread);
      const isOutdated = isSuggestionOutdated(thread, existing, outcome);
      if (isOutdated) replaceSuggestion(thread, outcome);
      return isOutdated;
    },
  };
}

export type SuggestionUpdater = ReturnType<typeof createSuggestionUpdater>;
