import type { Device, HistoryReading, Reading, Space } from '~common/api/types';

import { createDevice, createReading, createSpace } from './factories';

export interface MonitoredSpace extends Partial<Space> {
  name: string;
  reading?: Partial<Reading>;
  sensor?: Partial<Device>;
}

/** Gives the space at position N, counted from 1, the id `space-N` and the sensor `sensor-N`. */
export function createMonitoredSpaces(descriptions: MonitoredSpace[]) {
  const spaces: Space[] = [];
  const devices: Device[] = [];
  descriptions.forEach(({ reading, sensor, ...space }, index) => {
    const [spaceId, sensorId] = [`space-${index + 1}`, `sensor-${index + 1}`];
    const latestReading = createReading({ sensorId, ...reading });
    spaces.push(createSpace({ id: spaceId, sensorId, latestReading, ...space }));
    devices.push(createDevice({ id: sensorId, spaceId, name: `${space.name} sensor`, ...sensor }));
  });
  return { spaces, devices };
}

export const createHistoryReading = (overrides: Partial<HistoryReading> = {}): HistoryReading => ({
  ...createReading(),
  isAfterGap: false,
  ...overrides,
});
