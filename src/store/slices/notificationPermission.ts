import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermission } from '../../domain/alerts/permissionProblem';

const initialState: NotificationPermission = { status: null, isAwaited: false };

export const notificationPermissionSlice = createSlice({
  name: 'notificationPermission',
  initialState,
  reducers: {
    updateNotificationPermission(
      permission,
      action: PayloadAction<Partial<NotificationPermission>>,
    ) {
      Object.assign(permission, action.payload);
    },
  },
});

export const { updateNotificationPermission } =
  notificationPermissionSlice.actions;
