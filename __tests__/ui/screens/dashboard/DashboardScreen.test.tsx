import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  createDevice,
  createReadingEvent,
  createSite,
  createUnit,
  createUser,
} from '~dev/factories';
import { createFailure, createSuccess } from '~dev/fakes/fakeApi';
import { createFakeServices } from '~dev/fakes/fakeServices';
import { createMonitoredSpaces } from '~dev/monitoringFactories';

import { renderApp } from '../../../support/renderApp';

const FAIR_CO2_BANDS = { co2Ppm: 'fair', tvocPpb: 'good', pm10: 'good', pm25: 'good' };

const renderDashboard = spaces => renderApp(createFakeServices(createMonitoredSpaces(spaces)));
const getCard = name => screen.getByRole('button', { name });

const createManySpaces = count =>
  Array.from({ length: count }, (_, index) => ({
    name: `Room ${index}`,
    floor: index === 0 ? '2F' : '1F',
  }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('DashboardScreen', () => {
  it('averages the latest temperatures', async () => {
    await renderDashboard([
      { name: 'Lounge', reading: { tempC: 23 } },
      { name: 'Sales', reading: { tempC: 25.6 } },
    ]);
    expect(getCard(/Average temperature/)).toHaveTextContent('Average temperature24°C.3');
  });

  it('leaves a null metric out of its average', async () => {
    await renderDashboard([
      { name: 'Lounge', reading: { humidityPct: 50 } },
      { name: 'Sales', reading: { humidityPct: null } },
    ]);
    expect(getCard(/Humidity/)).toHaveTextContent('Humidity50%');
  });

  it.each(['offline', 'fault'])(
    'leaves a sensor whose status is %s out of the average',
    async status => {
      await renderDashboard([
        { name: 'Lounge', reading: { humidityPct: 40 } },
        { name: 'Sales', reading: { humidityPct: 80 }, sensor: { status } },
      ]);
      expect(getCard(/Humidity/)).toHaveTextContent('Humidity40%');
    }
  );

  it('names the live space with the highest CO2 and its band', async () => {
    await renderDashboard([
      { name: 'Lounge', reading: { co2Ppm: 600 } },
      { name: 'Sales', reading: { co2Ppm: 1500 }, metricBands: FAIR_CO2_BANDS },
      { name: 'Archive', reading: { co2Ppm: 3000 }, sensor: { status: 'offline' } },
    ]);
    expect(getCard(/Highest CO₂/)).toHaveTextContent(/1,500ppmSales · Fair/);
  });

  it('shows dashes when the site has no valid reading', async () => {
    await renderDashboard([{ name: 'Lounge', latestReading: null, airQuality: null }]);
    expect(getCard(/Average temperature/)).toHaveTextContent('Average temperature–');
    expect(getCard(/Highest CO₂/)).toHaveTextContent(/–No reading/);
  });

  it('does not count an unavailable unit as running', async () => {
    const units = [
      createUnit({ id: 'running' }),
      createUnit({ id: 'off', power: false }),
      createUnit({ id: 'unreachable', unavailableReason: 'controller_offline' }),
    ];
    await renderDashboard([{ name: 'Lounge', units }]);
    expect(getCard(/Running/)).toHaveTextContent(/Running1of 31 unavailable/);
  });

  it('counts devices in fault but not offline ones', async () => {
    await renderDashboard([
      { name: 'Lounge', sensor: { status: 'fault', faultCode: 'E5' } },
      { name: 'Sales', sensor: { status: 'offline' } },
    ]);
    expect(getCard(/Faults/)).toHaveTextContent(/Faults1deviceLounge sensor · E5/);
  });

  it('opens the offline devices from the Faults card when none is in fault', async () => {
    await renderDashboard([{ name: 'Sales', sensor: { status: 'offline' } }]);
    fireEvent.press(screen.getByText('1 offline'));
    expect(await screen.findByText('Sales sensor')).toBeOnTheScreen();
  });

  it('names a hub that is offline', async () => {
    const hub = createDevice({ kind: 'hub', name: 'Main hub', spaceId: null, status: 'offline' });
    await renderApp(createFakeServices({ devices: [hub] }));
    expect(screen.getByText('Main hub is offline')).toBeOnTheScreen();
  });

  it('shows a dash, not zero, when the open feedback count fails to load', async () => {
    const services = createFakeServices();
    services.api.setHandler('GET /feedback', () => createFailure('internal_error'));
    await renderApp(services);
    expect(getCard(/Open feedback/)).toHaveTextContent(/Open feedback–/);
  });

  it('shows how long the oldest open feedback has waited', async () => {
    const services = createFakeServices();
    const oldestOpenAt = new Date(Date.now() - 12 * 60_000).toISOString();
    services.api.setHandler('GET /feedback', () =>
      createSuccess({ items: [], nextCursor: null, openCount: 3, oldestOpenAt, unreadCount: 0 })
    );
    await renderApp(services);
    expect(getCard(/Open feedback/)).toHaveTextContent(/Oldest waiting 12 min3/);
  });

  it('shows the outdoor temperature', async () => {
    const outdoorWeather = { tempC: 31.2, humidityPct: 64, condition: 'sunny', at: '' };
    await renderApp(
      createFakeServices({ me: createUser({ site: createSite({ outdoorWeather }) }) })
    );
    expect(screen.getByText('31° outside')).toBeOnTheScreen();
  });

  it('updates when a reading arrives', async () => {
    const { services } = await renderDashboard([{ name: 'Lounge' }]);
    await act(async () => services.socket.emit('reading', createReadingEvent({ co2Ppm: 870 })));
    expect(getCard(/Highest CO₂/)).toHaveTextContent(/870/);
  });

  it('loads the site again on pull to refresh', async () => {
    const { services } = await renderDashboard([{ name: 'Lounge' }]);
    const { spaces } = createMonitoredSpaces([{ name: 'Library' }]);
    services.api.setHandler('GET /spaces', () => createSuccess(spaces));
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    expect(await screen.findByText('Library')).toBeOnTheScreen();
  });

  it('calls its values a saved copy while offline', async () => {
    const { services } = await renderDashboard([{ name: 'Lounge' }]);
    await act(async () => services.network.emit(false));
    expect(screen.getByText('1 space · saved copy')).toBeOnTheScreen();
  });

  it('opens a space from its tile', async () => {
    await renderDashboard([{ name: 'Lounge' }]);
    fireEvent.press(getCard('Lounge · 24.0 °C · Good'));
    expect(await screen.findByRole('heading', { name: 'Lounge' })).toBeOnTheScreen();
  });

  it('opens only the running units from their card', async () => {
    const units = [
      createUnit({ id: 'on', name: 'AC 1' }),
      createUnit({ id: 'off', name: 'AC 2', power: false }),
    ];
    await renderDashboard([{ name: 'Lounge', units }]);
    fireEvent.press(getCard(/Running/));
    expect(await screen.findByText('AC 1')).toBeOnTheScreen();
    expect(screen.queryByText('AC 2')).not.toBeOnTheScreen();
  });

  it('opens the Feedback tab from its card', async () => {
    await renderDashboard([{ name: 'Lounge' }]);
    fireEvent.press(getCard(/Open feedback/));
    expect(await screen.findByRole('heading', { name: 'Feedback' })).toBeOnTheScreen();
  });

  it('shows a tile for each of 20 spaces', async () => {
    await renderDashboard(createManySpaces(20));
    expect(screen.getAllByLabelText(/^Room \d+ · /)).toHaveLength(20);
  });

  it('summarizes each floor above 20 spaces', async () => {
    await renderDashboard(createManySpaces(21));
    expect(screen.queryByLabelText(/^Room \d+ · /)).not.toBeOnTheScreen();
    expect(getCard('1F')).toHaveTextContent(/20 good24\.0°/);
  });

  it("opens a floor's spaces from its summary", async () => {
    await renderDashboard(createManySpaces(21));
    fireEvent.press(getCard('2F'));
    expect(await screen.findByRole('radio', { name: '2F' })).toBeChecked();
  });

  it('explains a site without spaces', async () => {
    await renderDashboard([]);
    expect(screen.getByRole('heading', { name: 'No spaces yet' })).toBeOnTheScreen();
  });
});
