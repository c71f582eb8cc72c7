import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { shallowEqual, useDispatch } from 'react-redux';

import {
  autoModeStatusRequested,
  selectAutoModeStatusResult,
} from '~features/Automation/automationSlice';
import { selectIsOffline } from '~features/Connectivity/connectivitySlice';
import type { StoredSpace } from '~features/Site/siteRecords';
import { selectDevicesById, selectUnitById } from '~features/Site/siteSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useNow } from '~ui/hooks/useNow';

/** Loads the status whenever one of its inputs changes, and periodically, since pauses expire. */
export function useAutoModeStatus({ id: spaceId, presetId, sensorId, unitIds }: StoredSpace) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const nowMs = useNow();
  const isOffline = useAppSelector(selectIsOffline);
  const result = useAppSelector(state => selectAutoModeStatusResult(state, spaceId));
  const sensor = useAppSelector(state => (sensorId ? selectDevicesById(state)[sensorId] : null));
  const units = useAppSelector(
    state => unitIds.map(unitId => selectUnitById(state, unitId)),
    shallowEqual
  );

  const loadStatus = useCallback(() => {
    dispatch(autoModeStatusRequested(spaceId));
  }, [dispatch, spaceId]);

  useEffect(() => {
    if (isFocused && !isOffline) loadStatus();
  }, [isFocused, isOffline, nowMs, presetId, sensor?.status, units, loadStatus]);

  return { result, isOffline, loadStatus };
}
