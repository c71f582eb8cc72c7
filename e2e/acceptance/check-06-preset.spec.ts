import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../server/dev/logins';
import { test } from '../support/labHub';
import { createApiSession } from '../support/signIn';

test("check 6: the Summer preset makes a space's units pending, then confirmed with its values", async ({
  labHub,
  openApp,
  server,
}) => {
  const initialState = { power: false, mode: 'heat', setpointC: 20, fan: 'low' };
  await labHub.publish('units/lab-unit-1/state', initialState);
  const page = await openApp({ email: TEST_LOGINS.labManager });
  const api = await createApiSession(server, TEST_LOGINS.labManager);
  await page.getByRole('tab', { name: 'Control' }).click();

  await page.getByRole('button', { name: 'Summer, Cool · 24 °C · Auto fan' }).click();
  await page.getByRole('checkbox', { name: /^Lab 1/ }).click();
  await page.getByRole('button', { name: 'Apply to 1 space' }).click();

  const results = page.getByRole('dialog');
  await expect(results.getByRole('listitem', { name: /, Pending,/ })).toBeVisible();

  const readLog = async () => (await (await api.get('/commands')).json()).items;
  await expect.poll(readLog).toHaveLength(1);
  const [{ id: commandId }] = await readLog();
  await labHub.publish('units/lab-unit-1/ack', { commandId, result: 'ok' });

  await expect(results.getByRole('heading', { name: '1 set to Summer' })).toBeVisible();
  await results.getByRole('button', { name: 'Done' }).click();
  await expect(
    page.getByRole('button', { name: 'Cool · 24 °C · Auto fan, Confirmed' })
  ).toBeVisible();
});
