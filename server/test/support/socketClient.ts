import { io } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';

import { WAIT_OPTIONS } from './hubClient.js';

/** Connects as `user` and records every event. Rejects with the `connect_error`. */
export async function connectSocket(server, user) {
  const socket = io(server.url, {
    auth: { token: user.token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => socket.close());

  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject)
  );

  const listPayloads = name =>
    events.filter(event => event.name === name).map(event => event.payload);

  return {
    socket,
    events,
    listPayloads,
    waitForEvent: (name, predicate = () => true) =>
      vi.waitUntil(() => listPayloads(name).find(predicate), WAIT_OPTIONS),
    /** Resolves after every event sent so far has arrived: the server answers a socket in order. */
    flushEvents: () => socket.emitWithAck('feedback:send', null),
  };
}
