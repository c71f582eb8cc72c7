import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { SECOND_MS } from '../../src/durations.js';
import { formatTimestamp } from '../../src/validation.js';
import { createUser } from '../support/factories.js';
import { startFeedbackOffice } from '../support/feedbackOffice.js';
import { connectSocket } from '../support/socketClient.js';

describe('sending feedback', () => {
  it('opens a thread over the socket', async () => {
    const { server, occupant, space } = await startFeedbackOffice();
    const { socket } = await connectSocket(server, occupant);
    const result = await socket.emitWithAck('feedback:send', { spaceId: space.id, kind: 'cold' });
    expect(result.feedback).toMatchObject({
      kind: 'cold',
      state: 'suggested',
      authorId: occupant.id,
    });
  });

  it('acknowledges an invalid socket draft with a problem', async () => {
    const { server, occupant, space } = await startFeedbackOffice();
    const { socket } = await connectSocket(server, occupant);
    const result = await socket.emitWithAck('feedback:send', { spaceId: space.id, kind: 'damp' });
    expect(result.problem).toMatchObject({ status: 400, errors: [{ field: 'kind' }] });
  });

  it.each([
    { emojiCount: 300, expectedStatus: 200 },
    { emojiCount: 301, expectedStatus: 400 },
  ])(
    'answers $expectedStatus to a comment of $emojiCount emoji',
    async ({ emojiCount, expectedStatus }) => {
      const { occupantClient, space } = await startFeedbackOffice();
      const draft = { spaceId: space.id, kind: 'hot', comment: '🥵'.repeat(emojiCount) };
      expect((await occupantClient.post('/feedback').send(draft)).status).toBe(expectedStatus);
    }
  );

  it('replaces kind, comment and suggestion of the open thread', async () => {
    const { sendFeedback } = await startFeedbackOffice();
    const first = await sendFeedback({ comment: 'Warm by the window' });
    const second = await sendFeedback({ kind: 'cold', comment: 'Now it is chilly' });
    expect(second).toMatchObject({
      id: first.id,
      kind: 'cold',
      comment: 'Now it is chilly',
      suggestion: { proposed: { setpointC: 25 } },
    });
  });

  it('opens no second thread when a draft is retried after its thread was resolved', async () => {
    const { sendFeedback, managerClient } = await startFeedbackOffice();
    const draft = { id: randomUUID() };
    const { id } = await sendFeedback(draft);
    await managerClient.post(`/feedback/${id}/resolve`);
    await sendFeedback(draft);
    expect((await managerClient.get('/feedback')).body.items).toMatchObject([
      { id, state: 'resolved' },
    ]);
  });

  it('keeps text that looks like a translation placeholder as text', async () => {
    const { server, manager, sendFeedback, createColleagueClient } = await startFeedbackOffice();
    const phone = await connectSocket(server, manager);
    await sendFeedback({}, createColleagueClient({ displayName: '$t(kind.hot) {{floor}}' }));
    expect((await phone.waitForEvent('notification')).body).toBe(
      '$t(kind.hot) {{floor}} sent feedback.'
    );
  });
});

describe("another occupant's thread", () => {
  it.each([
    ['get', ''],
    ['get', '/messages'],
    ['get', '/attachment'],
    ['post', '/messages'],
    ['post', '/read'],
  ])('answers 404 to %s /feedback/:id%s', async (method, suffix) => {
    const { uploadAttachment, createColleagueClient } = await startFeedbackOffice();
    const { id } = (await uploadAttachment(Buffer.from('notes'), 'notes.txt')).body;
    const client = createColleagueClient();
    const response = await client[method](`/feedback/${id}${suffix}`).send({ body: 'Hello' });
    expect(response.status).toBe(404);
  });

  it('is absent from the list and its counts', async () => {
    const { sendFeedback, createColleagueClient } = await startFeedbackOffice();
    await sendFeedback();
    expect((await createColleagueClient().get('/feedback')).body).toMatchObject({
      items: [],
      openCount: 0,
      unreadCount: 0,
    });
  });

  it('cannot be reached by reusing its draft id', async () => {
    const { sendFeedback, createColleagueClient, space } = await startFeedbackOffice();
    const { id } = await sendFeedback();
    const response = await createColleagueClient()
      .post('/feedback')
      .send({ id, spaceId: space.id, kind: 'hot' });
    expect(response.body.code).toBe('conflict');
  });

  it('sends no events', async () => {
    const { server, site, sendFeedback, managerClient } = await startFeedbackOffice();
    const phone = await connectSocket(server, createUser(server, site));
    const { id } = await sendFeedback();
    await managerClient.post(`/feedback/${id}/messages`).send({ body: 'On my way' });
    await managerClient.post(`/feedback/${id}/resolve`);
    await phone.flushEvents();
    expect(phone.events).toEqual([]);
  });
});

describe('GET /feedback', () => {
  async function startWithThreeThreads() {
    const office = await startFeedbackOffice();
    const threads = [];
    for (let count = 0; count < 3; count++) {
      threads.push(await office.sendFeedback({}, office.createColleagueClient()));
      office.clock.advanceBy(SECOND_MS);
    }
    return {
      ...office,
      threads,
      fetchPage: async query => (await office.managerClient.get('/feedback').query(query)).body,
    };
  }

  it('pages by last activity', async () => {
    const { threads, fetchPage } = await startWithThreeThreads();
    const firstPage = await fetchPage({ limit: 2 });
    const secondPage = await fetchPage({ limit: 2, cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(
      threads.map(({ id }) => id).reverse()
    );
  });

  it('counts suggested threads as open', async () => {
    const { threads, managerClient, fetchPage } = await startWithThreeThreads();
    await managerClient.post(`/feedback/${threads[0].id}/resolve`);
    expect(await fetchPage({ state: 'open' })).toMatchObject({
      items: { length: 2 },
      openCount: 2,
      oldestOpenAt: threads[1].createdAt,
    });
  });

  it('lowers the unread count when a thread is read', async () => {
    const { threads, managerClient } = await startWithThreeThreads();
    expect((await managerClient.post(`/feedback/${threads[0].id}/read`)).body).toEqual({
      unreadCount: 2,
    });
  });
});

describe('replies', () => {
  it("reach the author's socket", async () => {
    const { server, occupant, sendFeedback, managerClient, clock } = await startFeedbackOffice();
    const phone = await connectSocket(server, occupant);
    await managerClient
      .post(`/feedback/${(await sendFeedback()).id}/messages`)
      .send({ body: 'On my way' });
    expect(await phone.waitForEvent('message')).toMatchObject({
      body: 'On my way',
      authorRole: 'manager',
      at: formatTimestamp(clock.now()),
    });
  });

  it('mark the thread as unread for its author', async () => {
    const { sendFeedback, managerClient, occupantClient, fetchThread } =
      await startFeedbackOffice();
    const { id } = await sendFeedback();
    await managerClient.post(`/feedback/${id}/messages`).send({ body: 'On my way' });
    expect((await fetchThread(id, occupantClient)).isUnread).toBe(true);
  });

  it('are stored once when retried', async () => {
    const { sendFeedback, occupantClient, fetchMessageBodies } = await startFeedbackOffice();
    const { id } = await sendFeedback();
    const reply = { id: randomUUID(), body: 'Still warm' };
    await occupantClient.post(`/feedback/${id}/messages`).send(reply);
    await occupantClient.post(`/feedback/${id}/messages`).send(reply).expect(200);
    expect(await fetchMessageBodies(id)).toEqual(['Still warm']);
  });
});
