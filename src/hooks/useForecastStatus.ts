import {
  selectForecast,
  selectForecastError,
  selectIsForecastLoading,
} from '../store/selectors/forecasts';
import { refreshForecast } from '../store/thunks/forecasts';
import type { Location } from '../types/location';
import type { ForecastError } from '../types/weather';
import { useAppDispatch, useAppSelector } from './useAppStore';

interface ForecastStatus {
  isLoading: boolean;
  error: ForecastError | null;
  /** Undefined without a cache. */
  fetchedAt: string | undefined;
  retryRequest: () => void;
}

export function useForecastStatus(location: Location): ForecastStatus {
  const dispatch = useAppDispatch();
  return {
    isLoading: useAppSelector(state =>
      selectIsForecastLoading(state, location),
    ),
    error: useAppSelector(state => selectForecastError(state, location)),
    fetchedAt: useAppSelector(
      state => selectForecast(state, location)?.fetchedAt,
    ),
    retryRequest: () => void dispatch(refreshForecast(location.id)),
  };
}
