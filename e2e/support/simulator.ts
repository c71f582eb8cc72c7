import { expect } from '@playwright/test';

import type { DevServer } from './startDevServer';

/** Operates one of the hub simulator's switches, as the dev panel does. */
export async function controlSimulator(server: DevServer, action: string, body: object) {
  const response = await fetch(`${server.panelUrl}/simulator/${action}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  expect(response.ok, `POST /simulator/${action} returned ${response.status}`).toBe(true);
}
