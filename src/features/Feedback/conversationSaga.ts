import { all, call, put, select, take, takeEvery, takeLatest } from 'typed-redux-saga';

import { callDevice } from '~common/sagas/callDevice';
import { getServices } from '~common/sagas/getServices';
import { callApi } from '~features/Api/callApi';
import { refetchRequested } from '~features/Connectivity/connectivitySlice';
import { feedbackReceived } from '~features/Realtime/realtimeActions';

import {
  type Decision,
  decisionEnded,
  decisionMade,
  messagesLoaded,
  replyFailed,
  replySent,
  replySubmitted,
  shareEnded,
  shareRequested,
  threadLoadFailed,
  threadOpened,
} from './conversationsSlice';
import {
  isThreadOpen,
  selectConversation,
  selectThreadById,
  selectViewedThreadId,
} from './feedbackSelectors';
import { requestThread } from './requestThreads';
import { threadChanged, threadRead } from './threadsSlice';

function* fetchThread(id: string) {
  return yield* requestThread(callApi('GET /feedback/{id}', { path: { id } }));
}

function* fetchMessages(id: string) {
  return yield* callApi('GET /feedback/{id}/messages', { path: { id } });
}

function* markReadIfViewed(feedbackId: string) {
  const thread = yield* select(selectThreadById, feedbackId);
  if (!thread?.isUnread || feedbackId !== (yield* select(selectViewedThreadId))) return;
  const result = yield* callApi('POST /feedback/{id}/read', { path: { id: feedbackId } });
  if (result.ok) yield* put(threadRead(feedbackId));
}

function* loadViewedThread() {
  const feedbackId = yield* select(selectViewedThreadId);
  if (!feedbackId) return;
  const { thread, messages } = yield* all({
    thread: call(fetchThread, feedbackId),
    messages: call(fetchMessages, feedbackId),
  });
  if (!thread.ok) {
    yield* put(threadLoadFailed({ feedbackId, error: thread.error }));
  } else if (!messages.ok) {
    yield* put(threadLoadFailed({ feedbackId, error: messages.error }));
  } else {
    yield* put(messagesLoaded({ feedbackId, messages: messages.data }));
    yield* markReadIfViewed(feedbackId);
  }
}

function* sendReply({ payload: { feedbackId } }: ReturnType<typeof replySubmitted>) {
  const { id, body } = (yield* select(selectConversation, feedbackId)).reply;
  const result = yield* callApi('POST /feedback/{id}/messages', {
    path: { id: feedbackId },
    body: { id, body: body.trim() },
  });
  yield* put(result.ok ? replySent(result.data) : replyFailed({ feedbackId, error: result.error }));
}

function* postDecision(feedbackId: string, decision: Decision) {
  if (decision === 'resolve') {
    return yield* callApi('POST /feedback/{id}/resolve', { path: { id: feedbackId } });
  }
  const id = (yield* select(selectThreadById, feedbackId))?.suggestion?.id ?? '';
  return yield* callApi(`POST /suggestions/{id}/${decision}`, { path: { id } });
}

/** Returns false when the unit did not confirm the applied command, so the thread stays open. */
function* waitUntilClosed(feedbackId: string) {
  while (true) {
    const thread = yield* select(selectThreadById, feedbackId);
    if (!thread || !isThreadOpen(thread)) return true;
    if (!thread.suggestion?.isApplying) return false;
    yield* take([feedbackReceived, threadChanged]);
  }
}

function* sendDecision({ payload: { feedbackId, decision } }: ReturnType<typeof decisionMade>) {
  const { haptics } = yield* getServices();
  const result = yield* requestThread(postDecision(feedbackId, decision));
  // After a conflict, the thread has another manager's decision or a recomputed suggestion.
  if (!result.ok && result.error.status === 409) yield* fetchThread(feedbackId);
  yield* put(decisionEnded({ feedbackId, error: result.ok ? null : result.error }));
  const isCarriedOut = result.ok && (yield* waitUntilClosed(feedbackId));
  haptics.play(isCarriedOut ? 'success' : 'error');
}

function* shareAttachment({ payload: { feedbackId } }: ReturnType<typeof shareRequested>) {
  const { api, attachmentFiles } = yield* getServices();
  const { attachment, attachmentUrl } = (yield* select(selectThreadById, feedbackId)) ?? {};
  if (!attachment || !attachmentUrl) return;
  const result = yield* callDevice('attachmentFiles.share', () =>
    attachmentFiles.share(api.getFileSource(attachmentUrl), attachment)
  );
  yield* put(shareEnded({ feedbackId, isShared: result.ok }));
}

export function* conversationSaga() {
  yield* takeLatest([threadOpened, refetchRequested], loadViewedThread);
  yield* takeEvery(feedbackReceived, ({ payload: thread }) => markReadIfViewed(thread.id));
  yield* takeEvery(replySubmitted, sendReply);
  yield* takeEvery(decisionMade, sendDecision);
  yield* takeEvery(shareRequested, shareAttachment);
}
