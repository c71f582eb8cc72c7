/** The demo site's layout, shared by the seed and the simulator. */
export const DEMO_SITE = {
  id: 'demo',
  name: 'Hanbit Tower',
  timezone: 'Asia/Seoul',
  latitude: 37.5665,
  longitude: 126.978,
};

type Layout = [
  floor: string,
  name: string,
  unitCount: number,
  setpointC: number,
  /** How much warmer the desks are than the units' own thermostats read. */
  thermostatBiasC: number,
  peakCo2Ppm: number,
];

const LAYOUTS: Layout[] = [
  ['3F', 'Board room', 2, 25, 1.1, 2150],
  ['3F', 'Design studio', 3, 24, 0, 780],
  ['3F', 'Lounge', 1, 23.5, 0.4, 640],
  ['3F', 'Reception', 1, 23, 0.7, 560],
  ['4F', 'Engineering', 2, 24, 1.6, 1450],
  ['4F', 'Focus room', 1, 23.5, 0, 700],
  ['4F', 'Sales', 2, 24, 0.2, 880],
  ['4F', 'Support', 2, 24.5, 0, 820],
  ['5F', 'Archive', 1, 24, 0, 470],
  ['5F', 'Finance', 2, 23.5, 0.6, 760],
  ['5F', 'Legal', 1, 22.5, 1.1, 690],
  ['5F', 'Training', 2, 24, 0, 900],
];

export const DEMO_SPACES = LAYOUTS.map((layout, spaceIndex) => {
  const [floor, name, unitCount, setpointC, thermostatBiasC, peakCo2Ppm] = layout;
  const id = `demo-${name.toLowerCase().replace(' ', '-')}`;
  const units = Array.from({ length: unitCount }, (_, index) => ({
    id: `${id}-unit-${index + 1}`,
    controllerId: `${id}-controller-${index + 1}`,
    name: `${name} AC ${index + 1}`,
  }));
  return {
    id,
    sensorId: `${id}-sensor`,
    spaceIndex,
    floor,
    name,
    units,
    setpointC,
    thermostatBiasC,
    peakCo2Ppm,
  };
});

export type DemoSpace = (typeof DEMO_SPACES)[number];

export const OFFLINE_UNIT_IDS = ['demo-focus-room-unit-1', 'demo-archive-unit-1'];
export const SWITCHED_OFF_UNIT_IDS = [
  'demo-design-studio-unit-3',
  'demo-training-unit-2',
  ...OFFLINE_UNIT_IDS,
];
export const FAULTY_SENSOR = { id: 'demo-focus-room-sensor', faultCode: 'E5' };
/** The space that starts in auto mode. */
export const AUTO_MODE_SPACE_ID = 'demo-engineering';
