import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createDevice } from '~dev/factories';
import { createFailure } from '~dev/fakes/fakeApi';
import { createFeedback, createMessage, createNotification } from '~dev/feedbackFactories';

import { createFeedbackServices, OCCUPANT } from '../../../support/createFeedbackServices';
import { renderApp } from '../../../support/renderApp';

jest.useFakeTimers();

const attachmentUrl = '/feedback/feedback-1/attachment';
const PHOTO = { kind: 'photo', name: 'photo.jpg', mimeType: 'image/jpeg', sizeBytes: 1000 };
const FILE = { kind: 'file', name: 'log.csv', mimeType: 'text/csv', sizeBytes: 1000 };
const AUTHENTICATED_SOURCE = {
  uri: `https://mildair.example.com${attachmentUrl}`,
  headers: { Authorization: 'Bearer stored-token' },
};

async function renderThread(overrides = {}, options = {}) {
  const services = createFeedbackServices({ threads: [createFeedback(overrides)], ...options });
  await renderApp(services, { name: 'FeedbackThread', params: { feedbackId: 'feedback-1' } });
  return services;
}

const pressButton = name => userEvent.press(screen.getByRole('button', { name }));

async function sendReply(body) {
  fireEvent.changeText(screen.getByLabelText('Reply'), body);
  await pressButton('Send reply');
}

it("shows the space's current readings", async () => {
  await renderThread();

  expect(screen.getByText('24.0 °C · 48% · 600 ppm')).toBeOnTheScreen();
});

it('does not present the reading of an offline sensor as current', async () => {
  await renderThread({}, { devices: [createDevice({ status: 'offline' })] });

  expect(screen.getByText('No current reading')).toBeOnTheScreen();
});

it('shows a message as it arrives', async () => {
  const { socket } = await renderThread();

  act(() => socket.emit('message', createMessage({ body: 'On my way.' })));

  expect(screen.getByText('On my way.')).toBeOnTheScreen();
});

it('shows why no suggestion was made', async () => {
  const body = 'The air conditioner is already at its lowest setting.';

  await renderThread({}, { messages: [createMessage({ authorId: 'ai', authorName: null, body })] });

  expect(screen.getByText(/^Mildair AI/)).toBeOnTheScreen();
  expect(screen.getByText(body)).toBeOnTheScreen();
});

it('shows a sent reply once, although its event also arrives', async () => {
  const { api, socket } = await renderThread();

  await sendReply('Thanks');
  const [{ body }] = api.getRequests('POST /feedback/{id}/messages');
  act(() => socket.emit('message', createMessage(body)));

  expect(screen.getAllByText('Thanks')).toHaveLength(1);
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('');
});

it('retries a failed reply with the same text and id', async () => {
  const { api } = await renderThread();
  api.setHandler('POST /feedback/{id}/messages', () => createFailure('internal_error'));
  await sendReply('Thanks');

  await pressButton('Send reply');

  const [first, second] = api.getRequests('POST /feedback/{id}/messages');
  expect(second).toEqual(first);
  expect(screen.getByRole('alert')).toHaveTextContent(/ran into a problem/);
});

it.each([' ', 'a'.repeat(1001)])('does not send a blank or overlong reply (%#)', async body => {
  const { api } = await renderThread();

  await sendReply(body);

  expect(api.getRequests('POST /feedback/{id}/messages')).toEqual([]);
});

it('shows an occupant a suggested thread as open, without actions', async () => {
  await renderThread({ state: 'suggested' }, { me: OCCUPANT });

  expect(screen.getByText('Open')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark as resolved' })).toBeNull();
});

it("opens the photo full screen with the session's token", async () => {
  await renderThread({ attachment: PHOTO, attachmentUrl });

  await pressButton('View photo');

  expect(screen.getByRole('heading', { name: 'Photo' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Attached photo').props.source).toMatchObject([
    AUTHENTICATED_SOURCE,
  ]);
});

it('keeps the photo out of the disk cache', async () => {
  await renderThread({ attachment: PHOTO, attachmentUrl });

  expect(screen.getByLabelText('Attached photo')).toHaveProp('cachePolicy', 'memory');
});

it('hands a file to the share sheet', async () => {
  const { attachmentFiles } = await renderThread({ attachment: FILE, attachmentUrl });

  await pressButton('Share log.csv');

  expect(attachmentFiles.sharedFiles).toEqual([{ ...FILE, ...AUTHENTICATED_SOURCE }]);
});

it('says so when a file cannot be downloaded', async () => {
  const { attachmentFiles } = await renderThread({ attachment: FILE, attachmentUrl });
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(attachmentFiles, 'share').mockRejectedValue(new Error('status 500'));

  await pressButton('Share log.csv');

  expect(screen.getByText(/Couldn't download it/)).toBeOnTheScreen();
});

it('explains a thread that does not exist', async () => {
  await renderThread({}, { threads: [] });

  expect(screen.getByRole('heading', { name: 'This feedback is gone' })).toBeOnTheScreen();
});

it('opens once from a notification that was tapped while the app was closed', async () => {
  const services = createFeedbackServices({ threads: [createFeedback()] });
  services.push.launchMessage = createNotification();
  await renderApp(services);
  await screen.findByRole('heading', { name: 'Too hot' });

  await pressButton('Back');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
});
