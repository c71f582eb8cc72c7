import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createSuccess } from '~dev/fakes/fakeApi';
import { useSiteRefreshControl } from '~ui/hooks/useSiteRefreshControl';

import { createDeferred } from '../../support/createDeferred';
import { renderWithStore } from '../../support/renderApp';

const TwoControls = () => (
  <>
    {useSiteRefreshControl()}
    {useSiteRefreshControl()}
  </>
);

const listControls = () => screen.UNSAFE_getAllByType(RefreshControl).map(({ props }) => props);

async function pullFirstControl() {
  const { services } = await renderWithStore(<TwoControls />);
  const response = createDeferred();
  services.api.setHandler('GET /presets', () => response.promise);
  await act(async () => listControls()[0].onRefresh());
  return response;
}

it('spins only on the list that was pulled', async () => {
  await pullFirstControl();

  expect(listControls().map(control => control.refreshing)).toEqual([true, false]);
});

it('stops when the site has loaded', async () => {
  const response = await pullFirstControl();

  await act(async () => response.resolve(createSuccess([])));

  expect(listControls()[0].refreshing).toBe(false);
});
