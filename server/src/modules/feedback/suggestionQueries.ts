import { and, eq, gt, isNotNull, isNull, or, sql } from 'drizzle-orm';

import type { Context } from '../../context.js';
import type { CoreServices } from '../../createCoreServices.js';
import {
  feedback,
  type FeedbackRow,
  type SuggestionRow,
  suggestions,
} from '../../db/schema/feedback.js';
import { MINUTE_MS } from '../../durations.js';
import type { Locale } from '../../translations/locale.js';
import { describeChange, describeClimate } from './assistantText.js';
import type { Suggestion } from './schemas.js';
import { translateFeedback } from './translations.js';

/** A room needs about this long to show the effect of a change. */
const RECENT_APPLICATION_MS = 30 * MINUTE_MS;
const OPPOSITE_KINDS = { hot: 'cold', cold: 'hot', stuffy: undefined } as const;

export function createSuggestionQueries(
  { db, clock }: Context,
  { sites, spaces, units }: CoreServices
) {
  const { placeholder } = sql;
  const isSpaceAndKind = and(
    eq(feedback.spaceId, placeholder('spaceId')),
    eq(feedback.kind, placeholder('kind'))
  );

  const selectCurrent = db
    .select()
    .from(suggestions)
    .where(
      and(eq(suggestions.feedbackId, placeholder('feedbackId')), eq(suggestions.isOutdated, false))
    )
    .prepare();
  const selectRecentlyApplied = db
    .select({ feedbackId: feedback.id })
    .from(feedback)
    .innerJoin(suggestions, eq(suggestions.feedbackId, feedback.id))
    .where(
      and(
        isSpaceAndKind,
        or(gt(suggestions.appliedAt, placeholder('since')), isNotNull(suggestions.commandId))
      )
    )
    .prepare();
  const selectOpenOfKind = db
    .select({ id: feedback.id })
    .from(feedback)
    .where(and(isSpaceAndKind, isNull(feedback.closedAt)))
    .prepare();

  function listWarnings(
    { id, spaceId, kind }: FeedbackRow,
    locale: Locale
  ): Suggestion['warnings'] {
    const warnings: Suggestion['warnings'] = [];
    const recent = selectRecentlyApplied.all({
      spaceId,
      kind,
      since: clock.now() - RECENT_APPLICATION_MS,
    });
    if (recent.some(({ feedbackId }) => feedbackId !== id)) {
      warnings.push({
        code: 'recently_applied',
        text: translateFeedback(locale, 'warning.recently_applied'),
      });
    }
    const oppositeKind = OPPOSITE_KINDS[kind];
    if (oppositeKind && selectOpenOfKind.get({ spaceId, kind: oppositeKind })) {
      const values = { kind: translateFeedback(locale, `kind.${oppositeKind}`) };
      warnings.push({
        code: 'opposite_feedback',
        text: translateFeedback(locale, 'warning.opposite_feedback', values),
      });
    }
    return warnings;
  }

  /** Only an open suggestion cites readings, because they are today's. */
  function createReason(
    { siteId, spaceId, kind }: FeedbackRow,
    row: SuggestionRow,
    locale: Locale
  ): string {
    const unitName = units.getSiteUnitRecord(siteId, row.unitId).unit.name;
    const change = describeChange(locale, 'proposal', {
      unitName,
      before: row.current,
      after: row.proposed,
    });
    if (row.status !== 'new') return change;

    const outdoorTempC = sites.getOutdoorWeather(siteId)?.tempC ?? null;
    return [
      change,
      ...describeClimate(locale, kind, spaces.getCurrentValues(siteId, spaceId), outdoorTempC),
    ].join(' ');
  }

  const findCurrentRow = (feedbackId: string): SuggestionRow | undefined =>
    selectCurrent.get({ feedbackId });

  return {
    findCurrentRow,

    findSuggestion(thread: FeedbackRow, locale: Locale): Suggestion | null {
      const row = findCurrentRow(thread.id);
      if (!row) return null;
      const { isOutdated, commandId, appliedAt, ...fields } = row;
      return {
        ...fields,
        reason: createReason(thread, row, locale),
        isApplying: commandId !== null,
        warnings: row.status === 'new' ? listWarnings(thread, locale) : [],
      };
    },
  };
}

export type SuggestionQueries = ReturnType<typeof createSuggestionQueries>;
