import { useDeferredValue } from 'react';
import { shallowEqual } from 'react-redux';
import { selectAccessibleDates } from '../store/selectors/access';
import { selectForecast } from '../store/selectors/forecasts';
import {
  getMemoizedDayForecast,
  getMemoizedGeneralScore,
} from '../store/selectors/scores';
import { selectVisibleLocation } from '../store/selectors/selection';
import type { Location } from '../types/location';
import type { DayScore } from '../types/score';
import { useAppSelector } from './useAppStore';

interface DeferredScoring {
  accessibleDates: readonly string[];
  /** Returns the general score, or undefined when `date` needs weather data. */
  scoreDate: (date: string) => DayScore | undefined;
}

/**
 * Scores `location` from deferred inputs. A selector would run for every location in the task that
 * changed the store; a deferred render can be interrupted.
 */
export function useDeferredScoring(location: Location): DeferredScoring {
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
  const isVisibleLocation = useDeferredValue(
    useAppSelector(state => selectVisibleLocation(state).id === location.id),
  );

  function scoreDate(date: string): DayScore | undefined {
    if (!forecast) {
      return undefined;
    }
    const inputs = [forecast, location, date, nightOffsetMin] as const;
    // Week has already memoized all nine scores of the visible location.
    return isVisibleLocation
      ? getMemoizedDayForecast(...inputs)?.scores.general
      : getMemoizedGeneralScore(...inputs);
  }

  return { accessibleDates, scoreDate };
}
