import { act, screen } from '@testing-library/react-native';

import { createFailure, createSuccess } from '~dev/fakes/fakeApi';
import { createFakeServices } from '~dev/fakes/fakeServices';

import { renderApp } from '../../../support/renderApp';

const NOW = Date.parse('2027-07-14T09:59:50Z');
const EVENING = {
  scheduleName: 'Evening',
  at: '2027-07-14T10:00:00.000Z',
  presetId: null,
  spaceIds: null,
};
const MORNING = {
  scheduleName: 'Morning',
  at: '2027-07-14T23:30:00.000Z',
  presetId: 'preset-1',
  spaceIds: ['space-1'],
};

async function renderControl(result) {
  const services = createFakeServices();
  services.api.setHandler('GET /schedules/next', () => result);
  await renderApp(services, { name: 'Tabs', params: { screen: 'Control' } });
  return services;
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe('next scheduled action', () => {
  it("shows a time of today in the site's time zone", async () => {
    await renderControl(createSuccess({ nextAction: EVENING }));
    expect(await screen.findByText('Next: turn off, 19:00')).toBeOnTheScreen();
  });

  it('names the preset, the date and a single space', async () => {
    await renderControl(createSuccess({ nextAction: MORNING }));
    expect(await screen.findByText('Next: Summer preset, Jul 15 08:30')).toBeOnTheScreen();
    expect(screen.getByText('Morning · Board room')).toBeOnTheScreen();
  });

  it('moves on once the action is past', async () => {
    const { api } = await renderControl(createSuccess({ nextAction: EVENING }));
    await screen.findByText('Evening · All spaces');
    api.setHandler('GET /schedules/next', () => createSuccess({ nextAction: MORNING }));
    await act(() => jest.advanceTimersByTimeAsync(30_000));
    expect(await screen.findByText('Morning · Board room')).toBeOnTheScreen();
  });

  it('says so when it cannot be loaded', async () => {
    await renderControl(createFailure('internal_error'));
    expect(await screen.findByText("Couldn't load the schedule")).toBeOnTheScreen();
  });
});
