import {
  chooseAlertCandidate,
  type AlertCandidate,
} from '../../domain/alerts/chooseAlertCandidate';
import {
  findPermissionProblem,
  type PermissionProblem,
} from '../../domain/alerts/permissionProblem';
import type { RootState } from '../types';
import { selectAccess } from './access';
import { selectDayForecast } from './scores';

export function selectPermissionProblem({
  notificationPermission,
  settings,
}: RootState): PermissionProblem | null {
  return findPermissionProblem(notificationPermission, settings.notifyEnabled);
}

/** False after the permission was revoked, although `notifyEnabled` is still true. */
export function selectAreAlertsOn(state: RootState): boolean {
  return state.settings.notifyEnabled && !selectPermissionProblem(state);
}

/** Returns the candidate to send now, or null when none is due or the permission is not granted. */
export function selectAlertCandidate(state: RootState): AlertCandidate | null {
  if (state.notificationPermission.status !== 'granted') {
    return null;
  }
  return chooseAlertCandidate({
    ...state.clock,
    access: selectAccess(state),
    settings: state.settings,
    sentAlerts: state.sentAlerts,
    getScores: (location, date) =>
      selectDayForecast(state, location, date)?.scores,
  });
}
