import { type ApiResult, OFFLINE_RESULT } from '~common/api/apiResult';
import type { SocketClient, SocketEvent } from '~common/api/socketClient';
import type { Feedback, FeedbackDraft, ServerEvents } from '~common/api/types';

import { createEmitter } from './createEmitter';
import { createFailure } from './fakeApi';

type FeedbackHandler = (draft: FeedbackDraft) => ApiResult<Feedback> | Promise<ApiResult<Feedback>>;

export function createFakeSocket() {
  const events = createEmitter<SocketEvent>();
  const sentDrafts: FeedbackDraft[] = [];
  let handleFeedback: FeedbackHandler = () => createFailure('not_found', { status: 404 });
  let isOpen = false;
  let isServerUp = true;

  const isConnected = () => isOpen && isServerUp;

  function reportStatus() {
    if (isOpen) events.emit({ type: isServerUp ? 'connected' : 'disconnected' });
  }

  const socket: SocketClient = {
    connect() {
      isOpen = true;
      void Promise.resolve().then(reportStatus);
    },
    disconnect() {
      isOpen = false;
    },
    subscribe: events.subscribe,
    async sendFeedback(draft) {
      if (!isConnected()) return OFFLINE_RESULT;
      sentDrafts.push(draft);
      return handleFeedback(draft);
    },
  };

  return {
    ...socket,
    sentDrafts,
    isConnected,
    /** Delivers a server event to the app. */
    emit<Name extends keyof ServerEvents>(type: Name, payload: ServerEvents[Name]) {
      events.emit({ type, payload } as SocketEvent);
    },
    setServerUp(value: boolean) {
      isServerUp = value;
      reportStatus();
    },
    setFeedbackHandler(handler: FeedbackHandler) {
      handleFeedback = handler;
    },
  };
}
