import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createFeedbackServices, OCCUPANT } from '../support/createFeedbackServices';
import { launchApp, renderApp } from '../support/renderApp';
import { advanceTime, pressByRole, renderControl } from '../support/renderControl';

jest.useFakeTimers();

const TRANSITION_MS = 1000;

async function pressBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(TRANSITION_MS);
}

async function openComposeScreen() {
  await renderApp(createFeedbackServices({ me: OCCUPANT }));
  await pressByRole('button', 'Too hot');
}

const getCommentField = () => screen.getByLabelText('Comment (optional)');

it('returns from the code step to the e-mail step', async () => {
  await launchApp();
  fireEvent.changeText(screen.getByLabelText('Work e-mail'), 'manager@example.com');
  await act(async () => fireEvent(screen.getByLabelText('Work e-mail'), 'submitEditing'));
  expect(screen.queryByLabelText('Work e-mail')).toBeNull();

  await pressBack();

  expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('manager@example.com');
});

it('ends selection mode and stays on the Control tab', async () => {
  await renderControl();
  await pressByRole('button', 'Select');

  await pressBack();

  expect(screen.getByRole('button', { name: 'Select' })).toBeOnTheScreen();
});

it('closes a dialog before it ends selection mode', async () => {
  await renderControl();
  await pressByRole('button', 'Select');
  await pressByRole('checkbox', /Select all/);
  await pressByRole('button', /off/);

  await pressBack();

  expect(screen.getByRole('checkbox', { name: /Select all/ })).toBeChecked();
});

it('closes a sheet and stays on its screen', async () => {
  await openComposeScreen();
  await pressByRole('button', /Change/);
  expect(screen.queryByLabelText('Comment (optional)')).toBeNull();

  await pressBack();

  expect(getCommentField()).toBeOnTheScreen();
});

it('keeps an unsent comment for the next visit', async () => {
  await openComposeScreen();
  await act(async () => fireEvent.changeText(getCommentField(), 'Unsent'));

  await pressBack();

  await pressByRole('button', 'Too hot');
  expect(getCommentField()).toHaveDisplayValue('Unsent');
});
