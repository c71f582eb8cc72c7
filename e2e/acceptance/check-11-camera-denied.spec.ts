import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../server/dev/logins';
import { sendFeedback } from '../support/feedback';
import { test } from '../support/fixtures';
import { createApiSession } from '../support/signIn';

const COMMENT = 'There is a draught at my desk.';

test('check 11: a denied camera is explained with a settings link, and text still sends', async ({
  openApp,
  server,
}) => {
  const page = await openApp({
    email: TEST_LOGINS.demoOccupant,
    devSettings: { denyCamera: true },
  });
  await page.getByRole('button', { name: 'Too cold' }).click();

  await page.getByRole('button', { name: 'Camera' }).click();

  await expect(page.getByRole('alert')).toContainText('Camera access is off');
  await page.getByRole('button', { name: 'Open Settings' }).click();
  await expect(page.getByRole('heading', { name: 'System settings' })).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Back' }).click();

  await page.getByRole('textbox', { name: /Comment/ }).fill(COMMENT);
  await sendFeedback(page);

  const api = await createApiSession(server, TEST_LOGINS.demoManager);
  const { items } = await (await api.get('/feedback')).json();
  expect(items[0]).toMatchObject({ kind: 'cold', comment: COMMENT, attachment: null });
});
