import { fireEvent, screen } from '@testing-library/react-native';

import { lightPalette } from '~common/theme/palettes';
import { createUser } from '~dev/factories';
import { createFakeServices } from '~dev/fakes/fakeServices';
import { createMonitoredSpaces } from '~dev/monitoringFactories';

import { renderApp } from '../../../support/renderApp';

const SPACES = [
  { name: 'Sky lounge', floor: '13F' },
  { name: 'Board room', floor: '3F', airQuality: 'poor' },
  { name: '3F overflow', floor: '4F', sensor: { status: 'offline' } },
  { name: 'Garage', floor: 'B1' },
];
const OCCUPANT = createUser({ role: 'occupant', homeSpaceId: 'space-2' });

const renderSpaces = (spaces, me = createUser()) =>
  renderApp(createFakeServices({ me, ...createMonitoredSpaces(spaces) }), {
    name: 'Tabs',
    params: { screen: 'Spaces' },
  });

const getListedNames = () =>
  screen
    .queryAllByText(new RegExp(`^(${SPACES.map(space => space.name).join('|')})$`))
    .map(text => text.props.children);

const enterQuery = query =>
  fireEvent.changeText(screen.getByLabelText('Search by name or floor'), query);
const selectChip = name => fireEvent.press(screen.getByRole('radio', { name }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('SpacesScreen', () => {
  it('lists spaces from the lowest floor up', async () => {
    await renderSpaces(SPACES);
    expect(getListedNames()).toEqual(['Garage', 'Board room', '3F overflow', 'Sky lounge']);
  });

  it("shows a space's air quality, humidity and temperature", async () => {
    await renderSpaces([
      { name: 'Lounge', airQuality: 'fair', reading: { tempC: 26.1, humidityPct: 58 } },
    ]);
    expect(screen.getByRole('button', { name: 'Lounge' })).toHaveTextContent(/Fair.*58%26°C\.1/);
  });

  it('keeps only floor 3F for the query 3F', async () => {
    await renderSpaces(SPACES);
    enterQuery('3F');
    expect(getListedNames()).toEqual(['Board room']);
  });

  it('finds a space by part of its name', async () => {
    await renderSpaces(SPACES);
    enterQuery('lou');
    expect(getListedNames()).toEqual(['Sky lounge']);
  });

  it('offers a way back to all spaces when nothing matches', async () => {
    await renderSpaces(SPACES);
    selectChip('4F');
    enterQuery('kitchen');
    fireEvent.press(screen.getByRole('button', { name: 'Show all spaces' }));
    expect(getListedNames()).toHaveLength(SPACES.length);
  });

  it('filters by a floor chip', async () => {
    await renderSpaces(SPACES);
    selectChip('B1');
    expect(getListedNames()).toEqual(['Garage']);
  });

  it('lists poor air and silent sensors under Needs attention', async () => {
    await renderSpaces(SPACES);
    selectChip('Needs attention');
    expect(getListedNames()).toEqual(['Board room', '3F overflow']);
  });

  it('says so when nothing needs attention', async () => {
    await renderSpaces([{ name: 'Lounge' }]);
    selectChip('Needs attention');
    expect(screen.getByRole('heading', { name: 'All clear' })).toBeOnTheScreen();
  });

  it.each([
    ['offline', 'Offline since Mar 4 13:41'],
    ['fault', 'Sensor fault · Mar 4 13:41'],
  ])(
    'replaces the band with the time of the last reading when the sensor status is %s',
    async (status, label) => {
      await renderSpaces([
        { name: 'Lounge', sensor: { status }, reading: { at: '2025-03-04T04:41:00Z' } },
      ]);
      expect(screen.getByText(label)).toBeOnTheScreen();
      expect(screen.queryByText('Good')).not.toBeOnTheScreen();
    }
  );

  it("greys an offline sensor's temperature", async () => {
    await renderSpaces([
      { name: 'Lounge', sensor: { status: 'offline' }, reading: { tempC: 21.5 } },
    ]);
    expect(screen.getByText('21')).toHaveStyle({ color: lightPalette.muted });
  });

  it('shows a dash for a space without a sensor', async () => {
    await renderSpaces([{ name: 'Lounge', sensorId: null, latestReading: null, airQuality: null }]);
    expect(screen.getByRole('button', { name: 'Lounge' })).toHaveTextContent('LoungeNo sensor–');
  });

  it("shows an occupant's home space first", async () => {
    await renderSpaces(SPACES, OCCUPANT);
    expect(getListedNames()[0]).toBe('Board room');
  });

  it('hides the home space card during a search', async () => {
    await renderSpaces(SPACES, OCCUPANT);
    enterQuery('gar');
    expect(getListedNames()).toEqual(['Garage']);
  });

  it('starts feedback of the chosen kind from the home space card', async () => {
    await renderSpaces(SPACES, OCCUPANT);
    fireEvent.press(screen.getByRole('button', { name: 'Too cold' }));
    expect(await screen.findByRole('radio', { name: 'Too cold' })).toBeChecked();
  });
});
