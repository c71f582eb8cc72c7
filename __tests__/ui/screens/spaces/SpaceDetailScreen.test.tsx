import { fireEvent, screen } from '@testing-library/react-native';

import { lightPalette } from '~common/theme/palettes';
import { createSite, createUnit, createUser } from '~dev/factories';
import { createFakeServices } from '~dev/fakes/fakeServices';
import { createMonitoredSpaces } from '~dev/monitoringFactories';

import { renderApp } from '../../../support/renderApp';

const GOOD_BANDS = { co2Ppm: 'good', tvocPpb: 'good', pm10: 'good', pm25: 'good' };
const FAIR_CO2 = {
  reading: { co2Ppm: 1500 },
  metricBands: { ...GOOD_BANDS, co2Ppm: 'fair' },
  airQuality: 'fair',
};

const renderSpace = (space, me = createUser()) =>
  renderApp(createFakeServices({ me, ...createMonitoredSpaces([{ name: 'Lounge', ...space }]) }), {
    name: 'SpaceDetail',
    params: { spaceId: 'space-1' },
  });

const getTile = name => screen.getByRole('radio', { name });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('SpaceDetailScreen', () => {
  it.each([
    ['Temperature', /25\.6°C/],
    ['Humidity', /52%/],
    ['CO₂', /640ppm/],
    ['TVOC', /210ppb/],
    ['PM2.5', /9µg\/m³/],
    ['PM10', /18µg\/m³/],
  ])('shows the %s reading', async (name, expected) => {
    await renderSpace({
      reading: { tempC: 25.6, humidityPct: 52, co2Ppm: 640, tvocPpb: 210, pm25: 9, pm10: 18 },
    });
    expect(getTile(name)).toHaveTextContent(expected);
  });

  it('marks a metric with the band from the server', async () => {
    await renderSpace(FAIR_CO2);
    expect(getTile('CO₂')).toHaveTextContent(/Fair/);
  });

  it('opens on the metric that sets the air quality', async () => {
    await renderSpace(FAIR_CO2);
    expect(getTile('CO₂')).toBeChecked();
  });

  it('shows a null metric as a dash without a band', async () => {
    await renderSpace({ reading: { co2Ppm: null }, metricBands: { ...GOOD_BANDS, co2Ppm: null } });
    expect(getTile('CO₂')).toHaveTextContent('CO₂–');
  });

  it("greys an offline sensor's readings and gives their time", async () => {
    await renderSpace({
      sensor: { status: 'offline' },
      reading: { co2Ppm: 640, at: '2025-03-04T04:41:00Z' },
    });
    expect(screen.getByText('640')).toHaveStyle({ color: lightPalette.muted });
    expect(screen.getByText('These are its last readings, from Mar 4 13:41.')).toBeOnTheScreen();
  });

  it('shows the outdoor weather', async () => {
    const outdoorWeather = { tempC: 31.2, humidityPct: 64, condition: 'sunny', at: '' };
    await renderSpace({}, createUser({ site: createSite({ outdoorWeather }) }));
    expect(screen.getByText('31.2 °C outside')).toBeOnTheScreen();
    expect(screen.getByText('Sunny · Humidity 64%')).toBeOnTheScreen();
  });

  it('lets a manager open a unit', async () => {
    await renderSpace({ units: [createUnit({ name: 'Lounge AC' })] });
    fireEvent.press(screen.getByRole('button', { name: 'Lounge AC' }));
    expect(await screen.findByRole('heading', { name: 'Lounge AC' })).toBeOnTheScreen();
  });

  it("shows an occupant a unit's settings without a way to open it", async () => {
    await renderSpace(
      { units: [createUnit({ name: 'Lounge AC' })] },
      createUser({ role: 'occupant' })
    );
    expect(screen.getByText('Cool · 24 °C · Auto fan')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Lounge AC' })).not.toBeOnTheScreen();
  });

  it('opens the feedback form', async () => {
    await renderSpace({});
    fireEvent.press(screen.getByRole('button', { name: 'Send feedback' }));
    expect(await screen.findByRole('radio', { name: 'Too hot' })).toBeOnTheScreen();
  });

  it('explains a space that was deleted', async () => {
    await renderApp(createFakeServices(), { name: 'SpaceDetail', params: { spaceId: 'deleted' } });
    expect(screen.getByRole('heading', { name: 'This space was removed' })).toBeOnTheScreen();
  });
});
