import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../server/dev/logins';
import { test } from '../support/labHub';

test('check 3: the dashboard averages the latest readings and counts the devices in fault', async ({
  labHub,
  openApp,
}) => {
  const publishReading = (sensorId, reading) =>
    labHub.publish(`sensors/${sensorId}/readings`, { readings: [reading] });
  const oneMinuteAgo = new Date(Date.now() - 60_000).toISOString();
  await publishReading('lab-sensor-1', { at: oneMinuteAgo, tempC: 30, humidityPct: 90 });
  await publishReading('lab-sensor-1', { tempC: 22, humidityPct: 40 });
  await publishReading('lab-sensor-2', { tempC: 24, humidityPct: 45 });
  await publishReading('lab-sensor-3', { tempC: 26.9, humidityPct: 59 });
  await labHub.publish('devices/lab-controller-1/status', { status: 'fault', faultCode: 'E5' });
  await labHub.publish('devices/lab-controller-2/status', { status: 'fault', faultCode: 'E7' });

  const page = await openApp({ email: TEST_LOGINS.labManager });

  await expect(page.getByRole('button', { name: 'Average temperature 24.3 °C' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Humidity 48 %' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Faults 2 devices' })).toBeVisible();
});
