import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { describe, expect, it, onTestFinished } from 'vitest';

import { startListener } from '../../src/listeners.js';
import { createRelayPushSender } from '../../src/modules/notifications/pushSender.js';
import { createUser } from '../support/factories.js';
import { startFeedbackOffice } from '../support/feedbackOffice.js';
import { connectSocket } from '../support/socketClient.js';

/** Starts an office whose pushes go to a local server with gorush's request and response shape. */
async function startWithRelay({ deliveryError } = {}) {
  const relayed = [];
  const relay = createServer(async (request, response) => {
    const { notifications } = await json(request);
    relayed.push(...notifications);
    const logs = deliveryError
      ? notifications.map(({ notif_id }) => ({
          notif_id,
          type: 'failed-push',
          error: deliveryError,
        }))
      : [];
    response
      .setHeader('connection', 'close')
      .end(JSON.stringify({ counts: notifications.length, logs, success: 'ok' }));
  });
  const listener = await startListener(relay, 0, '127.0.0.1');
  onTestFinished(() => listener.close());

  const office = await startFeedbackOffice({
    pushSender: createRelayPushSender(`http://127.0.0.1:${listener.port}`, 'com.example.mildair'),
  });
  const pushManager = createUser(office.server, office.site, {
    role: 'manager',
    pushToken: 'token',
    pushPlatform: 'ios',
  });
  return { ...office, relayed, pushManager };
}

describe('notifications over a live socket', () => {
  it("tells a manager of new feedback in the manager's language", async () => {
    const { server, site, sendFeedback } = await startFeedbackOffice();
    const phone = await connectSocket(
      server,
      createUser(server, site, { role: 'manager', locale: 'ko' })
    );
    const { id } = await sendFeedback();
    expect(await phone.waitForEvent('notification')).toMatchObject({
      kind: 'feedback',
      title: '더워요 · 3F Studio',
      target: { screen: 'thread', feedbackId: id },
    });
  });

  it('tells the occupant of a reply and of the resolution, but not of their own feedback', async () => {
    const { server, occupant, sendFeedback, managerClient } = await startFeedbackOffice();
    const phone = await connectSocket(server, occupant);
    const { id } = await sendFeedback();
    await managerClient.post(`/feedback/${id}/messages`).send({ body: 'On my way' });
    await managerClient.post(`/feedback/${id}/resolve`);
    await phone.flushEvents();
    expect(phone.listPayloads('notification').map(({ kind }) => kind)).toEqual([
      'reply',
      'resolution',
    ]);
  });

  it('sends none of a kind that the user switched off', async () => {
    const { server, manager, managerClient, sendFeedback } = await startFeedbackOffice();
    const phone = await connectSocket(server, manager);
    await managerClient.patch('/me').send({ notificationToggles: { feedback: false } });
    await sendFeedback();
    await phone.flushEvents();
    expect(phone.listPayloads('notification')).toEqual([]);
  });
});

describe('notifications through the relay', () => {
  it('posts one notification per token, with the target and the badge', async () => {
    const { sendFeedback, relayed } = await startWithRelay();
    const { id } = await sendFeedback({ comment: 'Warm by the window' });
    await expect
      .poll(() => relayed)
      .toMatchObject([
        {
          tokens: ['token'],
          platform: 1,
          topic: 'com.example.mildair',
          message: 'Warm by the window',
          badge: 1,
          data: { screen: 'thread', feedbackId: id },
        },
      ]);
  });

  it('skips a user who has a live socket', async () => {
    const { server, site, pushManager, sendFeedback, relayed } = await startWithRelay();
    createUser(server, site, {
      role: 'manager',
      pushToken: 'other-token',
      pushPlatform: 'android',
    });
    await connectSocket(server, pushManager);
    await sendFeedback();
    await expect.poll(() => relayed).toMatchObject([{ tokens: ['other-token'], platform: 2 }]);
  });

  it.each(['Unregistered', 'Requested entity was not found.'])(
    'clears a token after "%s"',
    async deliveryError => {
      const { server, pushManager, sendFeedback } = await startWithRelay({ deliveryError });
      await sendFeedback();
      await expect
        .poll(() => server.services.profiles.findUserByEmail(pushManager.email).pushToken)
        .toBeNull();
    }
  );

  it.each([
    ['never answers', () => new Promise(() => undefined)],
    ['fails', () => Promise.reject(new Error('ECONNREFUSED'))],
  ])('accepts feedback while the relay %s', async (_description, sendPushes) => {
    const { managerClient, sendFeedback } = await startFeedbackOffice({
      pushSender: { sendPushes },
    });
    await managerClient.patch('/me').send({ pushToken: 'token', pushPlatform: 'ios' });
    expect((await sendFeedback()).state).toBe('suggested');
  });
});
