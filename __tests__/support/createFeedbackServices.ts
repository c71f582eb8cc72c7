import { createUser } from '~dev/factories';
import { createFailure, createSuccess } from '~dev/fakes/fakeApi';
import { createFakeServices } from '~dev/fakes/fakeServices';
import { createFeedback, createMessage } from '~dev/feedbackFactories';
import { isThreadOpen } from '~features/Feedback/feedbackSelectors';

export const OCCUPANT = createUser({ id: 'occupant-1', role: 'occupant', homeSpaceId: 'space-1' });

function getPage(threads, { state, cursor = '0', limit }) {
  const matches = threads.filter(
    thread => !state || (state === 'open' ? isThreadOpen(thread) : thread.state === state)
  );
  const endIndex = Number(cursor) + limit;
  return {
    items: matches.slice(Number(cursor), endIndex),
    nextCursor: endIndex < matches.length ? String(endIndex) : null,
    openCount: threads.filter(isThreadOpen).length,
    oldestOpenAt: null,
    unreadCount: threads.filter(thread => thread.isUnread).length,
  };
}

/** Returns fake services whose API serves `threads` and `messages`; a test may change both. */
export function createFeedbackServices({ threads = [], messages = [], ...site } = {}) {
  const services = createFakeServices(site);
  const { api, socket } = services;
  const findIndex = ({ id }) => threads.findIndex(thread => thread.id === id);

  function acceptDraft({ kind = 'hot', comment = null }) {
    threads.unshift(createFeedback({ id: 'sent-feedback', kind, comment }));
    return createSuccess(threads[0]);
  }

  socket.setFeedbackHandler(acceptDraft);
  api.setHandler('POST /feedback', () => acceptDraft({}));
  api.setHandler('GET /feedback', ({ query }) => createSuccess(getPage(threads, query)));
  api.setHandler('GET /feedback/{id}', ({ path }) =>
    findIndex(path) < 0
      ? createFailure('not_found', { status: 404 })
      : createSuccess(threads[findIndex(path)])
  );
  api.setHandler('POST /feedback/{id}/read', ({ path }) => {
    threads[findIndex(path)] = { ...threads[findIndex(path)], isUnread: false };
    return createSuccess({ unreadCount: threads.filter(thread => thread.isUnread).length });
  });
  api.setHandler('GET /feedback/{id}/messages', () => createSuccess([...messages]));
  api.setHandler('POST /feedback/{id}/messages', ({ body }) =>
    createSuccess(createMessage({ ...body, authorId: 'user-1' }))
  );
  return { ...services, threads, messages };
}
