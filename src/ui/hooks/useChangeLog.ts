import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { changeLogRequested } from '~features/Commands/changeLogSlice';
import { selectChangeLog } from '~features/Commands/commandSelectors';
import { selectIsOffline } from '~features/Connectivity/connectivitySlice';
import { selectUnitById } from '~features/Site/siteSelectors';

import { useAppSelector } from './useAppSelector';

const INITIAL_LIMIT = 5;
const LIMIT_STEP = 20;
const MAX_LIMIT = 100;
const PENDING_POLL_INTERVAL_MS = 4000;

/** Loads a unit's newest log entries, and again whenever its record changes. */
export function useChangeLog(unitId: string) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isOffline = useAppSelector(selectIsOffline);
  const unit = useAppSelector(state => selectUnitById(state, unitId));
  const { page, errorCode } = useAppSelector(state => selectChangeLog(state, unitId)) ?? {};
  const [limit, setLimit] = useState(INITIAL_LIMIT);
  const canLoad = isFocused && !isOffline;
  const hasPendingEntry = page?.entries.some(entry => entry.result === 'pending');

  const loadLog = useCallback(() => {
    dispatch(changeLogRequested({ unitId, limit }));
  }, [dispatch, unitId, limit]);

  useEffect(() => {
    if (canLoad) loadLog();
  }, [canLoad, unit, loadLog]);

  // A superseded command ends without a `unit` event, so its entry would stay pending.
  useEffect(() => {
    if (!canLoad || !hasPendingEntry) return;
    const interval = setInterval(loadLog, PENDING_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [canLoad, hasPendingEntry, loadLog]);

  return {
    entries: page?.entries,
    errorCode,
    isOffline,
    canLoadMore: page?.hasMore === true && limit < MAX_LIMIT,
    loadLog,
    loadMore: () => setLimit(Math.min(limit + LIMIT_STEP, MAX_LIMIT)),
  };
}
