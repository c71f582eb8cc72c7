import { TEST_LOGINS } from '../../../server/dev/logins';
import { failResponse, withholdResponse } from '../interceptors';
import type { Scenarios } from '../scenario';
import { noSpaces } from '../siteData';
import {
  disconnectNetwork,
  openTab,
  pressButton,
  pressRow,
  reconnectWith,
  selectOption,
  setSimulator,
  waitForText,
} from '../steps';
import { MAIN_VARIANTS } from '../variants';

const LOG_ENDPOINT = 'GET /commands';

const openUnit = (name: RegExp) => [
  openTab('Control'),
  pressRow(name),
  waitForText('control.detail.fanSpeed'),
];
const openBoardRoomUnit = openUnit(/^Board room.* AC 1,/);
const lowerSetpoint = pressButton('control.dial.lower');

export const UNIT_SCENARIOS: Scenarios = {
  unit: { variants: MAIN_VARIANTS, steps: openUnit(/^Engineering.* AC 1,/) },
  'unit-off': { steps: openUnit(/^Design studio AC 3,/) },
  'unit-heat': {
    mutatesServer: true,
    steps: [
      ...openBoardRoomUnit,
      selectOption('common.modes.heat'),
      waitForText('control.outcomes.ok'),
    ],
  },
  'unit-unavailable': { email: TEST_LOGINS.labManager, steps: openUnit(/^Lab AC 1,/) },
  'unit-pending': {
    interceptors: [withholdResponse('POST /commands')],
    steps: [...openBoardRoomUnit, lowerSetpoint, waitForText('control.outcomes.pending')],
  },
  'unit-failed': {
    mutatesServer: true,
    steps: [
      setSimulator('withhold-acks', { enabled: true }),
      ...openBoardRoomUnit,
      lowerSetpoint,
      waitForText(/^No response/),
    ],
  },
  'unit-loading': {
    interceptors: [withholdResponse(LOG_ENDPOINT)],
    isLoading: true,
    steps: openBoardRoomUnit,
  },
  'unit-error': { interceptors: [failResponse(LOG_ENDPOINT)], steps: openBoardRoomUnit },
  'unit-offline': { steps: [...openBoardRoomUnit, disconnectNetwork] },
  'unit-removed': {
    steps: [
      ...openBoardRoomUnit,
      reconnectWith(noSpaces),
      waitForText('control.detail.removedTitle'),
    ],
  },
};
