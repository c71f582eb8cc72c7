import { TEST_LOGINS } from '../../../server/dev/logins';
import { failResponse, replaceResponse, withholdResponse } from '../interceptors';
import type { Scenarios } from '../scenario';
import { noSpaces } from '../siteData';
import {
  disconnectNetwork,
  enterQuery,
  openTab,
  pressButton,
  pressRow,
  reconnectWith,
  scrollToText,
  setSimulator,
  toggleCheckbox,
  toggleSwitch,
  waitForText,
} from '../steps';
import { LIST_VARIANTS, MAIN_VARIANTS } from '../variants';

const openControl = openTab('Control');
const withholdAcks = setSimulator('withhold-acks', { enabled: true });
const requestAllOff = [openControl, pressButton('control.bulk.off.action')];
const confirmAllOff = [...requestAllOff, pressButton('control.bulk.off.confirm')];
const noPresets = replaceResponse('GET /presets', []);
const openPreset = [openControl, pressRow(/^Summer/), waitForText('control.presets.hint')];

export const CONTROL_SCENARIOS: Scenarios = {
  control: { variants: LIST_VARIANTS, steps: [openControl] },
  'control-selection': {
    variants: MAIN_VARIANTS,
    steps: [
      openControl,
      pressButton('control.selection.start'),
      toggleCheckbox(/^Board room.* AC 1/),
    ],
  },
  'control-no-results': { steps: [openControl, enterQuery('Cafeteria')] },
  'control-empty': { interceptors: [noSpaces], steps: [openControl] },
  'control-no-presets': {
    interceptors: [noPresets],
    steps: [openControl],
  },
  'control-hub-offline': { email: TEST_LOGINS.labManager, steps: [openControl] },
  'control-offline': { steps: [openControl, disconnectNetwork] },
  'control-pending-failed-fault': {
    mutatesServer: true,
    steps: [
      withholdAcks,
      setSimulator('fault', { deviceId: 'demo-design-studio-controller-2', faultCode: 'E5' }),
      openControl,
      toggleSwitch(/^Design studio AC 1/),
      waitForText('control.timeouts.stillOn'),
      toggleSwitch(/^Board room AC 2/),
      scrollToText('control.timeouts.stillOn'),
    ],
  },

  'all-off-confirmation': { variants: MAIN_VARIANTS, steps: requestAllOff },
  'all-off-results': {
    variants: MAIN_VARIANTS,
    mutatesServer: true,
    steps: [...confirmAllOff, waitForText('control.results.ok.off', { count: 18 })],
  },
  'all-off-pending': {
    interceptors: [withholdResponse('POST /commands')],
    steps: [...confirmAllOff, waitForText('control.outcomes.pending')],
  },
  'all-off-failed': {
    interceptors: [failResponse('POST /commands')],
    steps: [...confirmAllOff, waitForText(/failed|unconfirmed/)],
  },

  preset: { variants: LIST_VARIANTS, steps: [...openPreset, toggleCheckbox(/^Board room/)] },
  'preset-no-selection': { steps: openPreset },
  'preset-no-results': { steps: [...openPreset, enterQuery('Cafeteria')] },
  'preset-offline': { steps: [...openPreset, disconnectNetwork] },
  'preset-removed': {
    steps: [...openPreset, reconnectWith(noPresets), waitForText('control.presets.removedTitle')],
  },
};
