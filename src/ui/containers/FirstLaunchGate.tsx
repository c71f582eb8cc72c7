import type { PropsWithChildren } from 'react';

import { PERMISSIONS, selectCompletedStepCount } from '~features/Permissions/permissionsSlice';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { Screen } from '~ui/layouts/Screen';
import { PermissionStepScreen } from '~ui/screens/permissions/PermissionStepScreen';

/** Explains each permission once, and then shows `children`. */
export function FirstLaunchGate({ children }: PropsWithChildren) {
  const completedStepCount = useAppSelector(selectCompletedStepCount);
  if (completedStepCount === null) return <Screen>{null}</Screen>;

  const permission = PERMISSIONS[completedStepCount];
  return permission ? <PermissionStepScreen permission={permission} /> : children;
}
