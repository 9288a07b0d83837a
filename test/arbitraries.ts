import tzLookup from '@photostructure/tz-lookup';
import fc from 'fast-check';
import type { Location } from '../src/types/location';
import { addDays } from '../src/utils/calendar';
import { buildLocation } from './builders';

/** Returns uniform hundredths, because most values of `fc.double` are close to 0. */
export function createDecimalArbitrary(
  min: number,
  max: number,
): fc.Arbitrary<number> {
  return fc
    .integer({ min: min * 100, max: max * 100 })
    .map(value => value / 100);
}

/** Returns locations up to `maxLat` degrees from the equator, each in its real time zone. */
export function createLocationArbitrary(
  maxLat: number,
): fc.Arbitrary<Location> {
  return fc
    .tuple(
      createDecimalArbitrary(-maxLat, maxLat),
      createDecimalArbitrary(-180, 180),
    )
    .map(([lat, lon]) =>
      buildLocation({ lat, lon, timeZone: tzLookup(lat, lon) }),
    );
}

/** ISO dates from 2020 to 2050. */
export const DATE_ARBITRARY = fc
  .nat(31 * 365)
  .map(dayCount => addDays('2020-01-01', dayCount));
