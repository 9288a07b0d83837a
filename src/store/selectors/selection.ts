import type { Location } from '../../types/location';
import { getLocalDate } from '../../utils/timeZone';
import type { RootState } from '../types';
import { selectAccessibleDates, selectAccessibleLocation } from './access';

/** Returns undefined until onboarding has created a location. */
export function selectDefaultLocation(state: RootState): Location | undefined {
  return state.locations.find(location => location.isDefault);
}

export function selectHasLocation(state: RootState): boolean {
  return state.locations.length > 0;
}

/** Returns the location on screen, which is never a locked one. Requires `selectHasLocation`. */
export function selectVisibleLocation(state: RootState): Location {
  const location =
    selectAccessibleLocation(state, state.selection.locationId) ??
    selectDefaultLocation(state);
  if (!location) {
    throw new Error('state.locations has no default location');
  }
  return location;
}

/** Returns the current ISO date at the visible location. */
export function selectToday(state: RootState): string {
  return getLocalDate(selectVisibleLocation(state).timeZone, state.clock.now);
}

/** Returns the ISO date on screen, which is never a past or locked one. */
export function selectVisibleDate(state: RootState): string {
  const dates = selectAccessibleDates(state, selectVisibleLocation(state));
  return (
    dates.find(date => date === state.selection.date) ?? selectToday(state)
  );
}
