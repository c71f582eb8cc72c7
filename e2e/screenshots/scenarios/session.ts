import { TEST_LOGINS } from '../../../server/dev/logins';
import type { Space } from '../../../src/common/api/types';
import {
  abortRequest,
  failResponse,
  patchItems,
  replaceResponse,
  withholdResponse,
} from '../interceptors';
import type { Scenarios } from '../scenario';
import { disconnectNetwork, enterText, pressButton, reconnectWith, waitForText } from '../steps';
import { MAIN_VARIANTS } from '../variants';

const skipStep = pressButton('common.actions.skip');
const openSignIn = [
  skipStep,
  waitForText('permissions.steps.media.title'),
  skipStep,
  waitForText('permissions.steps.notifications.title'),
  skipStep,
  waitForText('session.email.hint'),
];
const requestCode = [
  ...openSignIn,
  enterText('unregistered@example.com'),
  pressButton('session.email.submit'),
];
const openCodeStep = [...requestCode, waitForText('session.code.title')];
// Keeps these scenarios from reaching the limit of five codes per address.
const acceptCodeRequest = replaceResponse('POST /auth/code', {});

export const SESSION_SCENARIOS: Scenarios = {
  'first-launch': {
    email: null,
    variants: MAIN_VARIANTS,
    steps: [waitForText('permissions.steps.camera.title')],
  },
  'first-launch-media': { email: null, steps: openSignIn.slice(0, 2) },
  'first-launch-notifications': { email: null, steps: openSignIn.slice(0, 4) },

  'sign-in': { email: null, variants: MAIN_VARIANTS, steps: openSignIn },
  'sign-in-invalid': {
    email: null,
    steps: [
      ...openSignIn,
      enterText('name@'),
      pressButton('session.email.submit'),
      waitForText('session.email.invalid'),
    ],
  },
  'sign-in-pending': {
    email: null,
    interceptors: [withholdResponse('POST /auth/code')],
    isLoading: true,
    steps: requestCode,
  },
  'sign-in-failed': {
    email: null,
    interceptors: [failResponse('POST /auth/code', 503, 'mail_unavailable')],
    steps: [...requestCode, waitForText('common.errors.mail_unavailable')],
  },
  'sign-in-offline': {
    email: null,
    interceptors: [abortRequest('POST /auth/code')],
    steps: [...requestCode, waitForText('common.errors.offline')],
  },
  'sign-in-expired': {
    mutatesServer: true,
    steps: [
      waitForText('monitoring.dashboard.live'),
      reconnectWith(failResponse('GET /me', 401, 'unauthorized')),
      waitForText('common.errors.unauthorized'),
    ],
  },
  'sign-in-code': {
    email: null,
    variants: MAIN_VARIANTS,
    interceptors: [acceptCodeRequest],
    steps: [...openCodeStep, enterText('482')],
  },
  'sign-in-code-wrong': {
    email: null,
    interceptors: [acceptCodeRequest],
    steps: [...openCodeStep, enterText('482913'), waitForText('common.errors.invalid_code')],
  },

  'account-unavailable': {
    email: TEST_LOGINS.demoDeleted,
    variants: MAIN_VARIANTS,
    steps: [waitForText('session.accountUnavailable.title')],
  },
  'no-devices': {
    email: TEST_LOGINS.emptyManager,
    variants: MAIN_VARIANTS,
    steps: [waitForText('session.noDevices.title')],
  },
  'no-devices-offline': {
    email: TEST_LOGINS.emptyManager,
    steps: [waitForText('session.noDevices.title'), disconnectNetwork],
  },
  'first-load': { interceptors: [withholdResponse('GET /spaces')], isLoading: true, steps: [] },
  'first-load-error': {
    interceptors: [failResponse('GET /spaces')],
    steps: [waitForText('common.errorTitle')],
  },
  crash: {
    variants: ['dark', 'light', 'korean'],
    // A space without a floor breaks the API contract, and rendering throws.
    interceptors: [patchItems<Space>('GET /spaces', () => ({ floor: undefined }))],
    steps: [waitForText('shell.crash.message')],
  },
};
