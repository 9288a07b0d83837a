import { useDeferredValue } from 'react';
import type { Location } from '../types/location';

/** Fills the tallest phone screen. */
const INITIAL_ROW_COUNT = 9;

/** Returns the first `INITIAL_ROW_COUNT` of `locations` in the first render, and all of them in a deferred one. */
export function useDeferredLocations(
  locations: readonly Location[],
): readonly Location[] {
  const isDeferredRender = useDeferredValue(true, false);
  return isDeferredRender ? locations : locations.slice(0, INITIAL_ROW_COUNT);
}
