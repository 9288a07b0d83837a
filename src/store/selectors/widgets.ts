import type { WidgetSource } from '../../domain/widgets/buildDatedEntry';
import type { RootState } from '../types';
import { selectAccess } from './access';
import { selectForecast } from './forecasts';
import { selectDayForecast } from './scores';
import { selectDefaultLocation } from './selection';

/** Returns the parts of the state that `selectWidgetSource` depends on. */
export function selectWidgetInputs(state: RootState): unknown[] {
  const location = selectDefaultLocation(state);
  return [
    location,
    location && selectForecast(state, location),
    state.entitlement.premium,
    state.settings.nightOffsetMin,
  ];
}

/** Returns null until onboarding has created a location. */
export function selectWidgetSource(state: RootState): WidgetSource | null {
  const location = selectDefaultLocation(state);
  if (!location) {
    return null;
  }
  return {
    location,
    access: selectAccess(state),
    fetchedAt: selectForecast(state, location)?.fetchedAt ?? null,
    getGeneralScore: date =>
      selectDayForecast(state, location, date)?.scores.general,
  };
}
