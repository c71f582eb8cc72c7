import { mixed, object, string } from 'yup';

import type { FeedbackKind } from '~common/api/types';

export const MAX_COMMENT_LENGTH = 300;
export const MAX_REPLY_LENGTH = 1000;
export const MAX_ATTACHMENT_BYTES = 5 * 1024 * 1024;

export interface DraftValues {
  spaceId: string | null;
  kind: FeedbackKind | null;
  comment: string;
}

/** Counts as the server does: code points after trimming. Yup's `max` counts an emoji twice. */
export const countCharacters = (text: string) => [...text.trim()].length;

export const draftSchema = object({
  spaceId: string().required(),
  kind: mixed<FeedbackKind>().required(),
  comment: string().test('max', comment => countCharacters(comment ?? '') <= MAX_COMMENT_LENGTH),
});
