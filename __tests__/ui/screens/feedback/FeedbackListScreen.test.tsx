import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createFailure } from '~dev/fakes/fakeApi';
import { createFeedback } from '~dev/feedbackFactories';

import { createDeferred } from '../../../support/createDeferred';
import { createFeedbackServices, OCCUPANT } from '../../../support/createFeedbackServices';
import { renderApp } from '../../../support/renderApp';

jest.useFakeTimers();

const OPEN = createFeedback({ comment: 'Comment A' });
const RESOLVED = createFeedback({ id: 'feedback-2', state: 'resolved', comment: 'Comment B' });

async function renderList(options = {}, listHandler = undefined) {
  const services = createFeedbackServices(options);
  if (listHandler) services.api.setHandler('GET /feedback', listHandler);
  await renderApp(services, { name: 'Tabs', params: { screen: 'FeedbackList' } });
  return services;
}

const getComments = () => screen.queryAllByText(/^Comment/).map(text => text.props.children);

it('starts a manager on the open threads', async () => {
  await renderList({ threads: [OPEN, RESOLVED] });

  expect(getComments()).toEqual(['Comment A']);
});

it('starts an occupant on all their threads', async () => {
  await renderList({ me: OCCUPANT, threads: [OPEN, RESOLVED] });

  expect(getComments()).toEqual(['Comment A', 'Comment B']);
});

it('filters by state', async () => {
  await renderList({ threads: [OPEN, RESOLVED] });

  await userEvent.press(screen.getByRole('radio', { name: 'Resolved' }));

  expect(getComments()).toEqual(['Comment B']);
});

it("returns to the open threads from the dashboard's card", async () => {
  await renderList({ threads: [OPEN, RESOLVED] });
  await userEvent.press(screen.getByRole('radio', { name: 'Resolved' }));
  await userEvent.press(screen.getByRole('tab', { name: 'Dashboard' }));

  await userEvent.press(screen.getByText('Open feedback'));

  expect(getComments()).toEqual(['Comment A']);
});

it('adds a new thread at the top as it arrives', async () => {
  const { socket } = await renderList({ threads: [OPEN] });
  const updatedAt = '2026-07-01T06:00:00.000Z';

  await act(async () =>
    socket.emit('feedback', createFeedback({ id: 'new', comment: 'Comment C', updatedAt }))
  );

  expect(getComments()).toEqual(['Comment C', 'Comment A']);
});

it('clears the unread marks after the thread was opened', async () => {
  await renderList({ threads: [{ ...OPEN, isUnread: true }] });

  await userEvent.press(screen.getByRole('img', { name: 'Unread' }));
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.queryByRole('img', { name: 'Unread' })).toBeNull();
  expect(screen.getByRole('tab', { name: 'Feedback' })).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const threads = Array.from({ length: 31 }, (_, index) => ({ ...OPEN, id: `feedback-${index}` }));
  const { api } = await renderList({ threads });

  await act(async () => fireEvent(screen.getAllByText('Comment A')[0], 'endReached'));

  expect(api.getRequests('GET /feedback').at(-1).query).toMatchObject({ cursor: '30' });
});

it('shows a skeleton while loading', async () => {
  await renderList({}, () => createDeferred().promise);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('invites an occupant without threads to send feedback', async () => {
  await renderList({ me: OCCUPANT });

  await userEvent.press(screen.getByRole('button', { name: 'Send feedback' }));

  expect(screen.getByRole('heading', { name: 'How does it feel?' })).toBeOnTheScreen();
});

it('loads the list on Retry after a failure', async () => {
  const { api } = await renderList({}, () => createFailure('internal_error', { status: 500 }));
  api.setHandler('GET /feedback', () => ({ ok: true, data: { items: [OPEN], nextCursor: null } }));

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(getComments()).toEqual(['Comment A']);
});
