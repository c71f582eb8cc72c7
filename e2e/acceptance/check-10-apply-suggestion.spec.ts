import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../server/dev/logins';
import { getSuggestedSetpoints, sendFeedback } from '../support/feedback';
import { test } from '../support/fixtures';
import { createApiSession } from '../support/signIn';

// Auto mode changes the units of the occupant's home space, which would outdate the suggestion.
const SPACE = { id: 'demo-lounge', name: 'Lounge' };

test('check 10: an applied suggestion resolves the feedback when the command is confirmed', async ({
  openApp,
  server,
}) => {
  const manager = await openApp({ email: TEST_LOGINS.demoManager });
  const occupant = await openApp({ email: TEST_LOGINS.demoOccupant });
  const api = await createApiSession(server, TEST_LOGINS.demoManager);
  await manager.getByRole('tab', { name: /^Feedback/ }).click();
  await occupant.getByRole('button', { name: 'Too hot' }).click();
  await occupant.getByRole('button', { name: /Change$/ }).click();
  await occupant.getByRole('radio', { name: SPACE.name }).click();
  await sendFeedback(occupant);
  await manager.getByRole('button', { name: new RegExp(`${SPACE.name}.*Suggested`) }).click();
  const { proposedC } = await getSuggestedSetpoints(manager);

  await manager.getByRole('button', { name: 'Apply', exact: true }).click();

  for (const page of [manager, occupant]) {
    await expect(page.getByText(/^Resolved \d\d:\d\d$/)).toBeVisible();
    await expect(page.getByText(`was lowered by 1 °C to ${proposedC} °C`)).toBeVisible();
  }
  const { units } = await (await api.get(`/spaces/${SPACE.id}`)).json();
  expect(units).toMatchObject([{ setpointC: proposedC, lastCommand: { result: 'ok' } }]);
});
