import type { SentAlert } from '../../types/alert';
import type { Entitlement } from '../../types/billing';
import type { Location } from '../../types/location';
import type { Settings } from '../../types/settings';
import type { ForecastCache } from '../../types/weather';

export const STORAGE_VERSION = 1;

/** The persisted slices. Each has one storage key. */
export interface StoredState {
  locations: Location[];
  settings: Settings;
  forecasts: ForecastCache[];
  entitlement: Entitlement;
  sentAlerts: SentAlert[];
}

export type StoredSliceName = keyof StoredState;

export const STORED_SLICE_NAMES: readonly StoredSliceName[] = [
  'locations',
  'settings',
  'forecasts',
  'entitlement',
  'sentAlerts',
];

/** Returns the storage entries of the slices that `sliceNames` lists. */
export function serializeSlices(
  state: StoredState,
  sliceNames = STORED_SLICE_NAMES,
): Record<string, string> {
  return Object.fromEntries(
    sliceNames.map(name => [
      name,
      JSON.stringify({ version: STORAGE_VERSION, data: state[name] }),
    ]),
  );
}
