import { act, screen } from '@testing-library/react-native';

import { launchApp, renderApp } from '../../support/renderApp';
import { restartWithoutServer } from '../../support/restartWithoutServer';
import { startStore } from '../../support/startStore';

jest.useFakeTimers();

const queryBanner = () => screen.queryByRole('alert', { name: /Offline/ });

it('shows the cache without a banner while reachability is unknown', async () => {
  const { services } = await startStore();

  await launchApp(restartWithoutServer(services));

  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
  expect(queryBanner()).toBeNull();
});

it("gives the time of the last update in the site's time zone", async () => {
  jest.setSystemTime(new Date('2026-07-01T04:52:00Z'));
  const { services } = await renderApp();
  await act(() => jest.advanceTimersByTimeAsync(10 * 60_000));

  await act(async () => services.network.emit(false));

  expect(queryBanner()).toHaveTextContent(/Last updated 13:52/);
});

it('shows the banner when the network is up and the socket drops', async () => {
  const { services } = await renderApp();
  await act(async () => services.network.emit(true));

  await act(async () => services.socket.setServerUp(false));

  expect(queryBanner()).toBeOnTheScreen();
});

it('removes the banner when the socket reconnects', async () => {
  const { services } = await renderApp();
  await act(async () => services.socket.setServerUp(false));

  await act(async () => services.socket.setServerUp(true));

  expect(queryBanner()).toBeNull();
});
