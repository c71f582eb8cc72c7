import { TEST_LOGINS } from '../../../server/dev/logins';
import { failResponse, replaceResponse, withholdResponse } from '../interceptors';
import type { Scenarios } from '../scenario';
import {
  disconnectNetwork,
  enterText,
  openTab,
  pressButton,
  pressRow,
  setSimulator,
  waitForText,
  waitForThread,
  waitUntilLoaded,
} from '../steps';
import { MAIN_VARIANTS } from '../variants';

const MESSAGES_ENDPOINT = 'GET /feedback/.+/messages';

const openList = openTab('FeedbackList');
const openThread = (name: RegExp) => [openList, pressRow(name), waitForThread];
const openSuggestion = openThread(/Twelve of us/);
const noFeedback = replaceResponse('GET /feedback', {
  items: [],
  nextCursor: null,
  oldestOpenAt: null,
  openCount: 0,
  unreadCount: 0,
});

export const FEEDBACK_SCENARIOS: Scenarios = {
  feedback: { variants: MAIN_VARIANTS, steps: [openList] },
  'feedback-occupant': { email: TEST_LOGINS.demoOccupant, steps: [openList] },
  'feedback-loading': {
    interceptors: [withholdResponse('GET /feedback')],
    isLoading: true,
    steps: [openList],
  },
  'feedback-error': { interceptors: [failResponse('GET /feedback')], steps: [openList] },
  'feedback-empty': { interceptors: [noFeedback], steps: [openList] },
  'feedback-empty-occupant': { email: TEST_LOGINS.labOccupant, steps: [openList] },
  'feedback-offline': { steps: [openList, disconnectNetwork] },

  thread: { variants: MAIN_VARIANTS, steps: openSuggestion },
  'thread-no-suggestion': { steps: openThread(/No air seems/) },
  'thread-resolved': {
    email: TEST_LOGINS.demoOccupant,
    variants: ['dark', 'korean'],
    steps: openThread(/The vent blows/),
  },
  'thread-dismissal': { steps: [...openSuggestion, pressButton('feedback.suggestion.dismiss')] },
  'thread-loading': {
    interceptors: [withholdResponse(MESSAGES_ENDPOINT)],
    isLoading: true,
    steps: openSuggestion,
  },
  'thread-error': { interceptors: [failResponse(MESSAGES_ENDPOINT)], steps: openSuggestion },
  'thread-removed': {
    interceptors: [failResponse(MESSAGES_ENDPOINT, 404, 'not_found')],
    steps: [openList, pressRow(/Twelve of us/), waitForText('feedback.thread.notFound.title')],
  },
  'thread-offline': { steps: [...openSuggestion, disconnectNetwork] },
  'thread-apply-pending': {
    interceptors: [withholdResponse('POST /suggestions/.+/apply')],
    isLoading: true,
    steps: [...openSuggestion, waitUntilLoaded, pressButton('feedback.suggestion.apply')],
  },
  'thread-apply-failed': {
    mutatesServer: true,
    steps: [
      setSimulator('withhold-acks', { enabled: true }),
      ...openSuggestion,
      pressButton('feedback.suggestion.apply'),
      waitForText('feedback.suggestion.applying'),
      waitForText('feedback.thread.assistant'),
    ],
  },
  'thread-reply-failed': {
    interceptors: [failResponse('POST /feedback/.+/messages')],
    steps: [
      ...openSuggestion,
      enterText('I will lower the blinds on that side too.'),
      pressButton('feedback.thread.sendReply'),
      waitForText('common.errors.internal_error'),
    ],
  },
  'thread-applied': {
    mutatesServer: true,
    steps: [
      ...openSuggestion,
      pressButton('feedback.suggestion.apply'),
      waitForText('feedback.thread.assistant'),
    ],
  },
};
