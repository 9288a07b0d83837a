import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  computeNightSit,
  getNightSitDate,
  type NightSit,
} from '../../domain/scoring/nightSit';
import type { Location } from '../../types/location';
import type { SpeciesId } from '../../types/species';
import type { ForecastCache } from '../../types/weather';
import type { RootState } from '../types';
import { selectForecast } from './forecasts';
import { selectVisibleDate, selectVisibleLocation } from './selection';

const getMemoizedNightSit = weakMapMemoize(
  (
    forecast: ForecastCache,
    location: Location,
    date: string,
    speciesId: SpeciesId,
  ) => computeNightSit({ location, date, forecast, speciesId }),
);

/** Returns the date on whose evening the visible night starts: the previous date before dawn. */
export const selectNightSitDate = createSelector(
  [
    selectVisibleLocation,
    selectVisibleDate,
    (state: RootState) => state.clock.now,
  ],
  getNightSitDate,
);

export function selectNightSit(
  state: RootState,
  speciesId: SpeciesId,
): NightSit | null {
  const location = selectVisibleLocation(state);
  const forecast = selectForecast(state, location);
  return forecast
    ? getMemoizedNightSit(
        forecast,
        location,
        selectNightSitDate(state),
        speciesId,
      )
    : null;
}
