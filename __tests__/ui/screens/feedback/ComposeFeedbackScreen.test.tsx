import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';

import { createSpace } from '~dev/factories';
import { createFailure } from '~dev/fakes/fakeApi';

import { createDeferred } from '../../../support/createDeferred';
import { createFeedbackServices, OCCUPANT } from '../../../support/createFeedbackServices';
import { renderApp } from '../../../support/renderApp';

jest.useFakeTimers();

const SPACES = [createSpace(), createSpace({ id: 'space-2', name: 'Lounge', floor: '4F' })];

async function renderCompose({ params = { kind: 'hot' }, me = OCCUPANT } = {}) {
  const services = createFeedbackServices({ me, spaces: SPACES });
  await renderApp(services, { name: 'ComposeFeedback', params });
  return services;
}

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));
const getCommentField = () => screen.getByLabelText('Comment (optional)');
const enterComment = text => act(async () => fireEvent.changeText(getCommentField(), text));

it('sends "too hot" for the home space in two taps', async () => {
  const { services } = await renderApp(createFeedbackServices({ me: OCCUPANT }));

  await pressButton('Too hot');
  await pressButton('Send');

  expect(services.socket.sentDrafts).toMatchObject([{ spaceId: 'space-1', kind: 'hot' }]);
});

it('sends the corrected kind when the form is reopened during its closing animation', async () => {
  const { socket } = await renderCompose();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  fireEvent.press(screen.getByRole('button', { name: 'Too cold' }));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  await pressButton('Send');

  expect(socket.sentDrafts).toMatchObject([{ kind: 'cold' }]);
});

it("opens the server's thread after sending, whose id may differ from the draft's", async () => {
  const { api } = await renderCompose();

  await pressButton('Send');

  expect(await screen.findByText(/Sent to the facility team/)).toBeOnTheScreen();
  expect(api.getRequests('GET /feedback/{id}')).toEqual([{ path: { id: 'sent-feedback' } }]);
});

it('asks for the kind and the space when they are missing', async () => {
  await renderCompose({ params: {}, me: { ...OCCUPANT, homeSpaceId: null } });

  await pressButton('Send');

  expect(screen.getByText('Choose how it feels.')).toBeOnTheScreen();
  expect(screen.getByText('Say where you are.')).toBeOnTheScreen();
});

it('sends for the space that is chosen from the sheet', async () => {
  const { socket } = await renderCompose();

  await userEvent.press(screen.getByText('Change'));
  await userEvent.press(await screen.findByRole('radio', { name: /Lounge/ }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await pressButton('Send');

  expect(socket.sentDrafts).toMatchObject([{ spaceId: 'space-2' }]);
});

it('counts an emoji as one character', async () => {
  await renderCompose();

  await enterComment('🥵'.repeat(300));

  expect(screen.getByText('300 / 300')).toBeOnTheScreen();
});

it('refuses a comment of 301 characters', async () => {
  const { socket } = await renderCompose();
  await enterComment('a'.repeat(301));

  await pressButton('Send');

  expect(screen.getByText('Keep it to 300 characters.')).toBeOnTheScreen();
  expect(socket.sentDrafts).toEqual([]);
});

it('keeps the comment and says why when the send fails', async () => {
  const { socket } = await renderCompose();
  socket.setFeedbackHandler(() => createFailure('rate_limited', { status: 429 }));
  await enterComment('Since lunch');

  await pressButton('Send');

  expect(screen.getByText(/Too many attempts/)).toBeOnTheScreen();
  expect(getCommentField()).toHaveDisplayValue('Since lunch');
});

it('disables Send with its reason while offline', async () => {
  const { network } = await renderCompose();

  act(() => network.emit(false));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText(/You can send this when you're back online/)).toBeOnTheScreen();
});

it('shows the upload progress', async () => {
  const { api } = await renderCompose();
  api.setHandler('POST /feedback', () => createDeferred().promise);
  await pressButton('Photos');
  await pressButton('Send');

  act(() => api.getRequests('POST /feedback')[0].onUploadProgress(0.42));

  expect(screen.getByText('Uploading 42%')).toBeOnTheScreen();
});

it('sends only the text after the attachment is removed', async () => {
  const { socket } = await renderCompose();
  await pressButton('Camera');

  await pressButton('Remove attachment');
  await pressButton('Send');

  expect(socket.sentDrafts).toHaveLength(1);
});

describe('with the camera denied', () => {
  async function pressDeniedCamera() {
    const services = await renderCompose();
    services.permissions.statuses.camera = 'denied';
    await pressButton('Camera');
    await screen.findByText('Camera access is off');
    return services;
  }

  it('links to the system settings', async () => {
    const { permissions } = await pressDeniedCamera();

    await pressButton('Open Settings');

    expect(permissions.settingsOpenCount).toBe(1);
  });

  it('removes the explanation on return when the camera was granted', async () => {
    const { permissions, appState } = await pressDeniedCamera();

    permissions.statuses.camera = 'granted';
    await act(async () => appState.emit(true));

    expect(screen.queryByText('Camera access is off')).toBeNull();
  });
});

describe('with an unfinished comment', () => {
  async function leaveCompose(buttonNames) {
    await renderCompose();
    await enterComment('Since lunch');
    for (const name of buttonNames) await pressButton(name);
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await userEvent.press(screen.getByRole('tab', { name: 'Feedback' }));
  }

  it('resumes it from the Feedback tab', async () => {
    await leaveCompose(['Back']);

    await userEvent.press(screen.getByText('Finish your feedback'));

    expect(getCommentField()).toHaveDisplayValue('Since lunch');
  });

  it('discards it after confirmation', async () => {
    await leaveCompose(['Discard draft', 'Discard']);

    expect(screen.queryByText('Finish your feedback')).toBeNull();
  });
});

it('scrolls to the focused comment when the keyboard shrinks the form', async () => {
  await renderCompose();
  TextInput.prototype.isFocused.mockReturnValueOnce(true);
  fireEvent(getCommentField(), 'layout', { nativeEvent: { layout: { y: 280 } } });

  fireEvent(screen.getByRole('heading', { name: 'How does it feel?' }), 'layout');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 280, animated: false });
});
