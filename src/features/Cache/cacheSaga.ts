import { shallowEqual } from 'react-redux';
import { call, delay, fork, put, race, select, take } from 'typed-redux-saga';

import { getServices } from '~common/sagas/getServices';
import type { StorageService } from '~common/services/storageService';
import {
  foregroundChanged,
  reachabilityChanged,
  socketDisconnected,
} from '~features/Connectivity/connectivitySlice';
import { selectFeedbackSummary } from '~features/Feedback/feedbackSelectors';
import { selectSiteRecords, selectSiteUpdatedAtMs } from '~features/Site/siteSelectors';
import { siteLoaded } from '~features/Site/siteSlice';

import { type CachedSite, cacheRestored } from './cacheActions';

const STORAGE_KEY = 'siteCache';

/** Increase when the shape of `CachedSite` changes; an entry of another version is ignored. */
const FORMAT_VERSION = 1;

const WRITE_INTERVAL_MS = 30_000;

interface CacheEntry {
  formatVersion: number;
  accountEmail: string;
  site: CachedSite;
}

export function* restoreCache(accountEmail: string) {
  const { storage } = yield* getServices();
  const entry = yield* call(storage.read<CacheEntry>, STORAGE_KEY);
  if (entry?.formatVersion === FORMAT_VERSION && entry.accountEmail === accountEmail) {
    yield* put(cacheRestored(entry.site));
  }
}

export const eraseCache = (storage: StorageService) => storage.remove(STORAGE_KEY);

function* selectCachedSite() {
  return {
    records: yield* select(selectSiteRecords),
    updatedAtMs: yield* select(selectSiteUpdatedAtMs),
    feedbackSummary: yield* select(selectFeedbackSummary),
  };
}

/** A large site serializes to about 1 MB, so live events are saved on an interval. */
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
    const entry: CacheEntry = { formatVersion: FORMAT_VERSION, accountEmail, site };
    yield* fork(storage.write, STORAGE_KEY, entry);
  }
}
