import { useDispatch } from 'react-redux';

import type { Permission } from '~common/services/permissionsService';
import {
  permissionRequested,
  selectPermissionStatus,
  systemSettingsRequested,
} from '~features/Permissions/permissionsSlice';

import { useAppSelector } from './useAppSelector';

/** Returns a function that prompts for an undecided permission, or else opens the system settings. */
export function useChangePermission(permission: Permission) {
  const dispatch = useDispatch();
  const status = useAppSelector(state => selectPermissionStatus(state, permission));
  return () =>
    dispatch(
      status === 'undetermined' ? permissionRequested(permission) : systemSettingsRequested()
    );
}
