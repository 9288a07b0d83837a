// Expected times come from astronomy-engine 2.1.19.
import fc from 'fast-check';
import {
  createLocationArbitrary,
  DATE_ARBITRARY,
} from '../../../../test/arbitraries';
import { buildLocation } from '../../../../test/builders';
import {
  FLENSBURG,
  REYKJAVIK,
  TROMSO,
} from '../../../../test/referenceLocations';
import { listDates, MS_PER_HOUR } from '../../../utils/calendar';
import { getLocalDate } from '../../../utils/timeZone';
import { computeAstroDay } from '../computeAstroDay';
import { expectTimeNear } from './expectTimeNear';

describe('the sun', () => {
  test('a time between midnight and solar midnight gets the events of the new date', () => {
    const location = buildLocation({
      lat: 56,
      lon: 35,
      timeZone: 'Europe/Moscow',
    });
    const date = getLocalDate(
      location.timeZone,
      Date.parse('2020-10-09T00:41+03:00'),
    );

    expectTimeNear(
      computeAstroDay(location, date).sunrise,
      '2020-10-09T06:59:33+03:00',
    );
  });

  test('times are correct on the 23-hour date on which daylight saving time starts', () => {
    const day = computeAstroDay(
      buildLocation({ lat: 48.21, lon: 11.6 }),
      '2023-03-26',
    );

    expect(day.range.end - day.range.start).toBe(23 * MS_PER_HOUR);
    expectTimeNear(day.sunrise, '2023-03-26T07:05:01+02:00');
  });

  test('a sunset after midnight belongs to the date of its sunrise', () => {
    expectTimeNear(
      computeAstroDay(REYKJAVIK, '2014-06-21').sunset,
      '2014-06-22T00:03:48Z',
    );
  });

  test('twilight that lasts all night has no nautical dawn or dusk', () => {
    expect(computeAstroDay(FLENSBURG, '2027-06-21')).toMatchObject({
      nauticalDawn: null,
      nauticalDusk: null,
      missingSunEventReasons: {
        horizon: null,
        civil: null,
        nautical: 'staysAbove',
      },
    });
  });

  test.each([
    ['polar day', '2027-06-21', 'staysAbove'],
    ['polar night', '2027-12-21', 'staysBelow'],
  ])('%s has no sunrise or sunset', (_name, date, expectedReason) => {
    expect(computeAstroDay(TROMSO, date)).toMatchObject({
      sunrise: null,
      sunset: null,
      missingSunEventReasons: { horizon: expectedReason },
    });
  });

  test('polar night keeps its twilight', () => {
    const day = computeAstroDay(
      { ...TROMSO, lat: 69.12, lon: 18.12 },
      '2019-12-25',
    );

    expectTimeNear(day.civilDawn, '2019-12-25T09:25:37+01:00');
    expectTimeNear(day.nauticalDusk, '2019-12-25T15:47:54+01:00');
  });

  test('the first date of polar day has a sunrise and no sunset', () => {
    const firstPolarDay = listDates('2027-05-10', 15)
      .map(date => computeAstroDay(TROMSO, date))
      .find(day => day.missingSunEventReasons.horizon === 'staysAbove');

    expect(firstPolarDay).toMatchObject({
      sunrise: expect.any(Number),
      sunset: null,
    });
  });
});

describe('the moon', () => {
  test('a date without a moonrise keeps its moonset', () => {
    const location = buildLocation({
      lat: 55.82,
      lon: 37.38,
      timeZone: 'Europe/Moscow',
    });

    const day = computeAstroDay(location, '2022-11-17');

    expect(day.moonrise).toBeNull();
    expectTimeNear(day.moonset, '2022-11-17T14:46:35+03:00');
  });

  test('a moon that never sets is up for the whole date', () => {
    const day = computeAstroDay(TROMSO, '2026-01-03');

    expect(day).toMatchObject({
      moonrise: null,
      moonset: null,
      moonUpRanges: [day.range],
    });
  });

  test('a moon that never rises has no up range', () => {
    expect(computeAstroDay(TROMSO, '2026-01-16')).toMatchObject({
      moonrise: null,
      moonset: null,
      moonUpRanges: [],
    });
  });

  test('the phase has the same meaning south of the equator', () => {
    const location = buildLocation({
      lat: -34.6,
      lon: -58.38,
      timeZone: 'America/Argentina/Buenos_Aires',
    });

    const day = computeAstroDay(location, '2021-12-22');

    expect(day.moonPhase).toBeCloseTo(0.6047, 3);
    expect(day.moonPhaseName).toBe('waningGibbous');
  });

  test('full moon names only the date that contains its instant', () => {
    const names = listDates('2021-08-21', 3).map(
      date => computeAstroDay(buildLocation(), date).moonPhaseName,
    );

    expect(names).toEqual(['waxingGibbous', 'fullMoon', 'waningGibbous']);
  });

  test('a lunation passes through the eight phase names in order', () => {
    const names = listDates('2021-08-08', 29).map(
      date => computeAstroDay(buildLocation(), date).moonPhaseName,
    );

    expect([...new Set(names)]).toEqual([
      'newMoon',
      'waxingCrescent',
      'firstQuarter',
      'waxingGibbous',
      'fullMoon',
      'waningGibbous',
      'lastQuarter',
      'waningCrescent',
    ]);
  });
});

test('the sun events of any coordinates, zone and date are finite and in order', () => {
  const timeZones = fc.constantFrom(
    'UTC',
    'Pacific/Kiritimati',
    'Asia/Kathmandu',
    'America/Santiago',
  );

  fc.assert(
    fc.property(
      createLocationArbitrary(90),
      timeZones,
      DATE_ARBITRARY,
      (location, timeZone, date) => {
        const day = computeAstroDay({ ...location, timeZone }, date);
        const times = [
          day.nauticalDawn,
          day.civilDawn,
          day.sunrise,
          day.sunset,
          day.civilDusk,
          day.nauticalDusk,
        ].filter(time => time !== null);

        expect(times.every(Number.isFinite)).toBe(true);
        expect(times).toEqual(
          [...times].sort((first, second) => first - second),
        );
      },
    ),
    { numRuns: 500 },
  );
});
