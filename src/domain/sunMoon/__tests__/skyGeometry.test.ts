import fc from 'fast-check';
import { SOLLING, TROMSO } from '../../../../dev/sampleData';
import type { Location } from '../../../types/location';
import { addDays } from '../../../utils/calendar';
import { getDateRange } from '../../../utils/timeZone';
import {
  computeSkyPoint,
  filterPointsByAltitude,
  HORIZON_Y,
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
    const { y } = computeSkyPoint(
      body,
      buildViewport(SOLLING, '2027-10-09'),
      Date.parse(riseTime),
    );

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

test('keeps the points in an altitude range, their neighbours and both ends', () => {
  const points = [-40, -30, -20, 0, 20, 30, 40].map(altitudeDeg => ({
    x: 0,
    y: 0,
    altitudeDeg,
  }));

  const filteredPoints = filterPointsByAltitude(points, { min: -15, max: 11 });

  expect(filteredPoints.map(point => point.altitudeDeg)).toEqual([
    -40, -20, 0, 20, 40,
  ]);
});
