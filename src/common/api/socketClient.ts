import { io, type Socket } from 'socket.io-client';

import { type ApiResult, OFFLINE_RESULT } from './apiResult';
import type { Feedback, FeedbackDraft, FeedbackSendResult, ServerEvents } from './types';

const TIMEOUT_MS = 10_000;
const MIN_RECONNECTION_DELAY_MS = 500;
const MAX_RECONNECTION_DELAY_MS = 15_000;

export type ServerToClientEvents = {
  [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => void;
};

export interface ClientToServerEvents {
  'feedback:send': (
    draft: FeedbackDraft,
    acknowledge: (result: FeedbackSendResult) => void
  ) => void;
}

export type ServerEvent = {
  [Name in keyof ServerEvents]: { type: Name; payload: ServerEvents[Name] };
}[keyof ServerEvents];

/** `refused` means that the server answered the handshake with an error. */
export type SocketEvent = ServerEvent | { type: 'connected' | 'disconnected' | 'refused' };

export interface SocketClient {
  /** Connects, and reconnects with backoff until `disconnect` is called. */
  connect(token: string): void;
  disconnect(): void;
  /** Returns the unsubscriber. */
  subscribe(listener: (event: SocketEvent) => void): () => void;
  sendFeedback(draft: FeedbackDraft): Promise<ApiResult<Feedback>>;
}

export function createSocketClient(url: string): SocketClient {
  const listeners = new Set<(event: SocketEvent) => void>();
  let socket: Socket<ServerToClientEvents, ClientToServerEvents> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const notifyListeners = (event: SocketEvent) => listeners.forEach(listener => listener(event));

  function closeSocket() {
    clearTimeout(retryTimer);
    socket?.offAny().removeAllListeners().disconnect();
    socket = null;
  }

  function openSocket(token: string) {
    closeSocket();
    socket = io(url, {
      auth: { token },
      forceNew: true,
      transports: ['websocket', 'polling'],
      tryAllTransports: true,
      timeout: TIMEOUT_MS,
      reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    });
    socket.onAny((type, payload) => notifyListeners({ type, payload }));
    socket.on('connect', () => notifyListeners({ type: 'connected' }));

    socket.on('disconnect', () => {
      // A new socket has an empty send buffer, so nothing emitted on the old one is sent later.
      reopenSocket(token, MIN_RECONNECTION_DELAY_MS);
      notifyListeners({ type: 'disconnected' });
    });
    socket.on('connect_error', () => {
      // socket.io-client retries a transport failure by itself, but not a refused handshake.
      const isRefused = !socket?.active;
      if (isRefused) reopenSocket(token, MAX_RECONNECTION_DELAY_MS);
      notifyListeners({ type: isRefused ? 'refused' : 'disconnected' });
    });
  }

  function reopenSocket(token: string, delayMs: number) {
    closeSocket();
    retryTimer = setTimeout(() => openSocket(token), delayMs);
  }

  return {
    connect: openSocket,
    disconnect: closeSocket,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async sendFeedback(draft) {
      // socket.io-client would buffer the event and send it after the next reconnect.
      if (!socket?.connected) return OFFLINE_RESULT;
      try {
        const result = await socket.timeout(TIMEOUT_MS).emitWithAck('feedback:send', draft);
        return 'feedback' in result
          ? { ok: true, data: result.feedback }
          : { ok: false, error: result.problem };
      } catch {
        return OFFLINE_RESULT;
      }
    },
  };
}
