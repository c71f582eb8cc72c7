import { act, fireEvent, screen } from '@testing-library/react-native';

import { createCommandServer } from './createCommandServer';
import { renderApp } from './renderApp';
import { EVENT_BATCH_MS } from './startCommandStore';

export const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Runs `action`, then lets the app apply the responses and events that it causes. */
export async function runAndFlush(action) {
  await act(async () => action());
  await advanceTime(2 * EVENT_BATCH_MS);
}

export const pressByRole = (role, name) =>
  runAndFlush(() => fireEvent.press(screen.getByRole(role, { name })));

async function renderDestination(destination, unitOverrides, site) {
  const server = createCommandServer(unitOverrides, site);
  await renderApp(server.services, destination);
  await advanceTime(EVENT_BATCH_MS);
  return server;
}

/** Renders the Control tab against `createCommandServer`. The test needs fake timers. */
export const renderControl = (unitOverrides, { params, ...site } = {}) =>
  renderDestination({ name: 'Tabs', params: { screen: 'Control', params } }, unitOverrides, site);

export const renderUnitDetail = (unit = {}, site = {}) =>
  renderDestination({ name: 'UnitDetail', params: { unitId: 'unit-1' } }, [unit], site);
