import { TEST_LOGINS } from '../../../server/dev/logins';
import { failResponse, withholdResponse } from '../interceptors';
import type { Scenarios } from '../scenario';
import { noSpaces, offlineSensors } from '../siteData';
import {
  disconnectNetwork,
  enterQuery,
  openTab,
  pressRow,
  reconnectWith,
  scrollToText,
  selectOption,
  setSimulator,
  toggleSwitch,
  waitForText,
} from '../steps';
import { LIST_VARIANTS, MAIN_VARIANTS } from '../variants';

const HISTORY_ENDPOINT = 'GET /spaces/.+/readings';

const openSpaces = openTab('Spaces');
const openSpace = (name: string) => [
  openSpaces,
  enterQuery(name),
  pressRow(new RegExp(`^${name}`)),
  waitForText('monitoring.detail.sendFeedback'),
];
const openEngineering = openSpace('Engineering');
const scrollToAutoMode = scrollToText('automation.switch.title');

export const SPACE_SCENARIOS: Scenarios = {
  spaces: { variants: LIST_VARIANTS, steps: [openSpaces] },
  'spaces-occupant': {
    email: TEST_LOGINS.demoOccupant,
    variants: MAIN_VARIANTS,
    steps: [waitForText('monitoring.spaces.homeSpace')],
  },
  'spaces-attention': { steps: [openSpaces, selectOption('monitoring.spaces.needsAttention')] },
  'spaces-no-results': { steps: [openSpaces, enterQuery('Cafeteria')] },
  'spaces-empty': { interceptors: [noSpaces], steps: [openSpaces] },
  'spaces-stale': {
    email: TEST_LOGINS.demoOccupant,
    interceptors: [offlineSensors],
    steps: [openSpaces],
  },
  'spaces-offline': { email: TEST_LOGINS.demoOccupant, steps: [openSpaces, disconnectNetwork] },

  space: { variants: MAIN_VARIANTS, steps: openEngineering },
  'space-week': {
    steps: [
      ...openEngineering,
      selectOption('common.metrics.tempC'),
      selectOption('monitoring.chart.ranges.168'),
    ],
  },
  'space-loading': {
    interceptors: [withholdResponse(HISTORY_ENDPOINT)],
    isLoading: true,
    steps: openEngineering,
  },
  'space-error': { interceptors: [failResponse(HISTORY_ENDPOINT)], steps: openEngineering },
  'space-empty': { email: TEST_LOGINS.labManager, steps: openSpace('Lab 1') },
  'space-stale': { steps: openSpace('Focus room') },
  'space-offline': { steps: [...openEngineering, disconnectNetwork, scrollToAutoMode] },

  'space-removed': {
    steps: [
      ...openEngineering,
      reconnectWith(noSpaces),
      waitForText('monitoring.detail.removedTitle'),
    ],
  },

  'space-auto-mode': { variants: MAIN_VARIANTS, steps: [...openEngineering, scrollToAutoMode] },
  'space-auto-mode-occupant': {
    email: TEST_LOGINS.demoOccupant,
    steps: [...openEngineering, scrollToText('automation.title')],
  },
  'space-auto-mode-presets': { steps: [...openEngineering, pressRow(/^Based on/)] },
  'space-auto-mode-error': {
    interceptors: [failResponse('GET /spaces/.+/auto-mode')],
    steps: [...openEngineering, scrollToText('automation.status.failed')],
  },
  'space-auto-mode-failed': {
    interceptors: [failResponse('PUT /spaces/.+/auto-mode')],
    steps: [...openEngineering, toggleSwitch('automation.title'), scrollToText(/^Not changed/)],
  },
  'space-auto-mode-paused': {
    mutatesServer: true,
    steps: [
      setSimulator('wall-remote', { unitId: 'demo-engineering-unit-1', setpointC: 21 }),
      setSimulator('wall-remote', { unitId: 'demo-engineering-unit-2', setpointC: 21 }),
      ...openEngineering,
      scrollToText(/^Paused/),
    ],
  },
};
