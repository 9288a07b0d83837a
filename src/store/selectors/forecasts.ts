import {
  countCoveredDates,
  isForecastExpired,
} from '../../domain/weather/forecastCache';
import type { Location } from '../../types/location';
import type { ForecastCache, ForecastError } from '../../types/weather';
import type { RootState } from '../types';
import { selectAccessibleDates } from './access';

export function selectForecast(
  state: RootState,
  location: Location,
): ForecastCache | undefined {
  return state.forecasts.find(({ locationId }) => locationId === location.id);
}

/** False without a cache. */
export function selectIsForecastExpired(
  state: RootState,
  location: Location,
): boolean {
  const forecast = selectForecast(state, location);
  return forecast !== undefined && isForecastExpired(forecast, state.clock.now);
}

/** A cache is fresh while it is under 1 h old and covers each accessible date. */
export function selectIsForecastFresh(
  state: RootState,
  location: Location,
): boolean {
  const forecast = selectForecast(state, location);
  if (!forecast || isForecastExpired(forecast, state.clock.now)) {
    return false;
  }
  const dates = selectAccessibleDates(state, location);
  return countCoveredDates(forecast, location.timeZone, dates) === dates.length;
}

/** Also true before the first request of a stale location starts, so no error state appears first. */
export function selectIsForecastLoading(
  state: RootState,
  location: Location,
): boolean {
  const { pendingCounts, lastErrors } = state.forecastRequests;
  const isPending = (pendingCounts[location.id] ?? 0) > 0;
  const hasResponse = lastErrors[location.id] !== undefined;
  return isPending || (!hasResponse && !selectIsForecastFresh(state, location));
}

/** Returns the error of the last request, unless the cache is fresh without it. */
export function selectForecastError(
  state: RootState,
  location: Location,
): ForecastError | null {
  const error = state.forecastRequests.lastErrors[location.id];
  return error && !selectIsForecastFresh(state, location) ? error : null;
}
