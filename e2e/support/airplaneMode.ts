import type { Page } from '@playwright/test';

/** Cuts the page's network. The app's own files still load, as they do on a phone. */
export async function enableAirplaneMode(page: Page) {
  const { origin } = new URL(page.url());
  await page.route(`${origin}/**`, async route => route.fulfill({ response: await route.fetch() }));
  await page.context().setOffline(true);
}

export async function disableAirplaneMode(page: Page) {
  await page.context().setOffline(false);
}
