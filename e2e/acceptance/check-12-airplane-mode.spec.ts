import { expect } from '@playwright/test';

import { DEMO_SITE } from '../../server/dev/demoOffice';
import { TEST_LOGINS } from '../../server/dev/logins';
import { enableAirplaneMode } from '../support/airplaneMode';
import { test } from '../support/fixtures';

test('check 12: in airplane mode the app opens on the cached dashboard with controls disabled', async ({
  openApp,
}) => {
  const page = await openApp({ email: TEST_LOGINS.demoManager });
  await expect(page.getByText('Live')).toBeVisible();

  await enableAirplaneMode(page);
  await page.reload();

  await expect(page.getByRole('alert')).toHaveText(/Offline.*Last updated.*\d\d:\d\d/);
  await expect(page.getByRole('heading', { name: DEMO_SITE.name })).toBeVisible();
  await expect(page.getByRole('button', { name: /Average temperature.*\d/ })).toBeVisible();

  await page.getByRole('tab', { name: 'Control' }).click();
  await expect(page.getByRole('button', { name: 'All on' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'All off' })).toBeDisabled();
  await expect(page.getByRole('button', { name: /Summer/ })).toBeDisabled();
  await expect(page.getByRole('switch').first()).toBeDisabled();
  await expect(page.getByRole('switch', { disabled: false })).toHaveCount(0);
});
