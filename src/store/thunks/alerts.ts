import { listExpiredAlerts } from '../../domain/alerts/alertHistory';
import { buildAlert, buildAlertRecord } from '../../domain/alerts/buildAlert';
import { selectAlertCandidate } from '../selectors/alerts';
import { selectIsForecastFresh } from '../selectors/forecasts';
import { addSentAlert, removeSentAlert } from '../slices/sentAlerts';
import type { AppThunk } from '../types';
import { updateClock } from './clock';
import { checkNotificationPermission } from './notificationPermission';
import { saveState } from './persistence';

/** Requires a fresh forecast, which confirms the date: a clock that is set forward deletes no record. */
export function pruneSentAlerts(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { locations, sentAlerts, clock } = state;
    if (!locations.some(location => selectIsForecastFresh(state, location))) {
      return;
    }
    for (const record of listExpiredAlerts({ sentAlerts, ...clock })) {
      dispatch(removeSentAlert(record));
    }
  };
}

/**
 * Sends at most one alert. Its record is stored first, so a terminated process cannot send it twice.
 * When the write or the delivery fails, the record is removed and the next run tries again.
 */
export function sendDueAlert(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifier, t }) => {
    const isGranted = await dispatch(checkNotificationPermission());
    if (!isGranted) {
      return;
    }
    dispatch(updateClock());

    // No `await` may separate the selection from `addSentAlert`: a concurrent run must see the record.
    const candidate = selectAlertCandidate(getState());
    if (!candidate) {
      return;
    }
    const { now, deviceTimeZone } = getState().clock;
    const record = buildAlertRecord(candidate.dayScore, now);
    dispatch(addSentAlert(record));

    const isSaved = await dispatch(saveState());
    if (!isSaved) {
      dispatch(removeSentAlert(record));
      return;
    }
    try {
      await notifier.schedule(buildAlert(t, candidate, deviceTimeZone));
    } catch {
      dispatch(removeSentAlert(record));
    }
  };
}
