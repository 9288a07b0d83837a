import { countCoveredDates } from '../../domain/weather/forecastCache';
import type { Location } from '../../types/location';
import type { FetchedForecast } from '../../types/services';
import type { ForecastCache, ForecastError } from '../../types/weather';
import { formatIsoDateTime } from '../../utils/calendar';
import {
  selectAccess,
  selectAccessibleDates,
  selectAccessibleLocation,
} from '../selectors/access';
import {
  selectForecast,
  selectForecastError,
  selectIsForecastExpired,
  selectIsForecastFresh,
} from '../selectors/forecasts';
import { selectVisibleLocation } from '../selectors/selection';
import {
  finishRefresh,
  recordRequestResult,
  startRefresh,
} from '../slices/forecastRequests';
import { setForecast } from '../slices/forecasts';
import { setLocationTimeZone } from '../slices/locations';
import type { AppThunk, RootState } from '../types';
import { updateClock } from './clock';

function isMovedOrDeleted(state: RootState, location: Location): boolean {
  return !state.locations.some(
    ({ id, lat, lon }) =>
      id === location.id && lat === location.lat && lon === location.lon,
  );
}

/** Stores a response unless it covers no accessible date, or fewer than the cache does. */
function storeResponse(
  location: Location,
  { timeZone, elevationM, hours }: FetchedForecast,
): AppThunk<ForecastError | null> {
  return (dispatch, getState) => {
    const state = getState();
    const forecast: ForecastCache = {
      locationId: location.id,
      fetchedAt: formatIsoDateTime(state.clock.now),
      elevationM,
      hours,
    };
    const dates = selectAccessibleDates(state, { ...location, timeZone });
    const cache = selectForecast(state, location);
    const cachedCount = cache ? countCoveredDates(cache, timeZone, dates) : 0;
    const fetchedCount = countCoveredDates(forecast, timeZone, dates);
    if (fetchedCount === 0 || fetchedCount < cachedCount) {
      return 'invalid';
    }
    dispatch(setForecast(forecast));
    dispatch(setLocationTimeZone({ id: location.id, timeZone }));
    return null;
  };
}

/** `location` can be moved or deleted both while the request is queued and while it runs. */
function requestForecast(
  location: Location,
  dayCount: number,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { weatherClient }) => {
    if (isMovedOrDeleted(getState(), location)) {
      return;
    }
    const result = await weatherClient.fetchForecast(location, dayCount);
    if (isMovedOrDeleted(getState(), location)) {
      return;
    }
    dispatch(updateClock());
    const error =
      'error' in result
        ? result.error
        : dispatch(storeResponse(location, result));
    dispatch(recordRequestResult({ locationId: location.id, error }));
  };
}

/** Requests a forecast unless the cache is fresh. Concurrent calls share one request. */
export function refreshForecast(locationId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { requestQueue }) => {
    const location = selectAccessibleLocation(getState(), locationId);
    if (!location || selectIsForecastFresh(getState(), location)) {
      return;
    }
    // The extra date holds the hours after midnight of the last night.
    const dayCount = selectAccess(getState()).dayCount + 1;
    const requestKey = [
      locationId,
      location.lat,
      location.lon,
      dayCount,
    ].join();
    dispatch(startRefresh(locationId));
    try {
      await requestQueue.runSharedTask(requestKey, () =>
        dispatch(requestForecast(location, dayCount)),
      );
    } finally {
      dispatch(finishRefresh(locationId));
    }
  };
}

/** Returns a sort key: the visible location first, then the oldest cache. */
function getRefreshOrder(state: RootState, location: Location): number {
  if (location.id === selectVisibleLocation(state).id) {
    return -1;
  }
  const forecast = selectForecast(state, location);
  return forecast ? Date.parse(forecast.fetchedAt) : 0;
}

function refreshSequentially(
  locations: readonly Location[],
  deadline = Infinity,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const state = getState();
    const sortedLocations = [...locations].sort(
      (first, second) =>
        getRefreshOrder(state, first) - getRefreshOrder(state, second),
    );
    for (const location of sortedLocations) {
      if (clock.getNow() > deadline) {
        return;
      }
      await dispatch(refreshForecast(location.id));
    }
  };
}

/** Refreshes the accessible locations, and starts no request after `deadline` (epoch milliseconds). */
export function refreshForecasts(deadline?: number): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(refreshSequentially(selectAccess(getState()).locations, deadline));
}

/** The refresh for a timer: it never retries a failed request. */
export function refreshExpiredForecasts(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const state = getState();
    const locations = selectAccess(state).locations.filter(
      location =>
        selectIsForecastExpired(state, location) &&
        selectForecastError(state, location) === null,
    );
    return dispatch(refreshSequentially(locations));
  };
}
