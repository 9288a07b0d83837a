import fc from 'fast-check';
import { SOLLING, TROMSO } from '../../../../dev/sampleData';
import type { Location } from '../../../types/location';
import { addDays } from '../../../utils/calendar';
import { getDateRange } from '../../../utils/timeZone';
import {
  createSkyProjection,
  HORIZON_Y,
  isSkyDarkAt,
  listAltitudeStops,
  sampleSkyPoints,
  type SkyViewport,
} from '../skyGeometry';

const WIDTH = 360;

function buildViewport(observer: Location, date: string): SkyViewport {
  return {
    observer,
    range: getDateRange(observer.timeZone, date),
    width: WIDTH,
  };
}

function listSunYValues(observer: Location, date: string): number[] {
  return sampleSkyPoints('sun', buildViewport(observer, date)).map(
    ({ y }) => y,
  );
}

test.each([
  [23, '2027-03-28'],
  [24, '2027-10-09'],
  [25, '2027-10-31'],
])('spans the width on a date of %i hours', (_hourCount, date) => {
  const points = sampleSkyPoints('sun', buildViewport(SOLLING, date));

  expect([points.at(0)?.x, points.at(-1)?.x]).toEqual([0, WIDTH]);
});

test.each([
  ['sun', '2027-10-09T07:35+02:00'],
  ['moon', '2027-10-09T16:34+02:00'],
] as const)(
  'puts the rising %s within 2 points of the horizon',
  (body, riseTime) => {
    const getPoint = createSkyProjection(
      body,
      buildViewport(SOLLING, '2027-10-09'),
    );

    const { y } = getPoint(Date.parse(riseTime));

    expect(Math.abs(y - HORIZON_Y)).toBeLessThan(2);
  },
);

test('keeps the sun above the horizon in polar day', () => {
  expect(Math.max(...listSunYValues(TROMSO, '2027-06-21'))).toBeLessThan(
    HORIZON_Y,
  );
});

test('keeps the sun below the horizon in polar night', () => {
  expect(Math.min(...listSunYValues(TROMSO, '2027-12-21'))).toBeGreaterThan(
    HORIZON_Y,
  );
});

test('keeps the moon below the top edge at each latitude over 20 years', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -90, max: 90 }),
      fc.nat(20 * 365),
      (lat, dayOffset) => {
        const viewport = buildViewport(
          { ...SOLLING, lat },
          addDays('2025-01-01', dayOffset),
        );
        const yValues = sampleSkyPoints('moon', viewport).map(({ y }) => y);

        expect(Math.min(...yValues)).toBeGreaterThan(0);
      },
    ),
  );
});

describe('listAltitudeStops for a scale from -15° to 10°', () => {
  function listStopXValues(altitudesDeg: number[]): number[] {
    const points = altitudesDeg.map((altitudeDeg, index) => ({
      x: 10 * index,
      altitudeDeg,
    }));
    return listAltitudeStops(points, [-15, 10]).map(({ x }) => x);
  }

  test('returns only the ends of a path outside the scale', () => {
    expect(listStopXValues([-40, -20, -40])).toEqual([0, 20]);
  });

  test('keeps a point inside the scale', () => {
    expect(listStopXValues([-10, -3, -10])).toEqual([0, 10, 20]);
  });

  test('interpolates the crossings of a descending path in ascending order of x', () => {
    expect(listStopXValues([20, -30])).toEqual([0, 2, 7, 10]);
  });
});

test.each([
  { hour: 19.8, expectedResult: false },
  { hour: 20, expectedResult: true },
])(
  'with nautical dusk at 19:54, isSkyDarkAt hour $hour is $expectedResult',
  ({ hour, expectedResult }) => {
    const points = sampleSkyPoints('sun', buildViewport(SOLLING, '2027-10-09'));

    expect(isSkyDarkAt(points, (WIDTH * hour) / 24)).toBe(expectedResult);
  },
);
