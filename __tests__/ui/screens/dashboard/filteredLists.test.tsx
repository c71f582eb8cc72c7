import { fireEvent, screen, within } from '@testing-library/react-native';

import { createFakeServices } from '~dev/fakes/fakeServices';
import { createMonitoredSpaces } from '~dev/monitoringFactories';

import { renderApp } from '../../../support/renderApp';

async function openCard(name, spaces) {
  await renderApp(createFakeServices(createMonitoredSpaces(spaces)));
  fireEvent.press(screen.getByRole('button', { name }));
  await screen.findByRole('button', { name: 'Back' });
}

const getRankedNames = () =>
  screen
    .getAllByRole('button', { name: /ppm/ })
    .map(row => within(row).getByText(/^(Archive|Lounge|Sales)$/).props.children);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('SpaceRankingScreen', () => {
  it('lists the highest value first and a stale one last', async () => {
    await openCard(/Highest CO₂/, [
      { name: 'Archive', reading: { co2Ppm: 3000 }, sensor: { status: 'offline' } },
      { name: 'Lounge', reading: { co2Ppm: 600 } },
      { name: 'Sales', reading: { co2Ppm: 900 } },
    ]);
    expect(getRankedNames()).toEqual(['Sales', 'Lounge', 'Archive']);
  });

  it('opens a space on the ranked metric', async () => {
    await openCard(/Highest PM2.5/, [{ name: 'Lounge' }]);
    fireEvent.press(screen.getByRole('button', { name: 'Lounge' }));
    expect(await screen.findByRole('radio', { name: 'PM2.5' })).toBeChecked();
  });
});

describe('DeviceListScreen', () => {
  const spaces = [
    {
      name: 'Lounge',
      sensor: { status: 'fault', faultCode: 'E5', lastSeen: '2025-03-04T04:41:00Z' },
    },
    { name: 'Sales', sensor: { status: 'offline', lastSeen: null } },
  ];

  it("shows a fault's code and its last-seen time in the site's time zone", async () => {
    await openCard(/Faults/, spaces);
    expect(screen.getByRole('button', { name: 'Lounge sensor' })).toHaveTextContent(
      /Last seen Mar 4 13:41.*E5/
    );
  });

  it('leaves offline devices out of the fault list', async () => {
    await openCard(/Faults/, spaces);
    expect(screen.queryByText('Sales sensor')).not.toBeOnTheScreen();
  });

  it('switches to the offline devices', async () => {
    await openCard(/Faults/, spaces);
    fireEvent.press(screen.getByRole('radio', { name: 'Offline (1)' }));
    expect(screen.getByRole('button', { name: 'Sales sensor' })).toHaveTextContent(
      /Never connected/
    );
  });

  it('says so when no device is in fault', async () => {
    await openCard(/Faults/, [{ name: 'Lounge' }]);
    expect(screen.getByRole('heading', { name: 'No faults' })).toBeOnTheScreen();
  });
});
