import { expect, type Page, request } from '@playwright/test';

import enCommon from '../../src/common/translations/en/common.json';
import koCommon from '../../src/common/translations/ko/common.json';
import type { DevServer } from './startDevServer';

const SKIP_LABEL = new RegExp(`^(${enCommon.actions.skip}|${koCommon.actions.skip})$`);

async function getMail(server: DevServer, email: string): Promise<{ text: string }[]> {
  const response = await fetch(`${server.panelUrl}/mail?to=${encodeURIComponent(email)}`);
  return response.json();
}

/** Returns the code in the mail that `requestCode` causes. */
async function receiveCode(server: DevServer, email: string, requestCode: () => Promise<unknown>) {
  const previousCount = (await getMail(server, email)).length;
  await requestCode();
  await expect.poll(() => getMail(server, email)).toHaveLength(previousCount + 1);
  const [{ text }] = await getMail(server, email);
  return text.match(/\b\d{6}\b/)?.[0] ?? '';
}

/** Signs in as a user does, in either language, skipping any first-launch permission step. */
export async function signIn(page: Page, server: DevServer, email: string) {
  const emailField = page.locator('input[autocomplete="email"]');
  const skipButton = page.getByRole('button', { name: SKIP_LABEL });
  await expect(emailField.or(skipButton)).toBeVisible();
  await expect(async () => {
    if (await skipButton.isVisible()) await skipButton.click({ timeout: 2000 });
    expect(await emailField.isVisible()).toBe(true);
  }).toPass({ intervals: [100], timeout: 20_000 });

  await emailField.fill(email);
  const code = await receiveCode(server, email, () => emailField.press('Enter'));
  const codeField = page.locator('input[autocomplete="one-time-code"]');
  await codeField.fill(code);
  await expect(codeField).toBeHidden();
}

/** Returns an HTTP client with its own session for `email`, to arrange or check server state. */
export async function createApiSession(server: DevServer, email: string) {
  const anonymous = await request.newContext({ baseURL: server.apiUrl, failOnStatusCode: true });
  const code = await receiveCode(server, email, () =>
    anonymous.post('/auth/code', { data: { email } })
  );
  const { token } = await (await anonymous.post('/auth/verify', { data: { email, code } })).json();
  await anonymous.dispose();
  return request.newContext({
    baseURL: server.apiUrl,
    extraHTTPHeaders: { Authorization: `Bearer ${token}` },
  });
}
