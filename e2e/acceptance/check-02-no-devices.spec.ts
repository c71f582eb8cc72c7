import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../server/dev/logins';
import { test } from '../support/fixtures';

test('check 2: a site with no hub shows No devices and no sample data', async ({ openApp }) => {
  const page = await openApp({ email: TEST_LOGINS.emptyManager });

  await expect(page.getByRole('heading', { name: 'No devices' })).toBeVisible();
  await expect(page.getByText(/Ask your provider to install/)).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(page.getByText(/°|ppm/)).toHaveCount(0);
});
