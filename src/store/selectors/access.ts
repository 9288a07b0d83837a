import { createSelector } from '@reduxjs/toolkit';
import { computeAccess, listAccessibleDates } from '../../domain/access';
import type { Location } from '../../types/location';
import type { RootState } from '../types';

export const selectAccess = createSelector(
  [
    (state: RootState) => state.entitlement.premium,
    (state: RootState) => state.locations,
  ],
  (premium, locations) => computeAccess({ premium }, locations),
);

/** Returns a new array on each call; a component compares it with `shallowEqual`. */
export function selectAccessibleDates(
  state: RootState,
  location: Location,
): string[] {
  return listAccessibleDates(selectAccess(state), location, state.clock.now);
}

/** Returns undefined for a locked or deleted location. */
export function selectAccessibleLocation(
  state: RootState,
  locationId: string | null,
): Location | undefined {
  return selectAccess(state).locations.find(({ id }) => id === locationId);
}
