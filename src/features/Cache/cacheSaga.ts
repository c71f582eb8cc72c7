import { shallowEqual } from 'react-redux';
import { call, delay, fork, put, race, select, take } from 'typed-redux-saga';

import { getServices } from '~common/sagas/getServices';
import {
  foregroundChanged,
  reachabilityChanged,
  socketDisconnected,
} from '~features/Connectivity/connectivitySlice';
import { selectFeedbackSummary } from '~features/Feedback/feedbackSelectors';
import { selectSiteRecords, selectSiteUpdatedAtMs } from '~features/Site/siteSelectors';
import { siteLoaded } from '~features/Site/siteSlice';

import { cacheRestored } from './cacheActions';
import { readCache, writeCache } from './cacheStorage';

const WRITE_INTERVAL_MS = 30_000;

export function* restoreCache(accountEmail: string) {
  const { storage } = yield* getServices();
  const site = yield* call(readCache, storage, accountEmail);
  if (site) yield* put(cacheRestored(site));
}

function* selectCachedSite() {
  return {
    records: yield* select(selectSiteRecords),
    updatedAtMs: yield* select(selectSiteUpdatedAtMs),
    feedbackSummary: yield* select(selectFeedbackSummary),
  };
}

/** A large site serializes to more than 1 MB, so live events are saved on an interval. */
export function* cacheSaga(accountEmail: string) {
  const { storage } = yield* getServices();
  let savedSite = yield* call(selectCachedSite);
  while (true) {
    yield* race([
      take([siteLoaded, foregroundChanged, reachabilityChanged, socketDisconnected]),
      delay(WRITE_INTERVAL_MS),
    ]);
    const site = yield* call(selectCachedSite);
    if (site.records.me === null || shallowEqual(site, savedSite)) continue;
    savedSite = site;
    yield* fork(writeCache, storage, accountEmail, site);
  }
}
