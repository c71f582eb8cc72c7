import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import {
  autoModeChangeRequested,
  autoModeErrorDismissed,
  selectAutoModeChangeError,
  selectPendingAutoModeChange,
} from '~features/Automation/automationSlice';
import type { StoredSpace } from '~features/Site/siteRecords';
import { useAppSelector } from '~ui/hooks/useAppSelector';

/** The manager's switch, and the preset picker that opens when auto mode needs a preset. */
export function useAutoModeSwitch({ id: spaceId, autoMode, presetId }: StoredSpace) {
  const dispatch = useDispatch();
  const [isPickerRequested, setIsPickerRequested] = useState(false);
  const pendingChange = useAppSelector(state => selectPendingAutoModeChange(state, spaceId));
  const errorCode = useAppSelector(state => selectAutoModeChangeError(state, spaceId)?.code);
  const isPresetRequired = errorCode === 'preset_required';

  // The error belongs to this visit, and would reopen the picker on the next one.
  useEffect(() => () => void dispatch(autoModeErrorDismissed(spaceId)), [dispatch, spaceId]);

  return {
    isEnabled: pendingChange?.enabled ?? autoMode,
    isPending: pendingChange !== undefined,
    errorCode: isPresetRequired ? undefined : errorCode,
    isPickerOpen: isPickerRequested || isPresetRequired,
    openPicker: () => setIsPickerRequested(true),

    closePicker: () => {
      setIsPickerRequested(false);
      dispatch(autoModeErrorDismissed(spaceId));
    },
    setEnabled: (enabled: boolean) => {
      if (enabled && presetId === null) setIsPickerRequested(true);
      else dispatch(autoModeChangeRequested({ spaceId, enabled }));
    },
    selectPreset: (selectedId: string) => {
      setIsPickerRequested(false);
      dispatch(autoModeChangeRequested({ spaceId, enabled: true, presetId: selectedId }));
    },
  };
}
