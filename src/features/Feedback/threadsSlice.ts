import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { ApiError } from '~common/api/apiResult';
import type { Feedback } from '~common/api/types';
import type { ThreadFilter } from '~common/navigation/routes';
import { cacheRestored, type FeedbackSummary } from '~features/Cache/cacheActions';
import { feedbackReceived } from '~features/Realtime/realtimeActions';

export type ListRequest = 'load' | 'refresh' | 'nextPage';

export interface ThreadList {
  /** Null until the first page loads. The selector filters and sorts them by their current state. */
  ids: string[] | null;
  nextCursor: string | null;
  pendingRequest: ListRequest | null;
  error: ApiError | null;
}

export interface ThreadsState {
  summary: FeedbackSummary;
  entities: Record<string, Feedback>;
  lists: Record<ThreadFilter, ThreadList>;
  activeFilter: ThreadFilter | null;
}

interface LoadedPage {
  filter: ThreadFilter;
  ids: string[];
  nextCursor: string | null;
}

const EMPTY_LIST: ThreadList = { ids: null, nextCursor: null, pendingRequest: null, error: null };

const initialState: ThreadsState = {
  summary: { openCount: null, oldestOpenAt: null, unreadCount: 0 },
  entities: {},
  lists: { all: EMPTY_LIST, open: EMPTY_LIST, resolved: EMPTY_LIST, dismissed: EMPTY_LIST },
  activeFilter: null,
};

function storeChangedThread(state: ThreadsState, { payload: thread }: PayloadAction<Feedback>) {
  state.entities[thread.id] = thread;
  for (const { ids } of Object.values(state.lists)) {
    if (ids && !ids.includes(thread.id)) ids.push(thread.id);
  }
}

const threadsSlice = createSlice({
  name: 'threads',
  initialState,
  reducers: {
    summaryLoaded(state, { payload: summary }: PayloadAction<FeedbackSummary>) {
      if (!shallowEqual(state.summary, summary)) state.summary = summary;
    },
    listRequested(
      state,
      { payload }: PayloadAction<{ filter: ThreadFilter; request: ListRequest }>
    ) {
      state.activeFilter = payload.filter;
      Object.assign(state.lists[payload.filter], { pendingRequest: payload.request, error: null });
    },
    listLoaded(state, { payload: { filter, ids, nextCursor } }: PayloadAction<LoadedPage>) {
      const list = state.lists[filter];
      const retainedIds = list.pendingRequest === 'nextPage' ? (list.ids ?? []) : [];
      state.lists[filter] = {
        ...EMPTY_LIST,
        nextCursor,
        ids: [...new Set([...retainedIds, ...ids])],
      };
    },
    listLoadFailed(state, { payload }: PayloadAction<{ filter: ThreadFilter; error: ApiError }>) {
      Object.assign(state.lists[payload.filter], { pendingRequest: null, error: payload.error });
    },
    threadsLoaded(state, { payload: threads }: PayloadAction<Feedback[]>) {
      for (const thread of threads) state.entities[thread.id] = thread;
    },
    threadChanged: storeChangedThread,
    threadRead(state, { payload: feedbackId }: PayloadAction<string>) {
      const thread = state.entities[feedbackId];
      if (thread) thread.isUnread = false;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(feedbackReceived, storeChangedThread)
      .addCase(cacheRestored, (state, { payload }) => {
        state.summary = payload.feedbackSummary;
      });
  },
});

export const summaryInvalidated = createAction('threads/summaryInvalidated');

export const threadsReducer = threadsSlice.reducer;

export const {
  summaryLoaded,
  listRequested,
  listLoaded,
  listLoadFailed,
  threadsLoaded,
  threadChanged,
  threadRead,
} = threadsSlice.actions;
