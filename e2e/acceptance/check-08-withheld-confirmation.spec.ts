import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../server/dev/logins';
import { test } from '../support/fixtures';
import { controlSimulator } from '../support/simulator';

const COMMAND_TIMEOUT_MS = 15_000;

test('check 8: without a confirmation, a toggled unit fails after 15 s and returns to its state', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ email: TEST_LOGINS.demoManager });
  await controlSimulator(server, 'withhold-acks', { enabled: true });
  await page.getByRole('tab', { name: 'Control' }).click();
  const powerSwitch = page.getByRole('switch', { name: 'Board room AC 1 power' });
  const row = page.getByRole('button', { name: /^Board room AC 1,/ });
  await expect(powerSwitch).toBeChecked();

  const toggledAtMs = Date.now();
  await powerSwitch.click();

  await expect(row).toContainText('Turning off…');
  await expect(powerSwitch).not.toBeChecked();
  await expect(row).toContainText('No response. Still on.', { timeout: 2 * COMMAND_TIMEOUT_MS });
  expect(Date.now() - toggledAtMs).toBeGreaterThanOrEqual(COMMAND_TIMEOUT_MS);
  await expect(powerSwitch).toBeChecked();
});
