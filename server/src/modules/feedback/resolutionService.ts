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
import { renderAssistantMessage } from './assistantText.js';
import type { MessageService } from './messageService.js';
import type { Feedback } from './schemas.js';
import type { SuggestionUpdater } from './suggestionUpdater.js';
import type { ThreadActivity } from './threadActivity.js';
import type { ThreadQueries } from './threadQueries.js';
import { translateFeedback } from './translations.js';
import type { AssistantMessage } from './types.js';

interface Dependencies extends Pick<CoreServices, 'commands' | 'units'> {
  threads: ThreadQueries;
  threadActivity: ThreadActivity;
  messages: MessageService;
  suggestionUpdater: SuggestionUpdater;
}

/** The ways a thread ends: an applied suggestion, a dismissal, or a manager's own resolution. */
export function createResolutionService(context: Context, dependencies: Dependencies) {
  const { db, clock, events, scheduler, runTransaction, runAfterCommit } = context;
  const { units, threads, threadActivity, messages, suggestionUpdater } = dependencies;
  const changedSpaceIds = new Set<string>();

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
    threadActivity.publishWithNeighbors(thread);
  }

  function finishApplication(suggestion: SuggestionRow, command: CommandRow): void {
    const thread = threads.getThread(suggestion.feedbackId);
    const unitName = units.getSiteUnitRecord(thread.siteId, suggestion.unitId).unit.name;
    if (command.result === 'ok') {
      closeThread(
        thread,
        { code: 'applied', unitName, before: suggestion.current, after: suggestion.proposed },
        command.userId
      );
      return;
    }
    db.update(suggestions).set({ commandId: null }).where(eq(suggestions.id, suggestion.id)).run();
    messages.addAssistantMessage(thread, { code: 'apply_failed', unitName });
    threadActivity.publishWithNeighbors(thread);
  }

  function finishApplications(): void {
    for (const { suggestion, command } of selectFinishedApplications.all()) {
      runTransaction(() => finishApplication(suggestion, command));
    }
  }

  function refreshSuggestion(thread: FeedbackRow): boolean {
    return runTransaction(() => {
      const isReplaced = suggestionUpdater.refreshSuggestion(thread);
      if (isReplaced) threadActivity.publishThread(thread.id);
      return isReplaced;
    });
  }

  function refreshChangedSpaces(): void {
    const spaceIds = [...changedSpaceIds];
    changedSpaceIds.clear();
    const openThreads = spaceIds.flatMap(threads.listOpenThreads);
    if (openThreads.length > 0) runTransaction(() => openThreads.forEach(refreshSuggestion));
  }

  /** The refresh queues behind the commit's other events, so a bulk change syncs the disk once. */
  function queueRefresh(spaceId: string): void {
    const isQueued = changedSpaceIds.size > 0;
    changedSpaceIds.add(spaceId);
    if (!isQueued)
      runAfterCommit(() => scheduler.runNow('refresh suggestions', refreshChangedSpaces));
  }

  function getUnhandledSuggestion(manager: ActiveUser, id: string) {
    const suggestion = requireRecord(
      db.select().from(suggestions).where(eq(suggestions.id, id)).get(),
      'suggestion',
      id
    );
    const thread = threads.getReadableThread(manager, suggestion.feedbackId);
    if (suggestion.status !== 'new' || suggestion.commandId !== null) {
      throw new ProblemError(
        'suggestion_handled',
        `suggestion ${id} was already applied or dismissed`
      );
    }
    requireOpenThread(thread);
    return { suggestion, thread };
  }

  return {
    start(): void {
      events.subscribe('commandFinished', finishApplications);
      // Covers a crash or a failed write between a command's outcome and its thread's.
      scheduler.runEvery(MINUTE_MS, 'finish applied suggestions', finishApplications);
      finishApplications();

      events.subscribe('unitChanged', ({ unit }) => {
        if (unit.state !== 'pending') queueRefresh(unit.spaceId);
      });
    },

    applySuggestion(manager: ActiveUser, id: string): Feedback {
      const { suggestion, thread } = getUnhandledSuggestion(manager, id);
      if (suggestion.isOutdated || refreshSuggestion(thread)) {
        throw new ProblemError(
          'suggestion_outdated',
          `suggestion ${id} was recomputed because its conditions changed`
        );
      }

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
        threadActivity.publishWithNeighbors(thread);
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

function requireOpenThread({ id, state, closedAt }: FeedbackRow): void {
  if (closedAt !== null)
    throw new ProblemError('feedback_closed', `feedback ${id} is already ${state}`);
}
