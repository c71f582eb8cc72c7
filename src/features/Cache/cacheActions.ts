import { createAction } from '@reduxjs/toolkit';

import type { FeedbackPage } from '~common/api/types';
import type { SiteRecords } from '~features/Site/siteRecords';

export interface FeedbackSummary extends Pick<FeedbackPage, 'oldestOpenAt' | 'unreadCount'> {
  /** Null until the summary has loaded. */
  openCount: number | null;
}

export interface CachedSite {
  records: SiteRecords;
  updatedAtMs: number | null;
  feedbackSummary: FeedbackSummary;
}

export const cacheRestored = createAction<CachedSite>('cache/restored');
