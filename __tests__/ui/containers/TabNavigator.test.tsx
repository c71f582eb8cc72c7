import { screen, userEvent } from '@testing-library/react-native';

import { createUser } from '~dev/factories';
import { createFakeServices } from '~dev/fakes/fakeServices';

import { renderApp } from '../../support/renderApp';

jest.useFakeTimers();

const getTabLabels = () => screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel);

it('gives a manager all five tabs', async () => {
  await renderApp();

  expect(getTabLabels()).toEqual(['Dashboard', 'Spaces', 'Feedback', 'Control', 'Settings']);
});

it('gives an occupant only Spaces, Feedback and Settings', async () => {
  await renderApp(createFakeServices({ me: createUser({ role: 'occupant' }) }));

  expect(getTabLabels()).toEqual(['Spaces', 'Feedback', 'Settings']);
});

it('opens the screen of the pressed tab', async () => {
  await renderApp();

  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
