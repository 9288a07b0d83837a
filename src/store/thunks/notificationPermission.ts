import type { PermissionStatus } from '../../types/alert';
import { updateNotificationPermission } from '../slices/notificationPermission';
import { updateSettings } from '../slices/settings';
import type { AppThunk } from '../types';
import { openSystemSettings } from './links';

/** Stores `status`, and enables alerts when it is the grant that the user was waiting for. */
function applyPermissionStatus(status: PermissionStatus): AppThunk {
  return (dispatch, getState) => {
    dispatch(updateNotificationPermission({ status }));
    if (status === 'granted' && getState().notificationPermission.isAwaited) {
      dispatch(updateNotificationPermission({ isAwaited: false }));
      dispatch(updateSettings({ notifyEnabled: true }));
    }
  };
}

/** Reads the permission without a dialog. A failed check keeps the last status. */
export function checkNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier }) => {
    const status = await notifier.getPermissionStatus().catch(() => null);
    if (status) {
      dispatch(applyPermissionStatus(status));
    }
  };
}

/** Requests the permission. Resolves with true when it is granted and alerts are on. */
export function enableAlerts(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { notifier }) => {
    const status = await notifier
      .requestPermission()
      .catch((): PermissionStatus => 'denied');
    dispatch(updateNotificationPermission({ isAwaited: true }));
    dispatch(applyPermissionStatus(status));
    return status === 'granted';
  };
}

/** Opens the system settings. Alerts are enabled if the user returns with the permission. */
export function enableAlertsInSystemSettings(): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(updateNotificationPermission({ isAwaited: true }));
    return dispatch(openSystemSettings());
  };
}
