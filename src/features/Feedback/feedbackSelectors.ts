import { createSelector } from '@reduxjs/toolkit';

import type { Feedback } from '~common/api/types';
import type { ThreadFilter } from '~common/navigation/routes';

import { createConversation } from './conversationsSlice';
import type { FeedbackState } from './feedbackSlice';

interface StateWithFeedback {
  feedback: FeedbackState;
}

const EMPTY_CONVERSATION = createConversation();

export const isThreadOpen = ({ state }: Feedback) => state === 'open' || state === 'suggested';

function matchesFilter(thread: Feedback, filter: ThreadFilter): boolean {
  if (filter === 'all') return true;
  return filter === 'open' ? isThreadOpen(thread) : thread.state === filter;
}

export const selectFeedbackSummary = (state: StateWithFeedback) => state.feedback.threads.summary;

export const selectFeedbackBadgeCount = (state: StateWithFeedback) =>
  selectFeedbackSummary(state).unreadCount;

const selectThreadsById = (state: StateWithFeedback) => state.feedback.threads.entities;

export const selectThreadById = (state: StateWithFeedback, feedbackId: string) =>
  selectThreadsById(state)[feedbackId];

export const selectActiveFilter = (state: StateWithFeedback) => state.feedback.threads.activeFilter;

export const selectThreadList = (state: StateWithFeedback, filter: ThreadFilter) =>
  state.feedback.threads.lists[filter];

/** The loaded threads that match `filter` now, last activity first. */
export const selectListedThreadIds = createSelector(
  [
    selectThreadsById,
    (state: StateWithFeedback, filter: ThreadFilter) => selectThreadList(state, filter).ids,
    (_state: StateWithFeedback, filter: ThreadFilter) => filter,
  ],
  (threadsById, ids, filter) =>
    (ids ?? [])
      .flatMap(id => threadsById[id] ?? [])
      .filter(thread => matchesFilter(thread, filter))
      .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
      .map(thread => thread.id)
);

export const selectViewedThreadId = (state: StateWithFeedback) =>
  state.feedback.conversations.viewedId;

export const selectConversation = (state: StateWithFeedback, feedbackId: string) =>
  state.feedback.conversations.byId[feedbackId] ?? EMPTY_CONVERSATION;

export const selectComposer = (state: StateWithFeedback) => state.feedback.composer;
