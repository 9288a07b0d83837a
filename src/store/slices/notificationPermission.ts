import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionProblem } from '../../types/alert';

interface NotificationPermissionState {
  /** Null when the permission is granted, or the user has not asked for alerts. */
  problem: PermissionProblem | null;
}

const initialState: NotificationPermissionState = { problem: null };

export const notificationPermissionSlice = createSlice({
  name: 'notificationPermission',
  initialState,
  reducers: {
    setPermissionProblem(
      permission,
      action: PayloadAction<PermissionProblem | null>,
    ) {
      permission.problem = action.payload;
    },
  },
});

export const { setPermissionProblem } = notificationPermissionSlice.actions;
