import fc from 'fast-check';
import {
  createDecimalArbitrary,
  createLocationArbitrary,
  DATE_ARBITRARY,
} from '../../../../test/arbitraries';
import { buildLocation } from '../../../../test/builders';
import type { Location } from '../../../types/location';
import type { DayForecast, DayScore, SitWindow } from '../../../types/score';
import { MS_PER_MINUTE } from '../../../utils/calendar';
import { computeModulo, computeSum } from '../../../utils/math';
import { doRangesOverlap } from '../../../utils/timeRange';
import { convertToWallClock } from '../../../utils/timeZone';
import { computeAdjacentAstroDays } from '../../astro/computeAstroDay';
import { listLegalNights } from '../legalNight';
import { listSitWindows } from '../listSitWindows';
import { getSitRanges } from '../sitRanges';
import { buildDayForecast, requireValue } from './dayForecastBuilder';

const WEATHER_ARBITRARY = fc.record({
  tempC: createDecimalArbitrary(-40, 45),
  precipMm: fc.oneof(fc.constant(0), createDecimalArbitrary(0, 4)),
  windKmh: createDecimalArbitrary(0, 60),
  pressureHpa: createDecimalArbitrary(1005, 1015),
});

const INPUT_ARBITRARY = fc.record({
  location: createLocationArbitrary(90),
  date: DATE_ARBITRARY,
  nightOffsetMin: fc.nat(12).map(stepCount => stepCount * 15),
  missingHours: fc.array(fc.nat(23), { maxLength: 3 }),
  weatherCycle: fc.array(WEATHER_ARBITRARY, { minLength: 1 }),
});

function assertForRandomDays(
  assertDay: (day: DayForecast, location: Location) => void,
): void {
  fc.assert(
    fc.property(INPUT_ARBITRARY, ({ weatherCycle, ...options }) => {
      const day = buildDayForecast({
        ...options,
        getWeather: hour =>
          weatherCycle[computeModulo(hour, weatherCycle.length)] ?? {},
      });
      assertDay(day, options.location);
    }),
  );
}

function listWindows(dayScores: DayScore[]): SitWindow[] {
  return dayScores.flatMap(listSitWindows);
}

test('the factors sum from 50 to the hourly score', () => {
  assertForRandomDays(({ scores }) => {
    const hours = Object.values(scores).flatMap(score => score.hours);

    const sums = hours.map(
      ({ factors }) => 50 + computeSum(factors.map(factor => factor.points)),
    );

    expect(sums).toEqual(hours.map(hour => hour.score));
  });
});

test('each score is an integer from 0 to 100', () => {
  assertForRandomDays(({ scores }) => {
    const dayScores = Object.values(scores);
    const values = [
      ...dayScores,
      ...dayScores.flatMap(score => score.hours),
      ...listWindows(dayScores),
    ].map(({ score }) => score);

    expect(
      values.filter(
        value => !Number.isInteger(value) || value < 0 || value > 100,
      ),
    ).toEqual([]);
  });
});

test('a window lasts at least 60 min', () => {
  assertForRandomDays(({ scores }) => {
    for (const { start, end } of listWindows(Object.values(scores))) {
      expect(end - start).toBeGreaterThanOrEqual(60 * MS_PER_MINUTE);
    }
  });
});

test('a window lies inside its range', () => {
  assertForRandomDays(({ scores, date }, location) => {
    const ranges = getSitRanges(computeAdjacentAstroDays(location, date));

    for (const { kind, start, end } of listWindows(Object.values(scores))) {
      expect(start).toBeGreaterThanOrEqual(requireValue(ranges)[kind].start);
      expect(end).toBeLessThanOrEqual(requireValue(ranges)[kind].end);
    }
  });
});

test('a window starts at a multiple of 10 min of the local clock', () => {
  assertForRandomDays(({ scores }, { timeZone }) => {
    for (const { start } of listWindows(Object.values(scores))) {
      expect(convertToWallClock(timeZone, start) % (10 * MS_PER_MINUTE)).toBe(
        0,
      );
    }
  });
});

test('no deer window touches legal night', () => {
  assertForRandomDays(({ scores, legalNights }) => {
    const nights = listLegalNights(legalNights);

    for (const window of listWindows([scores.roe, scores.red, scores.fallow])) {
      expect(nights.filter(night => doRangesOverlap(night, window))).toEqual(
        [],
      );
    }
  });
});

test.each([
  [90, 0, 'UTC', '2027-03-18'],
  [-90, 180, 'Antarctica/McMurdo', '2027-09-21'],
  [1.87, -157.4, 'Pacific/Kiritimati', '2028-02-29'],
  [0, -180, 'UTC', '1970-01-01'],
  [27.7, 85.3, 'Asia/Kathmandu', '2099-12-31'],
])(
  'latitude %d, longitude %d in %s on %s has a score',
  (lat, lon, timeZone, date) => {
    const { scores } = buildDayForecast({
      location: buildLocation({ lat, lon, timeZone }),
      date,
    });

    expect(scores.general.score).toBeGreaterThanOrEqual(70);
  },
);
