import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../server/dev/logins';
import { test } from '../support/fixtures';

test('check 7: "All off" for 20 units, 2 of them offline, reports 18 ok and 2 skipped', async ({
  openApp,
}) => {
  const page = await openApp({ email: TEST_LOGINS.demoManager });
  await page.getByRole('tab', { name: 'Control' }).click();

  await page.getByRole('button', { name: 'All off' }).click();
  const confirmation = page.getByRole('alertdialog', { name: 'Turn off all 20 units?' });
  await confirmation.getByRole('button', { name: 'Turn off' }).click();

  const results = page.getByRole('dialog', { name: '18 turned off, 2 skipped' });
  await expect(results.getByRole('listitem', { name: ', Off,' })).toHaveCount(18);
  await expect(results.getByRole('listitem', { name: ', Skipped,' })).toHaveText([
    /Focus room AC 1.*Offline since/,
    /Archive AC 1.*Offline since/,
  ]);
});
