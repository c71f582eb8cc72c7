import type { FeedbackState } from './feedbackSlice';

interface StateWithFeedback {
  feedback: FeedbackState;
}

export const selectFeedbackSummary = (state: StateWithFeedback) => state.feedback.summary;

export const selectFeedbackBadgeCount = (state: StateWithFeedback) =>
  state.feedback.summary.unreadCount;
