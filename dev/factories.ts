import type {
  AcUnit,
  Device,
  Preset,
  Reading,
  ReadingEvent,
  Site,
  Space,
  User,
} from '~common/api/types';
import type { SiteSnapshot } from '~features/Site/siteRecords';

const SITE_ID = 'site-1';
const GOOD_BANDS = { tvocPpb: 'good', co2Ppm: 'good', pm10: 'good', pm25: 'good' } as const;

const getCurrentTime = () => new Date().toISOString();

export const createSite = (overrides: Partial<Site> = {}): Site => ({
  id: SITE_ID,
  name: 'Hanbit Tower',
  timezone: 'Asia/Seoul',
  latitude: 37.57,
  longitude: 126.98,
  hubIds: ['hub-1'],
  outdoorWeather: null,
  airQualityThresholds: {
    tvocPpb: { fair: 400, poor: 1000 },
    co2Ppm: { fair: 1000, poor: 2000 },
    pm10: { fair: 30, poor: 80 },
    pm25: { fair: 15, poor: 35 },
  },
  ...overrides,
});

export const createUser = (overrides: Partial<User> = {}): User => ({
  id: 'user-1',
  email: 'manager@example.com',
  displayName: 'Test manager',
  role: 'manager',
  siteId: SITE_ID,
  homeSpaceId: null,
  locale: 'en',
  pushToken: null,
  notificationToggles: {
    feedback: true,
    reply: true,
    resolution: true,
    fault: true,
    hub: true,
    airQuality: true,
    schedule: true,
  },
  site: createSite(),
  ...overrides,
});

export const createReading = (overrides: Partial<Reading> = {}): Reading => ({
  sensorId: 'sensor-1',
  at: getCurrentTime(),
  tempC: 24,
  humidityPct: 48,
  tvocPpb: 200,
  co2Ppm: 600,
  pm10: 18,
  pm25: 9,
  ...overrides,
});

export const createReadingEvent = (overrides: Partial<ReadingEvent> = {}): ReadingEvent => ({
  ...createReading(),
  spaceId: 'space-1',
  metricBands: GOOD_BANDS,
  airQuality: 'good',
  ...overrides,
});

export const createUnit = (overrides: Partial<AcUnit> = {}): AcUnit => ({
  id: 'unit-1',
  spaceId: 'space-1',
  controllerId: 'controller-1',
  name: 'Board room AC 1',
  power: true,
  mode: 'cool',
  setpointC: 24,
  fan: 'auto',
  setpointStepC: 0.5,
  state: 'idle',
  targetState: null,
  lastCommand: null,
  unavailableReason: null,
  updatedAt: getCurrentTime(),
  ...overrides,
});

/** `unitIds` follows `units`. */
export const createSpace = ({ units = [], ...overrides }: Partial<Space> = {}): Space => ({
  id: 'space-1',
  siteId: SITE_ID,
  name: 'Board room',
  floor: '3F',
  sensorId: 'sensor-1',
  units,
  unitIds: units.map(unit => unit.id),
  autoMode: false,
  presetId: null,
  latestReading: createReading(),
  metricBands: GOOD_BANDS,
  airQuality: 'good',
  tempTrend: Array.from({ length: 24 }, () => 24),
  ...overrides,
});

export const createDevice = (overrides: Partial<Device> = {}): Device => ({
  id: 'sensor-1',
  siteId: SITE_ID,
  spaceId: 'space-1',
  kind: 'sensor',
  name: 'Board room sensor',
  status: 'online',
  faultCode: null,
  lastSeen: getCurrentTime(),
  ...overrides,
});

export const createPreset = (overrides: Partial<Preset> = {}): Preset => ({
  id: 'preset-1',
  siteId: SITE_ID,
  name: 'Summer',
  mode: 'cool',
  setpointC: 24,
  fan: 'auto',
  createdInWeb: true,
  ...overrides,
});

/** By default, a manager's site with one space, one unit and one preset. */
export const createSnapshot = (overrides: Partial<SiteSnapshot> = {}): SiteSnapshot => ({
  me: createUser(),
  spaces: [createSpace({ units: [createUnit()] })],
  devices: [
    createDevice({ id: 'hub-1', kind: 'hub', name: 'Main hub', spaceId: null }),
    createDevice(),
    createDevice({ id: 'controller-1', kind: 'controller', name: 'Board room controller' }),
  ],
  presets: [createPreset()],
  ...overrides,
});
