import { expect, type Page } from '@playwright/test';
import { createInstance } from 'i18next';

import { en } from '../../src/common/translations/en';
import { ko } from '../../src/common/translations/ko';
import { saveScreenshot } from '../support/saveScreenshot';
import { test } from './fixtures';
import { launchApp } from './launchApp';
import { COMPOSE_SCENARIOS } from './scenarios/compose';
import { CONTROL_SCENARIOS } from './scenarios/control';
import { DASHBOARD_SCENARIOS } from './scenarios/dashboard';
import { FEEDBACK_SCENARIOS } from './scenarios/feedback';
import { SESSION_SCENARIOS } from './scenarios/session';
import { SETTINGS_SCENARIOS } from './scenarios/settings';
import { SPACE_SCENARIOS } from './scenarios/spaces';
import { UNIT_SCENARIOS } from './scenarios/unit';
import { waitUntilLoaded, waitUntilLoading } from './steps';
import { VARIANTS } from './variants';

const SCENARIOS = {
  ...SESSION_SCENARIOS,
  ...DASHBOARD_SCENARIOS,
  ...SPACE_SCENARIOS,
  ...FEEDBACK_SCENARIOS,
  ...COMPOSE_SCENARIOS,
  ...CONTROL_SCENARIOS,
  ...UNIT_SCENARIOS,
  ...SETTINGS_SCENARIOS,
};

const i18n = createInstance();
void i18n.init({ resources: { en: { translation: en }, ko: { translation: ko } } });

/** Ripples, fades and lists that render in batches have no end event to wait for. */
async function waitForStableFrame(page: Page) {
  let previousFrame: Buffer = Buffer.alloc(0);
  await expect(async () => {
    const frame = await page.screenshot({ animations: 'disabled', scale: 'css', type: 'jpeg' });
    const isStable = frame.equals(previousFrame);
    previousFrame = frame;
    expect(isStable, 'two consecutive frames are equal').toBe(true);
  }).toPass({ intervals: [100], timeout: 15_000 });
}

for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
  const { variants = ['dark'], interceptors = [], mutatesServer = false, isLoading } = scenario;

  for (const variantName of variants) {
    const variant = VARIANTS[variantName];
    const fileName = `${scenarioName}.${variantName}`;

    test.describe(() => {
      test.use({ ...variant.options, mutatesServer });

      test(`captures ${fileName}`, async ({ page, appUrl, server, locale }) => {
        for (const intercept of [...variant.interceptors, ...interceptors]) await intercept(page);
        await launchApp(page, appUrl, server, scenario);
        const context = { page, server, t: i18n.getFixedT(locale ?? 'en') };
        for (const runStep of scenario.steps) await runStep(context);

        // A phone has no hover state.
        await page.mouse.move(0, 0);
        if (isLoading) {
          await waitUntilLoading(context);
        } else {
          await waitUntilLoaded(context);
          await waitForStableFrame(page);
        }
        await saveScreenshot(page, fileName);
        // Removing a route releases its withheld requests, so the page cancels them first.
        await page.goto('about:blank');
        await page.unrouteAll({ behavior: 'ignoreErrors' });
      });
    });
  }
}
