import type { Location } from '../../types/location';
import type { DayForecast, SitWindow } from '../../types/score';
import { addDays, MS_PER_HOUR } from '../../utils/calendar';
import type { RootState } from '../types';
import { selectDayForecast } from './scores';

/** An evening range ends at solar midnight at the latest. This includes a margin of 1 h. */
const MIN_MS_BEFORE_SOLAR_NOON = 11 * MS_PER_HOUR;

/**
 * Returns the general evening window of the previous date from midnight until it ends, as happens
 * in a northern summer. That date is scored only in the hours in which this is possible.
 */
export function selectOvernightWindow(
  state: RootState,
  location: Location,
  { date, range, astro }: DayForecast,
): SitWindow | null {
  const { now } = state.clock;
  if (now < range.start || now > astro.solarNoon - MIN_MS_BEFORE_SOLAR_NOON) {
    return null;
  }
  const previousDay = selectDayForecast(state, location, addDays(date, -1));
  const window = previousDay?.scores.general.eveningWindow;
  return window && window.end > now ? window : null;
}
