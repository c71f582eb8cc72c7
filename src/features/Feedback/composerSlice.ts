import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';
import { shallowEqual } from 'react-redux';

import type { ApiError } from '~common/api/apiResult';
import type { LocalAttachment } from '~common/services/attachmentFileService';
import type { AttachmentSource } from '~common/services/pickerService';

import type { DraftValues } from './feedbackSchemas';

export interface Draft {
  /** The server ignores an id that it has accepted, so every edit assigns a new one. */
  id: string;
  values: DraftValues;
  attachment: LocalAttachment | null;
}

export type AttachmentProblem = 'cameraDenied' | 'mediaDenied' | 'tooLarge' | 'unreadable';

export interface ComposerState {
  draft: Draft | null;
  openPicker: AttachmentSource | null;
  attachmentProblem: AttachmentProblem | null;
  isSending: boolean;
  uploadFraction: number;
  sendError: ApiError | null;
  /** A new object after each accepted draft. */
  receipt: { feedbackId: string } | null;
}

const initialState: ComposerState = {
  draft: null,
  openPicker: null,
  attachmentProblem: null,
  isSending: false,
  uploadFraction: 0,
  sendError: null,
  receipt: null,
};

/** A draft with only a space and a kind takes one tap to repeat, and is not worth resuming. */
export const hasContent = ({ values, attachment }: Draft) =>
  values.comment.trim() !== '' || attachment !== null;

const addDraftId = <Payload>(payload: Payload) => ({ payload, meta: { draftId: uuid.v4() } });

type EditAction<Payload> = PayloadAction<Payload, string, { draftId: string }>;

const composerSlice = createSlice({
  name: 'composer',
  initialState,
  reducers: {
    draftRestored(state, { payload: draft }: PayloadAction<Draft>) {
      state.draft ??= draft;
    },
    draftEdited: {
      prepare: addDraftId<DraftValues>,
      reducer(state, { payload: values, meta }: EditAction<DraftValues>) {
        if (state.isSending || shallowEqual(state.draft?.values, values)) return;
        state.draft = { id: meta.draftId, values, attachment: state.draft?.attachment ?? null };
        state.sendError = null;
      },
    },
    attachmentChanged: {
      prepare: addDraftId<LocalAttachment | null>,
      reducer(state, { payload: attachment, meta }: EditAction<LocalAttachment | null>) {
        if (state.draft) Object.assign(state.draft, { id: meta.draftId, attachment });
        Object.assign(state, { attachmentProblem: null, sendError: null });
      },
    },
    attachmentRequested(state, { payload: source }: PayloadAction<AttachmentSource>) {
      Object.assign(state, { openPicker: source, attachmentProblem: null });
    },
    pickerClosed(state) {
      state.openPicker = null;
    },
    attachmentFailed(state, { payload: problem }: PayloadAction<AttachmentProblem>) {
      Object.assign(state, { attachmentProblem: problem, isSending: false });
    },
    draftSubmitted(state) {
      if (state.draft)
        Object.assign(state, { isSending: true, uploadFraction: 0, sendError: null });
    },
    uploadProgressed(state, { payload: fraction }: PayloadAction<number>) {
      state.uploadFraction = fraction;
    },
    draftSent: (_state, { payload: feedbackId }: PayloadAction<string>) => ({
      ...initialState,
      receipt: { feedbackId },
    }),
    draftSendFailed(state, { payload: error }: PayloadAction<ApiError>) {
      Object.assign(state, { isSending: false, sendError: error });
    },
    draftDiscarded: state => ({ ...initialState, receipt: state.receipt }),
    composerClosed(state) {
      state.attachmentProblem = null;
      if (state.isSending || !state.draft || hasContent(state.draft)) return;
      Object.assign(state, { draft: null, sendError: null });
    },
  },
});

export const composerReducer = composerSlice.reducer;

export const {
  draftRestored,
  draftEdited,
  attachmentChanged,
  attachmentRequested,
  pickerClosed,
  attachmentFailed,
  draftSubmitted,
  uploadProgressed,
  draftSent,
  draftSendFailed,
  draftDiscarded,
  composerClosed,
} = composerSlice.actions;
