import type { Page } from '@playwright/test';

import { TEST_LOGINS } from '../../server/dev/logins';
import { signIn } from '../support/signIn';
import type { DevServer } from '../support/startDevServer';
import type { Scenario } from './scenario';

const SESSION_STORAGE_KEY = 'session';

// The server allows five sign-in codes per address, so each account signs in once per server.
const storedSessions = new Map<string, string | null>();

export async function launchApp(page: Page, appUrl: string, server: DevServer, scenario: Scenario) {
  const { email = TEST_LOGINS.demoManager, devSettings = {} } = scenario;
  const sessionKey = `${server.apiPort}/${email}`;
  const session = storedSessions.get(sessionKey);
  const storage = Object.entries(devSettings).map(([name, value]) => [`dev:${name}`, `${value}`]);
  if (session) storage.push([SESSION_STORAGE_KEY, session]);

  await page.addInitScript(
    entries => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    storage
  );
  await page.goto(`${appUrl}/?apiPort=${server.apiPort}`);
  if (!email || session) return;

  await signIn(page, server, email);
  storedSessions.set(
    sessionKey,
    await page.evaluate(key => localStorage.getItem(key), SESSION_STORAGE_KEY)
  );
}
