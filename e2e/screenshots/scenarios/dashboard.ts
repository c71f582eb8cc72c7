import { TEST_LOGINS } from '../../../server/dev/logins';
import type { Device } from '../../../src/common/api/types';
import { patchItems } from '../interceptors';
import type { Scenarios } from '../scenario';
import { noSpaces, offlineSensors } from '../siteData';
import { disconnectNetwork, pressRow, scrollToText, selectOption, waitForText } from '../steps';
import { LIST_VARIANTS, MAIN_VARIANTS } from '../variants';

const waitUntilLive = waitForText('monitoring.dashboard.live');
const openRanking = [pressRow(/CO₂/), waitForText('monitoring.ranking.subtitle')];
const openDevices = [
  pressRow('monitoring.dashboard.faults'),
  waitForText('monitoring.devices.title'),
];

export const DASHBOARD_SCENARIOS: Scenarios = {
  dashboard: { variants: LIST_VARIANTS, steps: [waitUntilLive] },
  'dashboard-scrolled': {
    variants: ['narrow', '500-spaces'],
    steps: [waitUntilLive, scrollToText('monitoring.dashboard.openFeedback')],
  },
  'dashboard-empty': {
    interceptors: [noSpaces],
    steps: [waitForText('monitoring.noSpaces.title')],
  },
  'dashboard-hub-offline': {
    email: TEST_LOGINS.labManager,
    variants: ['dark', 'korean'],
    steps: [waitUntilLive],
  },
  'dashboard-stale': { interceptors: [offlineSensors], steps: [waitUntilLive] },
  'dashboard-offline': { variants: MAIN_VARIANTS, steps: [waitUntilLive, disconnectNetwork] },

  ranking: { variants: LIST_VARIANTS, steps: openRanking },
  'ranking-stale': { interceptors: [offlineSensors], steps: openRanking },
  'ranking-offline': { steps: [...openRanking, disconnectNetwork] },

  devices: { variants: MAIN_VARIANTS, steps: openDevices },
  'devices-unreachable': { steps: [...openDevices, selectOption(/^Offline/)] },
  'devices-empty': {
    interceptors: [patchItems<Device>('GET /devices', () => ({ status: 'online' }))],
    steps: openDevices,
  },
  'devices-offline': { steps: [...openDevices, disconnectNetwork] },
};
