import { useDispatch } from 'react-redux';

import type { AcUnit, UnitSettings } from '~common/api/types';
import { commandRequested, unitRetryRequested } from '~features/Commands/requestsSlice';
import { selectIsOffline } from '~features/Connectivity/connectivitySlice';
import { useAppSelector } from '~ui/hooks/useAppSelector';

export function useUnitControls({ id, unavailableReason }: AcUnit) {
  const dispatch = useDispatch();
  const isOffline = useAppSelector(selectIsOffline);

  return {
    isDisabled: isOffline || unavailableReason !== null,
    sendSettings: (settings: Partial<UnitSettings>) =>
      dispatch(commandRequested({ unitIds: [id], change: { settings } })),
    retryCommand: () => dispatch(unitRetryRequested(id)),
  };
}
