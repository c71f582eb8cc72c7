import { screen } from '@testing-library/react-native';

import { createFakeServices } from '~dev/fakes/fakeServices';
import { navigationRequested } from '~features/Navigation/navigationSlice';

import { renderApp } from '../../support/renderApp';
import { advanceTime, pressByRole, runAndFlush } from '../../support/renderControl';

jest.useFakeTimers();

it('hides a dialog when another screen opens above its own', async () => {
  const { store } = await renderApp(createFakeServices(), {
    name: 'Tabs',
    params: { screen: 'Control' },
  });
  await pressByRole('button', 'All off');
  expect(screen.getByText('Turn off 1 unit?')).toBeOnTheScreen();

  await runAndFlush(() => store.dispatch(navigationRequested({ name: 'ComposeFeedback' })));
  await advanceTime(1000);

  expect(screen.queryByText('Turn off 1 unit?')).toBeNull();
});
