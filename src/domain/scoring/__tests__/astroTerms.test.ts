import { buildLocation } from '../../../../test/builders';
import {
  FLENSBURG,
  REYKJAVIK,
  TROMSO,
} from '../../../../test/referenceLocations';
import { MS_PER_MINUTE } from '../../../utils/calendar';
import { computeAdjacentAstroDays } from '../../astro/computeAstroDay';
import { computeMoonIllumination } from '../../astro/moonPhase';
import { createAstroTermsFunction } from '../astroTerms';
import {
  buildDayForecast,
  DEFAULT_DATE,
  findFactor,
  requireValue,
} from './dayForecastBuilder';

const days = computeAdjacentAstroDays(buildLocation(), DEFAULT_DATE);
const getTerms = createAstroTermsFunction(days);
const sunrise = requireValue(days.current.sunrise);
const sunset = requireValue(days.current.sunset);
const nightDuration = requireValue(days.next.sunrise) - sunset;

test.each([
  ['sunrise', 6, sunrise],
  ['the middle of the day', 12, (sunrise + sunset) / 2],
  ['sunset', 18, sunset],
  ['a quarter of the night', 21, sunset + 0.25 * nightDuration],
  ['three quarters of the night', 3, sunset + 0.75 * nightDuration],
])('sun time at %s is %i', (_name, expectedSunTime, timestamp) => {
  expect(getTerms(timestamp).sunTime).toBeCloseTo(expectedSunTime);
});

describe('twilight', () => {
  test.each([
    [-120, 12.5],
    [-60, 25],
    [0, 25],
    [60, 25],
    [90, 18.75],
    [120, 12.5],
    [300, 12.5],
  ])(
    '%i min from sunset gives up to %d points',
    (offsetMin, expectedPoints) => {
      expect(getTerms(sunset + offsetMin * MS_PER_MINUTE).twilight).toEqual({
        points: expectedPoints,
        raw: { event: 'sunset', offsetMin },
      });
    },
  );

  test('the nearest event is sunrise at dawn', () => {
    expect(getTerms(sunrise - 30 * MS_PER_MINUTE).twilight.raw).toEqual({
      event: 'sunrise',
      offsetMin: -30,
    });
  });

  // 19:00 is sun time 18.27, where the curves are 0.96, 0.43 and, as the mean of all eight, 0.71.
  test.each([
    ['roe', 24],
    ['badger', 11],
    ['general', 18],
  ] as const)(
    'the %s curve scales the 25 points to %i at 19:00',
    (scoreId, expectedPoints) => {
      expect(
        findFactor(buildDayForecast(), 'twilight', 19, scoreId)?.points,
      ).toBe(expectedPoints);
    },
  );

  test("midnight can precede the previous date's sunset", () => {
    const day = buildDayForecast({ location: REYKJAVIK, date: '2014-06-21' });

    expect(findFactor(day, 'twilight', 0)?.raw).toEqual({
      event: 'sunset',
      offsetMin: expect.closeTo(-3.6, 0),
    });
  });

  test.each([
    ['polar day', '2027-06-21'],
    ['polar night', '2027-12-21'],
  ])('%s gives 0 points', (_name, date) => {
    const day = buildDayForecast({ location: TROMSO, date });

    expect(findFactor(day, 'twilight', 12)).toMatchObject({
      points: 0,
      raw: null,
    });
  });
});

describe('moon', () => {
  const fullMoonDay = buildDayForecast({ date: '2027-10-15' });

  test('a full moon above the horizon gives +5 at night', () => {
    expect(findFactor(fullMoonDay, 'moon', 23, 'boar')?.points).toBe(5);
  });

  test('a moon that is 70% lit gives +2', () => {
    expect(findFactor(buildDayForecast(), 'moon', 21, 'boar')?.points).toBe(2);
  });

  test('a moon below the horizon gives -5 at night', () => {
    expect(findFactor(buildDayForecast(), 'moon', 3, 'boar')).toMatchObject({
      points: -5,
      raw: { isMoonUp: false },
    });
  });

  test('a moon above the horizon gives 0 by day', () => {
    expect(findFactor(buildDayForecast(), 'moon', 18, 'boar')).toMatchObject({
      points: 0,
      raw: { isMoonUp: true, isSunUp: true },
    });
  });

  test.each([
    ['general', 2],
    ['roe', 0],
    ['fox', 4],
    ['red', 0],
    ['fallow', 0],
    ['hare', 5],
    ['raccoon', 2],
    ['badger', 2],
  ] as const)(
    'the %s weight scales an almost full moon to %i points',
    (scoreId, expectedPoints) => {
      expect(findFactor(fullMoonDay, 'moon', 23, scoreId)?.points).toBe(
        expectedPoints,
      );
    },
  );

  test.each([
    ['polar day', '2027-06-21', true],
    ['polar night', '2027-12-21', false],
  ])('in %s on %s, isSunUp is %s', (_name, date, isSunUp) => {
    expect(
      findFactor(buildDayForecast({ location: TROMSO, date }), 'moon', 0)?.raw,
    ).toMatchObject({ isSunUp });
  });

  test('the illumination is that of the instant', () => {
    const midnight = days.current.range.end;

    expect(getTerms(midnight).moon.raw.illumination).toBeCloseTo(
      computeMoonIllumination(midnight),
      3,
    );
  });
});

describe('solunar', () => {
  const major = requireValue(days.current.solunarMajor[0]);
  const minor = requireValue(days.current.solunarMinor[0]);

  test('a major period gives +5', () => {
    expect(getTerms(major.start).solunar).toEqual({
      key: 'solunar',
      points: 5,
      raw: { period: 'major' },
    });
  });

  test('a minor period gives +2', () => {
    expect(getTerms(minor.start).solunar).toEqual({
      key: 'solunar',
      points: 2,
      raw: { period: 'minor' },
    });
  });

  test('the end of a period gives 0', () => {
    expect(getTerms(major.end).solunar).toEqual({
      key: 'solunar',
      points: 0,
      raw: { period: null },
    });
  });

  test('overlapping periods give +5, not the sum', () => {
    const overlappingDays = {
      ...days,
      current: { ...days.current, solunarMinor: [major] },
    };

    expect(
      createAstroTermsFunction(overlappingDays)(major.start).solunar.points,
    ).toBe(5);
  });

  test('a period of the previous date counts after midnight', () => {
    const day = buildDayForecast({ location: FLENSBURG, date: '2027-06-22' });

    expect(findFactor(day, 'solunar', 0)?.points).toBe(2);
  });
});
