import { expect } from '@playwright/test';

import { disableAirplaneMode, enableAirplaneMode } from '../support/airplaneMode';
import { signIn } from '../support/signIn';
import { controlSimulator } from '../support/simulator';
import type { Interceptor } from './interceptors';
import type { Step, StepContext } from './scenario';

/** A translation key, so that a step runs in either language, or a pattern for site data. */
type Label = string | RegExp;

// Longer than the 15 s after which an unacknowledged command fails.
const TEXT_TIMEOUT_MS = 30_000;

const resolveLabel = ({ t }: StepContext, label: Label, values?: object) =>
  typeof label === 'string' ? t(label, values) : label;

const findText = (context: StepContext, label: Label, values?: object) =>
  context.page
    .getByText(resolveLabel(context, label, values))
    .filter({ visible: true })
    .last();

function pressByRole(role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab', label: Label): Step {
  return context =>
    context.page
      .getByRole(role, { name: resolveLabel(context, label) })
      .first()
      .click();
}

export const openTab = (name: string) => pressByRole('tab', `shell.tabs.${name}`);
export const pressRow = (label: Label) => pressByRole('button', label);
export const selectOption = (label: Label) => pressByRole('radio', label);
export const toggleCheckbox = (label: Label) => pressByRole('checkbox', label);
export const toggleSwitch = (label: Label) => pressByRole('switch', label);

/** Matches the whole label, and prefers a dialog's button to one of the screen below it. */
export function pressButton(key: string, values?: object): Step {
  return ({ page, t }) =>
    page
      .getByRole('button', { name: t(key, values), exact: true })
      .last()
      .click();
}

export function enterQuery(query: string): Step {
  return ({ page }) => page.getByRole('searchbox').last().fill(query);
}

export function enterText(text: string): Step {
  return ({ page }) => page.getByRole('textbox').fill(text);
}

export function waitForText(label: Label, values?: object): Step {
  return context =>
    expect(findText(context, label, values)).toBeVisible({ timeout: TEXT_TIMEOUT_MS });
}

export function scrollToText(label: Label): Step {
  return async context => {
    await waitUntilLoaded(context);
    await findText(context, label).evaluate(element => element.scrollIntoView({ block: 'center' }));
  };
}

export function setSimulator(action: string, body: object): Step {
  return ({ server }) => controlSimulator(server, action, body);
}

export const waitUntilLoaded: Step = ({ page }) =>
  expect(page.getByRole('progressbar')).toHaveCount(0);

export const waitUntilLoading: Step = ({ page }) =>
  expect(page.getByRole('progressbar', { includeHidden: true }).first()).toBeAttached();

export const disconnectNetwork: Step = async context => {
  await waitUntilLoaded(context);
  await enableAirplaneMode(context.page);
  await waitForText('shell.offline.lastUpdated', { time: '' })(context);
};

export const waitForThread: Step = ({ page, t }) =>
  expect(page.getByPlaceholder(t('feedback.thread.replyPlaceholder'))).toBeVisible();

/** Changes a response while the app is open. The app refetches when it reconnects. */
export function reconnectWith(intercept: Interceptor): Step {
  return async context => {
    await disconnectNetwork(context);
    await intercept(context.page);
    await disableAirplaneMode(context.page);
  };
}

export function signInAs(email: string): Step {
  return ({ page, server }) => signIn(page, server, email);
}
