import { createSelector } from '@reduxjs/toolkit';
import { WEEK_DAY_COUNT } from '../../domain/access';
import { findBestOfWeek, type BestOfWeek } from '../../domain/week/bestOfWeek';
import type { DayForecast } from '../../types/score';
import { listDates } from '../../utils/calendar';
import type { RootState } from '../types';
import { selectAccessibleDates } from './access';
import { selectDayForecast } from './scores';
import { selectToday, selectVisibleLocation } from './selection';

/** Returns the seven dates from today on at the visible location, including locked ones. */
export const selectWeekDates = createSelector([selectToday], today =>
  listDates(today, WEEK_DAY_COUNT),
);

/**
 * Returns the visible location's accessible dates that have weather data, so a locked date is never
 * scored. A component compares the result with `shallowEqual`.
 */
export function selectWeekForecasts(state: RootState): DayForecast[] {
  const location = selectVisibleLocation(state);
  return selectAccessibleDates(state, location)
    .map(date => selectDayForecast(state, location, date))
    .filter(dayForecast => dayForecast !== null);
}

/** A component compares the result with `shallowEqual`. */
export function selectBestOfWeek(state: RootState): BestOfWeek | null {
  return findBestOfWeek(
    selectWeekForecasts(state).map(({ scores }) => scores.general),
    state.clock.now,
  );
}
