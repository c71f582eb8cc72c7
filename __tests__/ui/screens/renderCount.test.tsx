import { act } from '@testing-library/react-native';

import { createReadingEvent, createUser } from '~dev/factories';
import { createFakeServices } from '~dev/fakes/fakeServices';
import { createMonitoredSpaces } from '~dev/monitoringFactories';
import { AppText } from '~ui/presentation/AppText';

import { renderApp } from '../../support/renderApp';

// Every row and card has a title, so the calls of AppText show which of them rendered.
jest.mock('~ui/presentation/AppText', () => ({
  AppText: jest.fn(jest.requireActual('~ui/presentation/AppText').AppText),
}));

const SPACES = [{ name: 'Archive', reading: { pm25: 12 } }, { name: 'Lounge' }, { name: 'Sales' }];
const TITLES = [
  ...SPACES.map(space => space.name),
  'Hanbit Tower',
  'Spaces',
  'Average temperature',
  'Highest CO₂',
  'Highest PM2.5',
  'Running',
  'Faults',
  'Open feedback',
];

async function getTitlesRenderedByReading(services, reading) {
  AppText.mockClear();
  await act(async () =>
    services.socket.emit('reading', createReadingEvent({ spaceId: 'space-2', ...reading }))
  );
  return AppText.mock.calls.map(([props]) => props.children).filter(text => TITLES.includes(text));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('one reading', () => {
  it("renders only its space's tile and the affected dashboard card", async () => {
    const { services } = await renderApp(createFakeServices(createMonitoredSpaces(SPACES)));
    expect(await getTitlesRenderedByReading(services, { co2Ppm: 900 })).toEqual([
      'Lounge',
      'Highest CO₂',
    ]);
  });

  it("renders only its space's row in the list", async () => {
    const me = createUser({ role: 'occupant' });
    const { services } = await renderApp(
      createFakeServices({ me, ...createMonitoredSpaces(SPACES) })
    );
    expect(await getTitlesRenderedByReading(services, { tempC: 27 })).toEqual(['Lounge']);
  });
});
