import type { AppThunk } from '../types';
import { updateClock } from './clock';
import { checkEntitlement } from './entitlement';
import { refreshForecasts } from './forecasts';
import { saveState } from './persistence';

/** The system allows the job 30 s, and a request can take 10 s. */
const REQUEST_START_LIMIT_MS = 15_000;

export function runBackgroundJob(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(updateClock());
    const requestDeadline = getState().clock.now + REQUEST_START_LIMIT_MS;
    await dispatch(checkEntitlement());
    await dispatch(refreshForecasts(requestDeadline));
    await dispatch(saveState());
  };
}
