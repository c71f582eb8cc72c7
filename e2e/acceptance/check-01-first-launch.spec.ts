import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('check 1: a fresh install explains each permission, and skipping all reaches Sign-in', async ({
  openApp,
}) => {
  const page = await openApp();

  for (const name of ['Allow camera', 'Allow photos and files', 'Allow notifications']) {
    await expect(page.getByRole('button', { name })).toBeVisible();
    await page.getByRole('button', { name: 'Skip' }).click();
  }

  await expect(page.getByRole('textbox', { name: /e-mail/i })).toBeVisible();
});
