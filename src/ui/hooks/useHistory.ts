import { useIsFocused } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { selectIsSocketConnected } from '~features/Connectivity/connectivitySlice';
import {
  historyRequested,
  selectHistory,
  selectHistoryError,
  type HistoryHours,
} from '~features/Readings/readingsSlice';
import { selectSpaceById } from '~features/Site/siteSelectors';

import { useAppSelector } from './useAppSelector';

/** Loads a space's history, and again after a reconnect and for each minute with new readings. */
export function useHistory(spaceId: string, hours: HistoryHours) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isSocketConnected = useAppSelector(selectIsSocketConnected);
  const history = useAppSelector(state => selectHistory(state, { spaceId, hours }));
  const error = useAppSelector(state => selectHistoryError(state, { spaceId, hours }));
  const latestMinute = useAppSelector(state => {
    const latestAt = selectSpaceById(state, spaceId)?.latestReading?.at;
    return latestAt && Math.floor(Date.parse(latestAt) / millisecondsInMinute);
  });

  const loadHistory = useCallback(() => {
    dispatch(historyRequested({ spaceId, hours }));
  }, [dispatch, spaceId, hours]);

  useEffect(() => {
    if (isFocused) loadHistory();
  }, [isFocused, isSocketConnected, latestMinute, loadHistory]);

  return { history, error, loadHistory };
}
