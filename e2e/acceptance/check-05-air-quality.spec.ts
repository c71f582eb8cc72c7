import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../server/dev/logins';
import { test } from '../support/labHub';

test('check 5: CO2 of 1500 ppm marks the value and its space as fair', async ({
  labHub,
  openApp,
}) => {
  const page = await openApp({ email: TEST_LOGINS.labManager });
  await page.getByRole('tab', { name: 'Spaces' }).click();

  await labHub.publish('sensors/lab-sensor-1/readings', {
    readings: [{ tempC: 24, co2Ppm: 1500, pm25: 5 }],
  });

  await page.getByRole('button', { name: 'Lab 1 Fair' }).click();
  await expect(page.getByRole('radio', { name: 'CO₂ 1,500 ppm Fair' })).toBeVisible();
});
