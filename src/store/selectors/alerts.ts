import {
  chooseAlertCandidate,
  type AlertCandidate,
} from '../../domain/alerts/chooseAlertCandidate';
import { computeDayScores } from '../../domain/scoring/computeDayForecast';
import type { PermissionProblem } from '../../types/alert';
import type { RootState } from '../types';
import { selectAccess } from './access';
import { selectForecast } from './forecasts';

export function selectPermissionProblem(
  state: RootState,
): PermissionProblem | null {
  return state.notificationPermission.problem;
}

/** False after the permission was revoked, although `notifyEnabled` is still true. */
export function selectAreAlertsOn(state: RootState): boolean {
  return state.settings.notifyEnabled && !selectPermissionProblem(state);
}

/** Returns the candidate to send now, or null when none is due. */
export function selectAlertCandidate(state: RootState): AlertCandidate | null {
  return chooseAlertCandidate({
    ...state.clock,
    access: selectAccess(state),
    settings: state.settings,
    sentAlerts: state.sentAlerts,
    getScores(location, date, scoreIds) {
      const forecast = selectForecast(state, location);
      const { nightOffsetMin } = state.settings;
      return forecast
        ? computeDayScores(
            { location, date, forecast, nightOffsetMin },
            scoreIds,
          )
        : [];
    },
  });
}
