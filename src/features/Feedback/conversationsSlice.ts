import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';

import type { ApiError } from '~common/api/apiResult';
import type { Message } from '~common/api/types';
import { messageReceived } from '~features/Realtime/realtimeActions';

export type Decision = 'apply' | 'dismiss' | 'resolve';

interface Reply {
  /** Makes a retry idempotent, so it changes with `body`. */
  id: string;
  body: string;
  isSending: boolean;
  error: ApiError | null;
}

/** What the thread screen holds besides the thread's own record. */
export interface Conversation {
  messages: Message[];
  isLoaded: boolean;
  loadError: ApiError | null;
  reply: Reply;
  pendingDecision: Decision | null;
  decisionError: ApiError | null;
  shareStatus: 'idle' | 'pending' | 'failed';
}

export interface ConversationsState {
  viewedId: string | null;
  byId: Record<string, Conversation>;
}

type ThreadAction<Fields = object> = PayloadAction<{ feedbackId: string } & Fields>;

export const createConversation = (): Conversation => ({
  messages: [],
  isLoaded: false,
  loadError: null,
  reply: { id: '', body: '', isSending: false, error: null },
  pendingDecision: null,
  decisionError: null,
  shareStatus: 'idle',
});

const getConversation = (state: ConversationsState, { feedbackId }: { feedbackId: string }) =>
  (state.byId[feedbackId] ??= createConversation());

/** Keeps messages that arrived while a response was in flight, and the order of equal times. */
function mergeMessages(conversation: Conversation, messages: Message[]) {
  const messagesById = new Map(
    [...conversation.messages, ...messages].map(message => [message.id, message])
  );
  conversation.messages = [...messagesById.values()].sort(
    (first, second) => Date.parse(first.at) - Date.parse(second.at)
  );
}

const initialState: ConversationsState = { viewedId: null, byId: {} };

const conversationsSlice = createSlice({
  name: 'conversations',
  initialState,
  reducers: {
    threadOpened(state, { payload }: ThreadAction) {
      state.viewedId = payload.feedbackId;
      Object.assign(getConversation(state, payload), { loadError: null, decisionError: null });
    },
    threadClosed(state, { payload }: ThreadAction) {
      if (state.viewedId === payload.feedbackId) state.viewedId = null;
    },
    messagesLoaded(state, { payload }: ThreadAction<{ messages: Message[] }>) {
      const conversation = getConversation(state, payload);
      mergeMessages(conversation, payload.messages);
      Object.assign(conversation, { isLoaded: true, loadError: null });
    },
    threadLoadFailed(state, { payload }: ThreadAction<{ error: ApiError }>) {
      getConversation(state, payload).loadError = payload.error;
    },
    replyEdited: {
      prepare: (edit: { feedbackId: string; body: string }) => ({
        payload: { ...edit, id: uuid.v4() },
      }),
      reducer(state, { payload }: ThreadAction<{ id: string; body: string }>) {
        const { reply } = getConversation(state, payload);
        if (!reply.isSending)
          Object.assign(reply, { id: payload.id, body: payload.body, error: null });
      },
    },
    replySubmitted(state, { payload }: ThreadAction) {
      Object.assign(getConversation(state, payload).reply, { isSending: true, error: null });
    },
    replySent(state, { payload: message }: PayloadAction<Message>) {
      const conversation = getConversation(state, message);
      mergeMessages(conversation, [message]);
      conversation.reply = createConversation().reply;
    },
    replyFailed(state, { payload }: ThreadAction<{ error: ApiError }>) {
      const { reply } = getConversation(state, payload);
      Object.assign(reply, { isSending: false, error: payload.error });
    },
    decisionMade(state, { payload }: ThreadAction<{ decision: Decision }>) {
      const conversation = getConversation(state, payload);
      Object.assign(conversation, { pendingDecision: payload.decision, decisionError: null });
    },
    decisionEnded(state, { payload }: ThreadAction<{ error: ApiError | null }>) {
      const conversation = getConversation(state, payload);
      Object.assign(conversation, { pendingDecision: null, decisionError: payload.error });
    },
    shareRequested(state, { payload }: ThreadAction) {
      getConversation(state, payload).shareStatus = 'pending';
    },
    shareEnded(state, { payload }: ThreadAction<{ isShared: boolean }>) {
      getConversation(state, payload).shareStatus = payload.isShared ? 'idle' : 'failed';
    },
  },
  extraReducers: builder => {
    builder.addCase(messageReceived, (state, { payload: message }) => {
      const conversation = state.byId[message.feedbackId];
      if (conversation) mergeMessages(conversation, [message]);
    });
  },
});

export const conversationsReducer = conversationsSlice.reducer;

export const {
  threadOpened,
  threadClosed,
  messagesLoaded,
  threadLoadFailed,
  replyEdited,
  replySubmitted,
  replySent,
  replyFailed,
  decisionMade,
  decisionEnded,
  shareRequested,
  shareEnded,
} = conversationsSlice.actions;
