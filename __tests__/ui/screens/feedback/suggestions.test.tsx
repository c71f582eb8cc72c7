import { act, screen, userEvent } from '@testing-library/react-native';

import { createFailure, createSuccess } from '~dev/fakes/fakeApi';
import { createFeedback, createSuggestion } from '~dev/feedbackFactories';

import { createFeedbackServices } from '../../../support/createFeedbackServices';
import { renderApp } from '../../../support/renderApp';

jest.useFakeTimers();

const APPLY = 'POST /suggestions/{id}/apply';
const { current: COOLING } = createSuggestion();

const createSuggested = (overrides = {}) =>
  createFeedback({ state: 'suggested', suggestion: createSuggestion(overrides) });

async function renderSuggestion(overrides = {}) {
  const services = createFeedbackServices({ threads: [createSuggested(overrides)] });
  services.api.setHandler(APPLY, () => createSuccess(createSuggested({ isApplying: true })));
  await renderApp(services, { name: 'FeedbackThread', params: { feedbackId: 'feedback-1' } });
  return services;
}

const getButton = name => screen.getByRole('button', { name });
const pressButton = name => userEvent.press(getButton(name));

describe('the card', () => {
  it('shows the setpoint change with its reason', async () => {
    await renderSuggestion();

    expect(screen.getByRole('img', { name: '24 °C to 23 °C' })).toBeOnTheScreen();
    expect(screen.getByText('Lower Board room AC 1 by 1 °C.')).toBeOnTheScreen();
  });

  it('shows the fan change when the setpoint stays', async () => {
    await renderSuggestion({ proposed: { ...COOLING, fan: 'high' } });

    expect(screen.getByRole('img', { name: 'Auto fan to High fan' })).toBeOnTheScreen();
  });

  it('says when it turns the unit on and changes its mode', async () => {
    await renderSuggestion({ current: { ...COOLING, power: false, mode: 'fan' } });

    expect(screen.getByText('Turn on')).toBeOnTheScreen();
    expect(screen.getByText('Cool')).toBeOnTheScreen();
  });

  it('says when opposite feedback is open', async () => {
    await renderSuggestion({ warnings: [{ code: 'opposite_feedback', text: 'Someone is cold.' }] });

    expect(screen.getByText('Someone is cold.')).toBeOnTheScreen();
  });

  it('leads with "Mark as resolved" after a recent suggestion of the same kind', async () => {
    await renderSuggestion({ warnings: [{ code: 'recently_applied', text: 'Just applied.' }] });

    const labels = screen
      .getAllByText(/^(Mark as resolved|Apply)/)
      .map(text => text.props.children);
    expect(labels).toEqual(['Mark as resolved', 'Apply anyway']);
  });

  it('disables every action while offline', async () => {
    const { network } = await renderSuggestion();

    act(() => network.emit(false));

    for (const name of ['Apply', 'Dismiss', 'Mark as resolved'])
      expect(getButton(name)).toBeDisabled();
  });
});

describe('Apply', () => {
  it('leaves the thread open until the unit confirms', async () => {
    await renderSuggestion();

    await pressButton('Apply');

    expect(screen.getByText(/Waiting for the air conditioner/)).toBeOnTheScreen();
    expect(screen.getByText('Suggested')).toBeOnTheScreen();
  });

  it('shows the thread as resolved when the unit confirms', async () => {
    const { socket, haptics } = await renderSuggestion();
    await pressButton('Apply');

    await act(async () => socket.emit('feedback', createFeedback({ state: 'resolved' })));

    expect(screen.getByText('Resolved')).toBeOnTheScreen();
    expect(haptics.playedEffects).toEqual(['success']);
  });

  it('is available again when the command fails', async () => {
    const { socket } = await renderSuggestion();
    await pressButton('Apply');

    await act(async () => socket.emit('feedback', createSuggested()));

    expect(getButton('Apply')).toBeEnabled();
  });

  it('stops waiting when the connection is lost', async () => {
    const { network } = await renderSuggestion();
    await pressButton('Apply');

    act(() => network.emit(false));

    expect(getButton('Apply')).not.toBeBusy();
  });

  it('shows the recomputed suggestion in place of an outdated one', async () => {
    const { api, threads } = await renderSuggestion();
    api.setHandler(APPLY, () => createFailure('suggestion_outdated', { status: 409 }));
    threads[0] = createSuggested({
      id: 'suggestion-2',
      current: { ...COOLING, setpointC: 26 },
      proposed: { ...COOLING, setpointC: 25 },
    });

    await pressButton('Apply');

    expect(screen.getByText(/the suggestion was updated/)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: '26 °C to 25 °C' })).toBeOnTheScreen();
  });

  it('says so when another manager was first', async () => {
    const { api } = await renderSuggestion();
    api.setHandler(APPLY, () => createFailure('suggestion_handled', { status: 409 }));

    await pressButton('Apply');

    expect(screen.getByText(/already been handled/)).toBeOnTheScreen();
  });
});

it('dismisses the suggestion after confirmation', async () => {
  const { api } = await renderSuggestion();
  api.setHandler('POST /suggestions/{id}/dismiss', () =>
    createSuccess(createFeedback({ state: 'dismissed' }))
  );

  await pressButton('Dismiss');
  await pressButton('Dismiss feedback');

  expect(api.getRequests('POST /suggestions/{id}/dismiss')).toEqual([
    { path: { id: 'suggestion-1' } },
  ]);
  expect(screen.getByText('Dismissed')).toBeOnTheScreen();
});

it('resolves a thread by hand', async () => {
  const { api } = await renderSuggestion();
  api.setHandler('POST /feedback/{id}/resolve', () =>
    createSuccess(createFeedback({ state: 'resolved' }))
  );

  await pressButton('Mark as resolved');

  expect(screen.getByText('Resolved')).toBeOnTheScreen();
});
