import { createAction } from '@reduxjs/toolkit';

import type { FeedbackPage } from '~common/api/types';
import type { SiteRecords } from '~features/Site/siteRecords';

export type FeedbackSummary = Pick<FeedbackPage, 'openCount' | 'oldestOpenAt' | 'unreadCount'>;

export interface CachedSite {
  records: SiteRecords;
  updatedAtMs: number | null;
  feedbackSummary: FeedbackSummary;
}

export const cacheRestored = createAction<CachedSite>('cache/restored');
