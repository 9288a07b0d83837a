import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  computeDayForecast,
  computeDayScores,
} from '../../domain/scoring/computeDayForecast';
import type { Location } from '../../types/location';
import type { DayForecast, DayScore } from '../../types/score';
import type { ForecastCache } from '../../types/weather';
import type { RootState } from '../types';
import { selectForecast } from './forecasts';

// `forecast` is the first key, so the results are released when it is replaced.
export const getMemoizedDayForecast = weakMapMemoize(
  (
    forecast: ForecastCache,
    location: Location,
    date: string,
    nightOffsetMin: number,
  ) => computeDayForecast({ location, date, forecast, nightOffsetMin }),
);

/** Returns undefined when `date` needs weather data. */
export const getMemoizedGeneralScore = weakMapMemoize(
  (
    forecast: ForecastCache,
    location: Location,
    date: string,
    nightOffsetMin: number,
  ): DayScore | undefined =>
    computeDayScores({ location, date, forecast, nightOffsetMin }, [
      'general',
    ])[0],
);

/** Returns null when `date` needs weather data. */
export function selectDayForecast(
  state: RootState,
  location: Location,
  date: string,
): DayForecast | null {
  const forecast = selectForecast(state, location);
  if (!forecast) {
    return null;
  }
  const { nightOffsetMin } = state.settings;
  return getMemoizedDayForecast(forecast, location, date, nightOffsetMin);
}
