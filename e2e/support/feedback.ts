import { expect, type Page } from '@playwright/test';

/** The banner that the dev entry draws in a browser for a presented notification. */
export const getNotificationBanner = (page: Page) =>
  page.getByRole('status', { name: 'System notification' });

/** Sends the open compose form, and waits for its thread. */
export async function sendFeedback(page: Page) {
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Reply' })).toBeVisible();
}

/** Returns the two setpoints that the open thread's suggestion card shows. */
export async function getSuggestedSetpoints(page: Page) {
  const label = await page.getByRole('img', { name: /°C to .* °C/ }).getAttribute('aria-label');
  const [currentC, proposedC] = (label ?? '').split(' to ').map(parseFloat);
  return { currentC, proposedC };
}
