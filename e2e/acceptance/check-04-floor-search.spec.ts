import { expect } from '@playwright/test';

import { DEMO_SPACES } from '../../server/dev/demoOffice';
import { TEST_LOGINS } from '../../server/dev/logins';
import { test } from '../support/fixtures';

test('check 4: searching for 3F leaves only the spaces on floor 3F', async ({ openApp }) => {
  const expectedNames = DEMO_SPACES.filter(space => space.floor === '3F')
    .map(space => space.name)
    .sort();
  const page = await openApp({ email: TEST_LOGINS.demoManager });
  await page.getByRole('tab', { name: 'Spaces' }).click();
  const rows = page.getByRole('button').filter({ has: page.getByRole('img') });
  await expect(rows).toHaveCount(DEMO_SPACES.length);

  await page.getByRole('searchbox').fill('3F');

  await expect(rows).toHaveText(expectedNames.map(name => new RegExp(`^${name}`)));
});
