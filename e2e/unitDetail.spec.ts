import { expect, type Locator, type Page } from '@playwright/test';

import { TEST_LOGINS } from '../server/dev/logins';
import { getDialPoint } from '../src/features/Commands/dialGeometry';
import { test } from './support/fixtures';
import { controlSimulator } from './support/simulator';

const UNIT_ID = 'demo-board-room-unit-1';
const RING_INSET = 20;

async function openUnitDetail(page: Page) {
  await page.getByRole('tab', { name: 'Control' }).click();
  await page.getByRole('button', { name: /^Board room AC 1,/ }).click();
  const dial = page.getByRole('slider', { name: 'Target temperature' });
  await expect(dial).toHaveAttribute('aria-valuetext', '25 °C');
  return dial;
}

/** Presses the handle at the first value and moves it through the others, without releasing it. */
async function dragHandle(dial: Locator, valuesC: number[]) {
  const halfSize = (await dial.boundingBox()).width / 2;
  for (const [index, valueC] of valuesC.entries()) {
    const { x, y } = getDialPoint(valueC, halfSize - RING_INSET);
    await dial.hover({ position: { x: halfSize + x, y: halfSize + y } });
    if (index === 0) await dial.page().mouse.down();
  }
}

test("dragging the dial's handle sets the unit's setpoint", async ({ openApp }) => {
  const page = await openApp({ email: TEST_LOGINS.demoManager });
  const dial = await openUnitDetail(page);

  await dragHandle(dial, [25, 24, 23, 22]);
  await page.mouse.up();

  await expect(dial).toContainText('Confirmed');
  await expect(page.getByRole('listitem').first()).toContainText('25 → 22 °C');
});

test('a unit event does not move the handle during a drag', async ({ openApp, server }) => {
  const page = await openApp({ email: TEST_LOGINS.demoManager });
  const dial = await openUnitDetail(page);
  await dragHandle(dial, [25, 26, 27]);

  await controlSimulator(server, 'wall-remote', { unitId: UNIT_ID, setpointC: 21 });

  await expect(page.getByRole('listitem').first()).toContainText('25 → 21 °C');
  await expect(dial).toHaveAttribute('aria-valuetext', '27 °C');
});

test('a change at the wall remote moves the dial and is logged', async ({ openApp, server }) => {
  const page = await openApp({ email: TEST_LOGINS.demoManager });
  const dial = await openUnitDetail(page);

  await controlSimulator(server, 'wall-remote', { unitId: UNIT_ID, setpointC: 21 });

  await expect(dial).toHaveAttribute('aria-valuetext', '21 °C');
  await expect(page.getByRole('listitem').first()).toContainText('Wall remote');
});
