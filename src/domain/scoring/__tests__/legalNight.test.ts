import { buildLocation } from '../../../../test/builders';
import { REYKJAVIK, TROMSO } from '../../../../test/referenceLocations';
import { computeLegalNights } from '../legalNight';
import {
  buildDayForecast,
  DEFAULT_DATE,
  findFactor,
  formatGermanTime,
  getScoreHour,
} from './dayForecastBuilder';

describe('computeLegalNights', () => {
  test.each([
    [90, '10-09 20:12', '10-10 06:07'],
    [60, '10-09 19:42', '10-10 06:37'],
    [0, '10-09 18:42', '10-10 07:37'],
  ])(
    'an offset of %i min gives a night from %s to %s',
    (offsetMin, expectedStart, expectedEnd) => {
      const { evening } = computeLegalNights(
        buildLocation(),
        DEFAULT_DATE,
        offsetMin,
      );

      expect(formatGermanTime(evening?.start)).toBe(expectedStart);
      expect(formatGermanTime(evening?.end)).toBe(expectedEnd);
    },
  );

  test("the morning's night starts on the previous evening", () => {
    const { morning } = computeLegalNights(buildLocation(), '2027-10-10', 90);

    expect(formatGermanTime(morning?.start)).toBe('10-09 20:12');
  });

  test.each([
    ['the offsets cover the whole night', REYKJAVIK, '2027-06-21'],
    ['the sun does not set', TROMSO, '2027-06-21'],
    ['the sun does not rise', TROMSO, '2027-12-21'],
  ])('there is no legal night when %s', (_name, location, date) => {
    expect(computeLegalNights(location, date, 90)).toEqual({
      morning: null,
      evening: null,
    });
  });
});

describe('hourly scores', () => {
  const day = buildDayForecast();

  test.each(['roe', 'red', 'fallow'] as const)(
    '%s scores 0 at midnight',
    scoreId => {
      expect(getScoreHour(day, 0, scoreId)).toMatchObject({
        score: 0,
        night: true,
      });
    },
  );

  test.each(['general', 'boar', 'fox', 'hare', 'raccoon', 'badger'] as const)(
    '%s keeps its score at midnight',
    scoreId => {
      const { score, night } = getScoreHour(day, 0, scoreId);

      expect(night).toBe(false);
      expect(score).toBeGreaterThan(50);
    },
  );

  test('an hour is night when its start is in legal night', () => {
    const nightHours = day.scores.roe.hours.flatMap(({ night }, hour) =>
      night ? [hour] : [],
    );

    expect(nightHours).toEqual([0, 1, 2, 3, 4, 5, 6, 21, 22, 23]);
  });

  test('the legal night factor carries the range of its night', () => {
    expect(findFactor(day, 'legalNight', 0, 'roe')?.raw).toEqual(
      day.legalNights.morning,
    );
  });

  test('only the hours in which legal night ends and starts have a boundary', () => {
    const boundaries = day.scores.roe.hours.flatMap(
      ({ legalNightBoundary }, hour) =>
        legalNightBoundary ? [{ hour, ...legalNightBoundary }] : [],
    );

    expect(boundaries).toEqual([
      { hour: 6, kind: 'ends', time: day.legalNights.morning?.end },
      { hour: 20, kind: 'starts', time: day.legalNights.evening?.start },
    ]);
  });
});
