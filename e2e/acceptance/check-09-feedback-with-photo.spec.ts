import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../server/dev/logins';
import { getNotificationBanner, getSuggestedSetpoints, sendFeedback } from '../support/feedback';
import { test } from '../support/fixtures';

test('check 9: "too hot" with a photo notifies the manager and suggests 1 °C lower', async ({
  openApp,
}) => {
  const manager = await openApp({ email: TEST_LOGINS.demoManager });
  const occupant = await openApp({ email: TEST_LOGINS.demoOccupant });
  await expect(manager.getByRole('tab', { name: 'Dashboard' })).toBeVisible();

  await occupant.getByRole('button', { name: 'Too hot' }).click();
  await occupant.getByRole('textbox', { name: /Comment/ }).fill('The sun is on my desk.');
  await occupant.getByRole('button', { name: 'Camera' }).click();
  await expect(occupant.getByRole('img', { name: 'Attached photo' })).toBeVisible();
  await sendFeedback(occupant);

  const banner = getNotificationBanner(manager);
  await expect(banner).toHaveText(/Too hot · 4F Engineering.*The sun is on my desk\./);
  await banner.click();

  const photo = manager.getByRole('button', { name: 'View photo' }).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 1200);
  const { currentC, proposedC } = await getSuggestedSetpoints(manager);
  expect(proposedC).toBe(currentC - 1);
  await expect(manager.getByText(/lower by 1\s°C/)).toBeVisible();
});
