import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../server/dev/logins';
import { test } from './support/fixtures';

test('the demo space adjusts itself, shows its reason and pauses for a manual change', async ({
  openApp,
}) => {
  const page = await openApp({ email: TEST_LOGINS.demoManager });
  await page.getByRole('tab', { name: 'Spaces' }).click();
  await page.getByRole('button', { name: /^Engineering/ }).click();
  await expect(page.getByText(/^Aiming for 2\d(\.\d)? °C$/)).toBeVisible();

  await page.getByRole('button', { name: /^Engineering AC 1/ }).click();
  await expect(page.getByText(/^Auto mode · .*the room was .* too warm/)).toBeVisible();

  await page.getByRole('radio', { name: 'High' }).click();
  await expect(page.getByText('Auto fan → High fan')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText(/^Paused until \d\d:\d\d after a manual change$/)).toBeVisible();
});
