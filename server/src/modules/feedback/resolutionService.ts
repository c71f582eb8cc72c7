import { and, eq, isNotNull, ne } from 'drizzle-orm';

import type { Context } from '../../context.js';
import type { CoreServices } from '../../createCoreServices.js';
import { commands, type CommandRow } from '../../db/schema/commands.js';
import {
  feedback,
  type FeedbackRow,
  type SuggestionRow,
  suggestions,
} from '../../db/schema/feedback.js';
import { MINUTE_MS } from '../../durations.js';
import { ProblemError, requireRecord } from '../../problem.js';
import type { ActiveUser } from '../auth/activeUser.js';
import { listChangedSettings, type UnitSettings } from '../commands/unitSettings.js';
import { renderAssistantMessage } from './assistantText.js';
import type { MessageService } from './messageService.js';
import type { Feedback } from './schemas.js';
import type { SuggestionRefresher } from './suggestionRefresher.js';
import type { ThreadActivity } from './threadActivity.js';
import type { ThreadQueries } from './threadQueries.js';
import { translateFeedback } from './translations.js';
import type { AssistantMessage } from './types.js';
import { isReadableBy } from './unreadQueries.js';

interface Dependencies extends Pick<CoreServices, 'commands' | 'units'> {
  threads: ThreadQueries;
  threadActivity: ThreadActivity;
  messages: MessageService;
  suggestionRefresher: SuggestionRefresher;
}

/** The unit's confirmed value for each proposed change; a hub may apply less than was asked. */
function getAppliedSettings(
  { current, proposed }: SuggestionRow,
  unit: UnitSettings
): UnitSettings {
  const changes = listChangedSettings(current, proposed).map(name => [name, unit[name]] as const);
  return { ...current, ...Object.fromEntries(changes) };
}

function createOutdatedError(suggestionId: string): ProblemError {
  const message = `suggestion ${suggestionId} was recomputed because its conditions changed`;
  return new ProblemError('suggestion_outdated', message);
}

function requireOpenThread({ id, state, closedAt }: FeedbackRow): void {
  if (closedAt !== null)
    throw new ProblemError('feedback_closed', `feedback ${id} is already ${state}`);
}

/** The ways a thread ends: an applied suggestion, a dismissal, or a manager's own resolution. */
export function createResolutionService(context: Context, dependencies: Dependencies) {
  const { db, clock, events, scheduler, runTransaction } = context;
  const { units, threads, threadActivity, messages, suggestionRefresher } = dependencies;

  const selectFinishedApplications = db
    .select({ suggestion: suggestions, command: commands })
    .from(suggestions)
    .crossJoin(commands)
    .where(
      and(
        isNotNull(suggestions.commandId),
        eq(commands.id, suggestions.commandId),
        ne(commands.result, 'pending')
      )
    )
    .prepare();

  function closeThread(
    thread: FeedbackRow,
    message: AssistantMessage,
    actorId: string | null
  ): void {
    const state = message.code === 'dismissed' ? 'dismissed' : 'resolved';
    const isApplied = message.code === 'applied';
    db.update(feedback)
      .set({ state, closedAt: clock.now() })
      .where(eq(feedback.id, thread.id))
      .run();
    db.update(suggestions)
      .set({
        status: isApplied ? 'applied' : 'dismissed',
        appliedAt: isApplied ? clock.now() : null,
        commandId: null,
      })
      .where(and(eq(suggestions.feedbackId, thread.id), eq(suggestions.isOutdated, false)))
      .run();

    messages.addAssistantMessage(thread, message);
    threadActivity.recordActivity(thread, {
      kind: 'resolution',
      actorId,
      createText: (locale, space) => ({
        title: translateFeedback(locale, `notification.${state}Title`, space),
        body: renderAssistantMessage(locale, message),
      }),
    });
    threadActivity.publishSpaceThreads(thread);
  }

  function finishApplication(suggestion: SuggestionRow, command: CommandRow): void {
    const thread = threads.getThread(suggestion.feedbackId);
    const { unit } = units.getSiteUnitRecord(thread.siteId, suggestion.unitId);
    const unitName = unit.name;
    const before = suggestion.current;
    const after = getAppliedSettings(suggestion, unit);
    if (command.result === 'ok' && listChangedSettings(before, after).length > 0) {
      closeThread(thread, { code: 'applied', unitName, before, after }, command.userId);
      return;
    }
    db.update(suggestions).set({ commandId: null }).where(eq(suggestions.id, suggestion.id)).run();
    messages.addAssistantMessage(thread, { code: 'apply_failed', unitName });
    threadActivity.publishSpaceThreads(thread);
  }

  function finishApplications(): void {
    for (const { suggestion, command } of selectFinishedApplications.all()) {
      runTransaction(() => finishApplication(suggestion, command));
    }
  }

  function getUnhandledSuggestion(manager: ActiveUser, id: string) {
    const row = db
      .select({ suggestion: suggestions, thread: feedback })
      .from(suggestions)
      .innerJoin(feedback, eq(feedback.id, suggestions.feedbackId))
      .where(and(eq(suggestions.id, id), isReadableBy(manager)))
      .get();
    const { suggestion, thread } = requireRecord(row, 'suggestion', id);
    if (suggestion.status !== 'new' || suggestion.commandId !== null) {
      throw new ProblemError(
        'suggestion_handled',
        `suggestion ${id} was already applied or dismissed`
      );
    }
    requireOpenThread(thread);
    if (suggestion.isOutdated) throw createOutdatedError(id);
    return { suggestion, thread };
  }

  return {
    start(): void {
      events.subscribe('commandFinished', finishApplications);
      // Covers a crash or a failed write between a command's outcome and its thread's.
      scheduler.runEvery(MINUTE_MS, 'finish applied suggestions', finishApplications);
      finishApplications();
    },

    applySuggestion(manager: ActiveUser, id: string): Feedback {
      const { suggestion, thread } = getUnhandledSuggestion(manager, id);
      if (suggestionRefresher.refreshThread(thread)) throw createOutdatedError(id);

      runTransaction(() => {
        const request = {
          action: 'set' as const,
          unitIds: [suggestion.unitId],
          ...suggestion.proposed,
        };
        const [result] = dependencies.commands.sendCommands(thread.siteId, request, {
          source: 'suggestion',
          userId: manager.id,
        });
        if (result?.result !== 'pending')
          throw new ProblemError('unit_unavailable', `unit ${suggestion.unitId} cannot be reached`);

        db.update(suggestions)
          .set({ commandId: result.commandId })
          .where(eq(suggestions.id, id))
          .run();
        threadActivity.publishSpaceThreads(thread);
      });
      return threads.getFeedback(manager, thread.id);
    },

    dismissSuggestion(manager: ActiveUser, id: string): Feedback {
      const { thread } = getUnhandledSuggestion(manager, id);
      runTransaction(() => closeThread(thread, { code: 'dismissed' }, manager.id));
      return threads.getFeedback(manager, thread.id);
    },

    resolveFeedback(manager: ActiveUser, feedbackId: string): Feedback {
      const thread = threads.getReadableThread(manager, feedbackId);
      requireOpenThread(thread);
      runTransaction(() => closeThread(thread, { code: 'resolved' }, manager.id));
      return threads.getFeedback(manager, thread.id);
    },
  };
}
