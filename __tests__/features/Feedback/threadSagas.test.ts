import { createSuccess } from '~dev/fakes/fakeApi';
import { createFeedback, createMessage, createSuggestion } from '~dev/feedbackFactories';
import { refetchRequested } from '~features/Connectivity/connectivitySlice';
import { decisionMade, threadClosed, threadOpened } from '~features/Feedback/conversationsSlice';
import {
  selectConversation,
  selectFeedbackSummary,
  selectListedThreadIds,
  selectThreadById,
} from '~features/Feedback/feedbackSelectors';
import { listRequested } from '~features/Feedback/threadsSlice';

import { createDeferred } from '../../support/createDeferred';
import { createFeedbackServices } from '../../support/createFeedbackServices';
import { startStore } from '../../support/startStore';

jest.useFakeTimers();

const feedbackId = 'feedback-1';
const OPEN_LIST = listRequested({ filter: 'open', request: 'load' });

const flushSagas = () => jest.advanceTimersByTimeAsync(1000);

const createThreads = count =>
  Array.from({ length: count }, (_, index) => createFeedback({ id: `feedback-${index}` }));

async function startWithThreads(threads, ...actions) {
  const { store, services } = await startStore(createFeedbackServices({ threads }));
  for (const action of actions) {
    store.dispatch(action);
    await flushSagas();
  }
  return { store, services, getOpenIds: () => selectListedThreadIds(store.getState(), 'open') };
}

describe('the list', () => {
  it('keeps the pages that were loaded when it refetches', async () => {
    const nextPage = listRequested({ filter: 'open', request: 'nextPage' });

    const { getOpenIds } = await startWithThreads(
      createThreads(70),
      OPEN_LIST,
      nextPage,
      refetchRequested()
    );

    expect(getOpenIds()).toHaveLength(60);
  });

  it('drops a thread that was resolved while events were missed', async () => {
    const { store, services, getOpenIds } = await startWithThreads([createFeedback()], OPEN_LIST);
    services.threads[0] = createFeedback({ state: 'resolved' });

    store.dispatch(refetchRequested());
    await flushSagas();

    expect(getOpenIds()).toEqual([]);
  });

  it('lets no slow response overwrite a newer event', async () => {
    const { store, services, getOpenIds } = await startWithThreads([]);
    const response = createDeferred();
    services.api.setHandler('GET /feedback', () => response.promise);
    store.dispatch(OPEN_LIST);

    services.socket.emit('feedback', createFeedback({ state: 'resolved' }));
    services.socket.emit('feedback', createFeedback({ id: 'feedback-2' }));
    response.resolve(createSuccess({ items: [createFeedback()], nextCursor: null }));
    await flushSagas();

    expect(getOpenIds()).toEqual(['feedback-2']);
  });
});

describe('the counts', () => {
  it('follow the server after an event', async () => {
    const { store, services } = await startWithThreads([]);
    services.threads.push(createFeedback({ isUnread: true }));

    services.socket.emit('feedback', services.threads[0]);
    await flushSagas();

    expect(selectFeedbackSummary(store.getState())).toMatchObject({ openCount: 1, unreadCount: 1 });
  });

  it('load at most twice for a burst of events', async () => {
    const { services } = await startWithThreads([], refetchRequested());
    const earlierCount = services.api.getRequests('GET /feedback').length;

    createThreads(50).forEach(thread => services.socket.emit('feedback', thread));
    await flushSagas();

    expect(services.api.getRequests('GET /feedback')).toHaveLength(earlierCount + 2);
  });
});

describe('a thread', () => {
  it.each([
    ['marks an update read while it is on screen', [], 1],
    ['leaves an update unread after its screen closed', [threadClosed({ feedbackId })], 0],
  ])('%s', async (_title, actions, expectedCount) => {
    const { services } = await startWithThreads(
      [createFeedback()],
      threadOpened({ feedbackId }),
      ...actions
    );

    services.socket.emit('feedback', createFeedback({ isUnread: true }));
    await flushSagas();

    expect(services.api.getRequests('POST /feedback/{id}/read')).toHaveLength(expectedCount);
  });

  it('replaces a message by its translation after a refetch', async () => {
    const { store, services } = await startWithThreads(
      [createFeedback()],
      threadOpened({ feedbackId })
    );
    services.socket.emit('message', createMessage({ body: 'Resolved.' }));
    services.messages.push(createMessage({ body: '해결했어요.' }));

    store.dispatch(refetchRequested());
    await flushSagas();

    expect(selectConversation(store.getState(), feedbackId).messages).toMatchObject([
      { body: '해결했어요.' },
    ]);
  });

  it('stays resolved when the response to Apply arrives after the confirmation', async () => {
    const suggested = createFeedback({ state: 'suggested', suggestion: createSuggestion() });
    const { store, services } = await startWithThreads([suggested], threadOpened({ feedbackId }));
    const response = createDeferred();
    services.api.setHandler('POST /suggestions/{id}/apply', () => response.promise);
    store.dispatch(decisionMade({ feedbackId, decision: 'apply' }));

    services.socket.emit('feedback', createFeedback({ state: 'resolved' }));
    response.resolve(createSuccess(suggested));
    await flushSagas();

    expect(selectThreadById(store.getState(), feedbackId)?.state).toBe('resolved');
  });
});
