import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Permission, PermissionStatus } from '~common/services/permissionsService';

/** In the order in which the first launch explains them. */
export const PERMISSIONS: Permission[] = ['camera', 'media', 'notifications'];

export interface PermissionsState {
  statuses: Record<Permission, PermissionStatus>;
  /** The number of first-launch steps that are done; null until it is read from storage. */
  completedStepCount: number | null;
}

const initialState: PermissionsState = {
  statuses: { camera: 'undetermined', media: 'undetermined', notifications: 'undetermined' },
  completedStepCount: null,
};

const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionStatusRead(
      state,
      { payload }: PayloadAction<{ permission: Permission; status: PermissionStatus }>
    ) {
      state.statuses[payload.permission] = payload.status;
    },
    firstLaunchAdvanced(state, { payload: completedStepCount }: PayloadAction<number>) {
      state.completedStepCount = completedStepCount;
    },
  },
  selectors: {
    selectPermissionStatus: (state, permission: Permission) => state.statuses[permission],
    selectCompletedStepCount: state => state.completedStepCount,
  },
});

export const firstLaunchStepAnswered = createAction<{ permission: Permission; isAllowed: boolean }>(
  'permissions/firstLaunchStepAnswered'
);
export const permissionRequested = createAction<Permission>('permissions/permissionRequested');
export const systemSettingsRequested = createAction('permissions/systemSettingsRequested');

export const permissionsReducer = permissionsSlice.reducer;
export const { permissionStatusRead, firstLaunchAdvanced } = permissionsSlice.actions;
export const { selectPermissionStatus, selectCompletedStepCount } = permissionsSlice.selectors;
