import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../server/dev/logins';
import { disableAirplaneMode, enableAirplaneMode } from './support/airplaneMode';
import { test } from './support/fixtures';

test('a deleted account is told to contact the provider', async ({ openApp }) => {
  const page = await openApp({ email: TEST_LOGINS.demoDeleted });

  await expect(page.getByRole('heading')).toHaveText('Contact your provider to register');
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('signing out revokes the session on the server', async ({ openApp, server }) => {
  const page = await openApp({ email: TEST_LOGINS.demoOccupant });
  const { token } = await page.evaluate(() => JSON.parse(localStorage.session));
  const getStatus = async () =>
    (await fetch(`${server.apiUrl}/me`, { headers: { Authorization: `Bearer ${token}` } })).status;
  expect(await getStatus()).toBe(200);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(getStatus).toBe(401);
});

test('the dashboard is live again after airplane mode ends', async ({ openApp }) => {
  const page = await openApp({ email: TEST_LOGINS.demoManager });
  await expect(page.getByText('Live')).toBeVisible();
  await enableAirplaneMode(page);
  await expect(page.getByRole('alert')).toContainText('Offline');

  await disableAirplaneMode(page);

  await expect(page.getByText('Live')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});
