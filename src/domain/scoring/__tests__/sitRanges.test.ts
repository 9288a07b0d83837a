import { buildLocation } from '../../../../test/builders';
import { FLENSBURG, TROMSO } from '../../../../test/referenceLocations';
import { MS_PER_HOUR } from '../../../utils/calendar';
import { computeAdjacentAstroDays } from '../../astro/computeAstroDay';
import { getSitRanges } from '../sitRanges';
import {
  DEFAULT_DATE,
  formatGermanTime,
  requireValue,
} from './dayForecastBuilder';

const days = computeAdjacentAstroDays(buildLocation(), DEFAULT_DATE);
const { nauticalDawn, sunrise, sunset, nauticalDusk } = days.current;

test('the morning range runs from nautical dawn to 3 h after sunrise', () => {
  expect(getSitRanges(days)?.morning).toEqual({
    start: nauticalDawn,
    end: requireValue(sunrise) + 3 * MS_PER_HOUR,
  });
});

test('the evening range runs from 3 h before sunset to nautical dusk', () => {
  expect(getSitRanges(days)?.evening).toEqual({
    start: requireValue(sunset) - 3 * MS_PER_HOUR,
    end: nauticalDusk,
  });
});

test('the night range runs from nautical dusk to the next nautical dawn', () => {
  expect(getSitRanges(days)?.night).toEqual({
    start: nauticalDusk,
    end: days.next.nauticalDawn,
  });
});

test('the middle of the night bounds the ranges when twilight lasts all night', () => {
  const ranges = getSitRanges(
    computeAdjacentAstroDays(FLENSBURG, '2027-06-21'),
  );

  expect(formatGermanTime(ranges?.morning.start)).toBe('06-21 01:24');
  expect(formatGermanTime(ranges?.evening.end)).toBe('06-22 01:24');
});

test('the first date after polar night has ranges', () => {
  const firstDays = computeAdjacentAstroDays(TROMSO, '2027-01-15');

  expect(firstDays.previous.sunset).toBeNull();
  expect(getSitRanges(firstDays)?.morning.start).toBe(
    firstDays.current.nauticalDawn,
  );
});
