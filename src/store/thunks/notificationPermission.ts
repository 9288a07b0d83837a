import type { PermissionStatus } from '../../types/alert';
import {
  selectAreAlertsOn,
  selectPermissionProblem,
} from '../selectors/alerts';
import { setPermissionProblem } from '../slices/notificationPermission';
import { updateSettings } from '../slices/settings';
import type { AppThunk } from '../types';

function enableAlerts(): AppThunk {
  return dispatch => {
    dispatch(setPermissionProblem(null));
    dispatch(updateSettings({ notifyEnabled: true }));
  };
}

/** Shows the system's dialog if it can be shown, and enables alerts when the permission is granted. */
export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier }) => {
    const status = await notifier
      .requestPermission()
      .catch((): PermissionStatus => 'denied');
    if (status === 'granted') {
      dispatch(enableAlerts());
    } else {
      dispatch(setPermissionProblem(status));
    }
  };
}

/**
 * Applies a change that the user made in the system settings, without a dialog.
 * Resolves with true when the permission is granted.
 */
export function checkNotificationPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { notifier }) => {
    const status = await notifier.getPermissionStatus().catch(() => null);
    if (status === null) {
      return false;
    }
    const isGranted = status === 'granted';
    if (isGranted && selectPermissionProblem(getState())) {
      dispatch(enableAlerts());
    }
    if (!isGranted && selectAreAlertsOn(getState())) {
      dispatch(setPermissionProblem('revoked'));
    }
    return isGranted;
  };
}
