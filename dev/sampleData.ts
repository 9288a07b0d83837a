import { DEFAULT_SETTINGS } from '../src/data/defaults';
import { ensureOneDefault } from '../src/domain/locations/defaultLocation';
import { parseForecastResponse } from '../src/services/openMeteo/parseForecastResponse';
import {
  serializeSlices,
  type StoredState,
} from '../src/store/persistence/storedState';
import type { Location } from '../src/types/location';
import type { Settings } from '../src/types/settings';
import type { ForecastCache } from '../src/types/weather';
import { formatIsoDateTime } from '../src/utils/calendar';
import { buildEntitlement, buildSubscription } from './fakes/createFakeBilling';
import type { FakeDeviceState } from './fakes/createFakeDevice';
import { generateForecastResponse } from './fakes/generateForecastResponse';

/** Saturday 9 October 2027, 15:48 in Germany. */
export const SAMPLE_NOW = Date.parse('2027-10-09T15:48+02:00');

function buildSampleLocation(
  id: string,
  name: string,
  lat: number,
  lon: number,
  timeZone = 'Europe/Berlin',
): Location {
  return {
    id,
    name,
    lat,
    lon,
    timeZone,
    isDefault: false,
    createdAt: '2027-09-01T08:00:00.000Z',
  };
}

export const SOLLING = buildSampleLocation(
  'solling',
  'Solling North',
  51.77,
  9.58,
);
export const HARZ = buildSampleLocation('harz', 'Harz Edge', 51.755, 10.25);
export const ELBE = buildSampleLocation('elbe', 'Elbe Meadows', 53.29, 10.765);
export const FLENSBURG = buildSampleLocation(
  'flensburg',
  'Flensburg',
  54.78,
  9.44,
);
export const TROMSO = buildSampleLocation(
  'tromso',
  'Tromsø',
  69.65,
  18.96,
  'Europe/Oslo',
);

export const LONGEST_NAME = 'Jagdgenossenschaft Oberwiesenthal-Nord 2';

/** A phone at `SAMPLE_NOW` whose free user has finished onboarding, unless a field says otherwise. */
export interface DeviceSetup
  extends Partial<FakeDeviceState>, Partial<Omit<StoredState, 'settings'>> {
  settings?: Partial<Settings>;
  /** Sets both the stored entitlement and the store's subscription. */
  isPremium?: boolean;
}

/** The first of `locations` becomes the default unless another one is marked. */
export function buildDeviceState({
  now = SAMPLE_NOW,
  isPremium = false,
  locations = [SOLLING],
  settings,
  forecasts = [],
  entitlement,
  sentAlerts = [],
  storageEntries,
  ...deviceState
}: DeviceSetup = {}): Partial<FakeDeviceState> {
  const checkTime = now ?? SAMPLE_NOW;
  const subscription = isPremium
    ? buildSubscription('active', checkTime)
    : null;
  const storedState: StoredState = {
    locations: ensureOneDefault(locations),
    settings: { ...DEFAULT_SETTINGS, ...settings },
    forecasts,
    entitlement: entitlement ?? buildEntitlement(subscription, checkTime),
    sentAlerts,
  };
  return {
    now,
    subscription,
    storageEntries: { ...serializeSlices(storedState), ...storageEntries },
    ...deviceState,
  };
}

/** Returns the cache that a request for `dayCount` dates at `fetchTime` would have stored. */
export function generateForecastCache(
  location: Location,
  fetchTime: number,
  dayCount = 8,
): ForecastCache {
  const params = {
    latitude: location.lat,
    longitude: location.lon,
    past_days: 1,
    forecast_days: dayCount,
  };
  const result = parseForecastResponse(
    generateForecastResponse(params, fetchTime),
    location,
  );
  if ('error' in result) {
    throw new Error(`The generated response has the error "${result.error}"`);
  }
  return {
    locationId: location.id,
    fetchedAt: formatIsoDateTime(fetchTime),
    elevationM: result.elevationM,
    hours: result.hours,
  };
}
