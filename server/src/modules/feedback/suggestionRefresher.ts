import type { Context } from '../../context.js';
import type { FeedbackRow } from '../../db/schema/feedback.js';
import { isHotWeather } from './proposeChange.js';
import type { SuggestionUpdater } from './suggestionUpdater.js';
import type { ThreadActivity } from './threadActivity.js';
import type { ThreadQueries } from './threadQueries.js';

interface Dependencies {
  threads: ThreadQueries;
  threadActivity: ThreadActivity;
  suggestionUpdater: SuggestionUpdater;
}

/** Refreshes open threads whenever an input of their suggestions changes. */
export function createSuggestionRefresher(
  { events, scheduler, runTransaction, runAfterCommit }: Context,
  { threads, threadActivity, suggestionUpdater }: Dependencies
) {
  const changedSpaceIds = new Set<string>();

  /** Returns true when the suggestion was replaced or withdrawn. */
  function refreshThread(thread: FeedbackRow): boolean {
    return runTransaction(() => {
      const isReplaced = suggestionUpdater.refreshSuggestion(thread);
      if (isReplaced) threadActivity.publishThread(thread.id);
      return isReplaced;
    });
  }

  function refreshThreads(openThreads: FeedbackRow[]): void {
    if (openThreads.length > 0) runTransaction(() => openThreads.forEach(refreshThread));
  }

  function refreshChangedSpaces(): void {
    const spaceIds = [...changedSpaceIds];
    changedSpaceIds.clear();
    refreshThreads(spaceIds.flatMap(threads.listOpenThreads));
  }

  /** The refresh queues behind the commit's other events, so a bulk change syncs the disk once. */
  function queueRefresh(spaceId: string): void {
    const isQueued = changedSpaceIds.size > 0;
    changedSpaceIds.add(spaceId);
    if (isQueued) return;
    runAfterCommit(() => scheduler.runNow('refresh suggestions', refreshChangedSpaces));
  }

  return {
    refreshThread,

    start(): void {
      events.subscribe('unitChanged', ({ unit }) => {
        if (unit.state !== 'pending') queueRefresh(unit.spaceId);
      });
      // The console may have deleted or moved a unit.
      events.subscribe('siteChanged', ({ siteId, affectsManagersOnly }) => {
        if (!affectsManagersOnly) refreshThreads(threads.listOpenSiteThreads(siteId));
      });
      events.subscribe('weatherRecorded', ({ siteId, tempC, previousTempC }) => {
        if (isHotWeather(tempC) === isHotWeather(previousTempC)) return;
        refreshThreads(threads.listOpenSiteThreads(siteId));
      });
    },
  };
}

export type SuggestionRefresher = ReturnType<typeof createSuggestionRefresher>;
