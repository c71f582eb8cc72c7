import { TEST_LOGINS } from '../../../server/dev/logins';
import { failResponse } from '../interceptors';
import type { Scenarios } from '../scenario';
import { disconnectNetwork, openTab, pressButton, scrollToText, toggleSwitch } from '../steps';
import { MAIN_VARIANTS } from '../variants';

const openSettings = openTab('Settings');

export const SETTINGS_SCENARIOS: Scenarios = {
  settings: { variants: MAIN_VARIANTS, steps: [openSettings] },
  'settings-occupant': { email: TEST_LOGINS.demoOccupant, steps: [openSettings] },
  'settings-scrolled': {
    variants: MAIN_VARIANTS,
    steps: [openSettings, scrollToText('settings.version')],
  },
  'settings-permissions-denied': {
    devSettings: { denyCamera: true, denyMedia: true, denyNotifications: true },
    steps: [openSettings, scrollToText('notifications.kinds.hub')],
  },
  'settings-failed': {
    interceptors: [failResponse('PATCH /me')],
    steps: [
      openSettings,
      toggleSwitch('notifications.kinds.reply'),
      scrollToText('notifications.saveFailed'),
    ],
  },
  'settings-offline': {
    steps: [openSettings, disconnectNetwork, scrollToText('notifications.kinds.hub')],
  },
  'settings-sign-out': { steps: [openSettings, pressButton('session.signOut')] },
};
