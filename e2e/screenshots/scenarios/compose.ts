import { TEST_LOGINS } from '../../../server/dev/logins';
import { failResponse, withholdResponse } from '../interceptors';
import type { Scenarios } from '../scenario';
import {
  disconnectNetwork,
  enterQuery,
  enterText,
  openTab,
  pressButton,
  pressRow,
  selectOption,
  signInAs,
  waitForText,
  waitForThread,
} from '../steps';
import { LIST_VARIANTS, MAIN_VARIANTS } from '../variants';

const email = TEST_LOGINS.demoOccupant;

const openCompose = pressButton('common.feedbackKinds.hot');
const openBlankCompose = [openTab('FeedbackList'), pressButton('feedback.list.newFeedback')];
const pressSend = pressButton('common.actions.send');
const fillDraft = [
  openCompose,
  enterText('The afternoon sun is on the window seats and it is hard to concentrate.'),
  pressButton('feedback.attachment.sources.library'),
  waitForText(/KB|kB/),
];
const sendPhoto = [...fillDraft, pressSend, waitForThread];
const openSpacePicker = [...openBlankCompose, pressRow('feedback.compose.chooseSpace')];
const reportBoardRoom = (kind: string) => [
  ...openSpacePicker,
  selectOption(/^Board room/),
  selectOption(`common.feedbackKinds.${kind}`),
];

export const COMPOSE_SCENARIOS: Scenarios = {
  compose: { email, variants: MAIN_VARIANTS, steps: [openCompose] },
  'compose-photo': { email, steps: fillDraft },
  'compose-invalid': {
    steps: [...openBlankCompose, enterText('Too warm. '.repeat(31)), pressSend],
  },
  'compose-camera-denied': {
    email,
    devSettings: { denyCamera: true },
    steps: [
      openCompose,
      pressButton('feedback.attachment.sources.camera'),
      waitForText('common.actions.openSettings'),
    ],
  },
  'compose-media-denied': {
    email,
    devSettings: { denyMedia: true },
    steps: [
      openCompose,
      pressButton('feedback.attachment.sources.file'),
      waitForText('common.actions.openSettings'),
    ],
  },
  'compose-pending': {
    email,
    interceptors: [withholdResponse('POST /feedback')],
    isLoading: true,
    steps: [...fillDraft, pressSend],
  },
  'compose-failed': {
    email,
    interceptors: [failResponse('POST /feedback', 507, 'storage_unavailable')],
    steps: [...fillDraft, pressSend, waitForText('feedback.compose.sendFailed')],
  },
  'compose-offline': { email, steps: [openCompose, disconnectNetwork] },
  'compose-discard': { email, steps: [...fillDraft, pressButton('feedback.compose.discard')] },
  'compose-draft': {
    email,
    steps: [...fillDraft, pressButton('common.actions.back'), openTab('FeedbackList')],
  },
  'compose-spaces': { variants: LIST_VARIANTS, steps: openSpacePicker },
  'compose-spaces-no-results': { steps: [...openSpacePicker, enterQuery('Cafeteria')] },

  'thread-sent': { email, mutatesServer: true, steps: sendPhoto },
  'thread-photo': {
    email,
    mutatesServer: true,
    steps: [
      ...sendPhoto,
      pressButton('common.actions.back'),
      openTab('Settings'),
      pressButton('session.signOut'),
      waitForText('settings.signOutConfirmation.title'),
      pressButton('session.signOut'),
      signInAs(TEST_LOGINS.demoManager),
      openTab('FeedbackList'),
      pressRow(/The afternoon sun/),
      waitForThread,
    ],
  },
  'thread-opposite-feedback': {
    variants: ['dark', 'narrow'],
    mutatesServer: true,
    steps: [...reportBoardRoom('cold'), pressSend, waitForThread],
  },
  'thread-stuffy-file': {
    mutatesServer: true,
    steps: [
      ...reportBoardRoom('stuffy'),
      pressButton('feedback.attachment.sources.file'),
      waitForText(/\.csv$/),
      pressSend,
      waitForThread,
    ],
  },
  photo: {
    email,
    mutatesServer: true,
    steps: [...sendPhoto, pressButton('feedback.attachment.viewPhoto')],
  },
  'photo-error': {
    email,
    mutatesServer: true,
    interceptors: [failResponse('GET /feedback/.+/attachment')],
    steps: [...sendPhoto, waitForText('feedback.attachment.photoFailed')],
  },
};
