import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createReadingEvent } from '~dev/factories';
import { createFailure, createSuccess } from '~dev/fakes/fakeApi';
import { createFakeServices } from '~dev/fakes/fakeServices';
import { createHistoryReading } from '~dev/monitoringFactories';

import { renderApp } from '../../../support/renderApp';

const ENDPOINT = 'GET /spaces/{id}/readings';
const HISTORY = [
  createHistoryReading({ at: '2026-07-14T23:00:00Z', tempC: 22, co2Ppm: 450 }),
  createHistoryReading({ at: '2026-07-15T00:00:00Z', tempC: 23, co2Ppm: 700 }),
  createHistoryReading({ at: '2026-07-15T04:00:00Z', tempC: 25, co2Ppm: 900, isAfterGap: true }),
  createHistoryReading({ at: '2026-07-15T05:00:00Z', tempC: 26, co2Ppm: 1500 }),
];

function renderChart(respond = () => createSuccess(HISTORY)) {
  const services = createFakeServices();
  services.api.setHandler(ENDPOINT, respond);
  return renderApp(services, { name: 'SpaceDetail', params: { spaceId: 'space-1' } });
}

const selectOption = name => act(async () => fireEvent.press(screen.getByRole('radio', { name })));

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-07-15T05:20:00Z') }));
afterEach(() => jest.useRealTimers());

describe('history chart', () => {
  it('charts the metric of the selected tile', async () => {
    await renderChart();
    await selectOption('CO₂');
    expect(screen.getByText('450 – 1,500 ppm')).toBeOnTheScreen();
  });

  it('draws no line across a gap', async () => {
    await renderChart();
    expect(screen.getByTestId('chart-line').props.d).toMatch(/^M[^M]+M[^M]+$/);
  });

  it("reads the touched value with its time in the site's time zone", async () => {
    await renderChart();
    act(() => fireGestureHandler(getByGestureTestId('chart-tap'), [{ x: 0 }]));
    expect(screen.getByText('08:00 · 22.0 °C')).toBeOnTheScreen();
  });

  it('follows a drag', async () => {
    await renderChart();
    const positions = [{ x: 0 }, { x: 0 }, { x: 1000 }];
    act(() => fireGestureHandler(getByGestureTestId('chart-drag'), positions));
    expect(screen.getByText('14:00 · 26.0 °C')).toBeOnTheScreen();
  });

  it('steps through values for a screen reader', async () => {
    await renderChart();
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '13:00 · 25.0 °C' });
  });

  it('loads 24 hours first and then the selected range', async () => {
    const { services } = await renderChart();
    await selectOption('30 days');
    expect(services.api.getRequests(ENDPOINT).map(({ query }) => query.hours)).toEqual([24, 720]);
  });

  it('loads again when a reading of a later minute arrives', async () => {
    const { services } = await renderChart();
    services.api.setHandler(ENDPOINT, () =>
      createSuccess([...HISTORY, createHistoryReading({ tempC: 28 })])
    );
    await act(async () =>
      services.socket.emit('reading', createReadingEvent({ at: '2026-07-15T05:21:00.000Z' }))
    );
    expect(screen.getByText('22.0 – 28.0 °C')).toBeOnTheScreen();
  });

  it('keeps the chart when a later load fails', async () => {
    const { services } = await renderChart();
    services.api.setHandler(ENDPOINT, () => createFailure('offline'));
    await act(async () => services.network.emit(false));
    expect(screen.getByText('22.0 – 26.0 °C')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    await renderChart(() => new Promise(() => undefined));
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('says so when the period has no readings', async () => {
    await renderChart(() => createSuccess([]));
    expect(screen.getByText('No readings in this period.')).toBeOnTheScreen();
  });

  it('shows the chart after a failed load is retried', async () => {
    const { services } = await renderChart(() => createFailure('internal_error'));
    services.api.setHandler(ENDPOINT, () => createSuccess(HISTORY));
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Retry' })));
    expect(screen.getByText('22.0 – 26.0 °C')).toBeOnTheScreen();
  });
});
