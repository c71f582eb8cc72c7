import path from 'node:path';

import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

/** Saves `screenshots/<name>.png`, without the dev menu's handle. */
export async function saveScreenshot(page: Page, name: string) {
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
    style: '[aria-label="Dev menu"] { visibility: hidden }',
  });
}
