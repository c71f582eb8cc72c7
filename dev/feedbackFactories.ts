import type { Feedback, Message, Notification, Suggestion } from '~common/api/types';
import type { LocalAttachment } from '~common/services/attachmentFileService';

export const createSuggestion = (overrides: Partial<Suggestion> = {}): Suggestion => ({
  id: 'suggestion-1',
  feedbackId: 'feedback-1',
  unitId: 'unit-1',
  current: { power: true, mode: 'cool', setpointC: 24, fan: 'auto' },
  proposed: { power: true, mode: 'cool', setpointC: 23, fan: 'auto' },
  reason: 'Lower Board room AC 1 by 1 °C.',
  status: 'new',
  isApplying: false,
  warnings: [],
  ...overrides,
});

export const createFeedback = (overrides: Partial<Feedback> = {}): Feedback => ({
  id: 'feedback-1',
  spaceId: 'space-1',
  authorId: 'occupant-1',
  authorName: 'Test occupant',
  kind: 'hot',
  comment: 'The sun is on the window seats.',
  attachmentUrl: null,
  attachment: null,
  state: 'open',
  createdAt: '2026-07-01T05:00:00.000Z',
  updatedAt: '2026-07-01T05:00:00.000Z',
  resolvedAt: null,
  isUnread: false,
  suggestion: null,
  ...overrides,
});

export const createMessage = (overrides: Partial<Message> = {}): Message => ({
  id: 'message-1',
  feedbackId: 'feedback-1',
  authorId: 'manager-2',
  authorName: 'Second manager',
  authorRole: 'manager',
  body: 'We are looking into it.',
  at: '2026-07-01T05:05:00.000Z',
  ...overrides,
});

export const createNotification = (overrides: Partial<Notification> = {}): Notification => ({
  id: 'notification-1',
  kind: 'feedback',
  title: 'Too hot in Board room',
  body: 'The sun is on the window seats.',
  target: { screen: 'thread', feedbackId: 'feedback-1' },
  ...overrides,
});

export const createLocalAttachment = (
  overrides: Partial<LocalAttachment> = {}
): LocalAttachment => ({
  kind: 'photo',
  uri: 'file:///cache/attachments/photo.jpg',
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 420_000,
  ...overrides,
});
