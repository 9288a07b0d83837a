import { useDeferredValue, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { selectAccessibleDates } from '../store/selectors/access';
import { selectForecast } from '../store/selectors/forecasts';
import { getMemoizedDayForecast } from '../store/selectors/scores';
import type { Location } from '../types/location';
import type { DayScore } from '../types/score';
import { useAppSelector } from './useAppStore';

interface DeferredDayScores {
  accessibleDates: readonly string[];
  /** The general scores of the accessible dates that have weather data. */
  dayScores: DayScore[];
}

/**
 * Scores the week of `location` from deferred inputs. A selector would run for every location in the
 * task that changed the store; a deferred render yields between locations.
 */
export function useDeferredDayScores(location: Location): DeferredDayScores {
  const forecast = useDeferredValue(
    useAppSelector(state => selectForecast(state, location)),
  );
  const accessibleDates = useDeferredValue(
    useAppSelector(
      state => selectAccessibleDates(state, location),
      shallowEqual,
    ),
  );
  const nightOffsetMin = useDeferredValue(
    useAppSelector(state => state.settings.nightOffsetMin),
  );

  const dayScores = useMemo(() => {
    if (!forecast) {
      return [];
    }
    return accessibleDates
      .map(date =>
        getMemoizedDayForecast(forecast, location, date, nightOffsetMin),
      )
      .filter(dayForecast => dayForecast !== null)
      .map(({ scores }) => scores.general);
  }, [accessibleDates, forecast, location, nightOffsetMin]);

  return { accessibleDates, dayScores };
}
