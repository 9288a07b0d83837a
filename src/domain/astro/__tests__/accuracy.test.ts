import {
  Body,
  Equator,
  Horizon,
  Illumination,
  MoonPhase,
  Observer,
  SearchAltitude,
  SearchHourAngle,
  SearchMoonPhase,
  SearchRiseSet,
  type AstroTime,
} from 'astronomy-engine';
import fc from 'fast-check';
import {
  createLocationArbitrary,
  DATE_ARBITRARY,
} from '../../../../test/arbitraries';
import { buildLocation } from '../../../../test/builders';
import type { AstroDay } from '../../../types/astro';
import { MS_PER_DAY } from '../../../utils/calendar';
import { getMidpoint } from '../../../utils/timeRange';
import { computeAstroDay } from '../computeAstroDay';
import { computeMoonIllumination, findNextFullOrNewMoon } from '../moonPhase';
import { computeMoonAltitude, computeSunAltitude } from '../sky';
import { expectTimeNear } from './expectTimeNear';

const ASCENDING = 1;
const DESCENDING = -1;

function assertForRandomDays(
  assertDay: (day: AstroDay, observer: Observer) => void,
): void {
  fc.assert(
    fc.property(
      createLocationArbitrary(60),
      DATE_ARBITRARY,
      (location, date) => {
        assertDay(
          computeAstroDay(location, date),
          new Observer(location.lat, location.lon, 0),
        );
      },
    ),
  );
}

function expectSameEvent(
  actualTime: number | null,
  expectedTime: AstroTime | null,
): void {
  if (expectedTime) {
    expectTimeNear(actualTime, expectedTime.date);
  } else {
    expect(actualTime).toBeNull();
  }
}

describe('compared with astronomy-engine up to 60° latitude', () => {
  test.each([
    ['sunrise', ASCENDING, -0.5],
    ['sunset', DESCENDING, 0.5],
  ] as const)('%s is within 15 s', (event, direction, limitDays) => {
    assertForRandomDays((day, observer) => {
      const noon = new Date(day.solarNoon);
      expectSameEvent(
        day[event],
        SearchRiseSet(Body.Sun, observer, direction, noon, limitDays),
      );
    });
  });

  test.each([
    ['civilDawn', ASCENDING, -0.5, -6],
    ['civilDusk', DESCENDING, 0.5, -6],
    ['nauticalDawn', ASCENDING, -0.5, -12],
    ['nauticalDusk', DESCENDING, 0.5, -12],
  ] as const)(
    '%s is within 15 s',
    (event, direction, limitDays, altitudeDeg) => {
      assertForRandomDays((day, observer) => {
        const noon = new Date(day.solarNoon);
        expectSameEvent(
          day[event],
          SearchAltitude(
            Body.Sun,
            observer,
            direction,
            noon,
            limitDays,
            altitudeDeg,
          ),
        );
      });
    },
  );

  test.each([
    ['moonrise', ASCENDING],
    ['moonset', DESCENDING],
  ] as const)('%s is within 15 s', (event, direction) => {
    assertForRandomDays((day, observer) => {
      const { start, end } = day.range;
      const limitDays = (end - start) / MS_PER_DAY;
      expectSameEvent(
        day[event],
        SearchRiseSet(
          Body.Moon,
          observer,
          direction,
          new Date(start),
          limitDays,
        ),
      );
    });
  });

  test('each lunar transit of a date is the centre of one major period, within 15 s', () => {
    assertForRandomDays(({ range, solunarMajor }, observer) => {
      const expectedTransits = [0, 12]
        .map(
          hourAngle =>
            SearchHourAngle(
              Body.Moon,
              observer,
              hourAngle,
              new Date(range.start),
            ).time.date,
        )
        .filter(transit => transit.getTime() < range.end)
        .sort((first, second) => first.getTime() - second.getTime());

      expect(solunarMajor).toHaveLength(expectedTransits.length);
      solunarMajor.forEach((period, index) =>
        expectTimeNear(getMidpoint(period), expectedTransits[index]),
      );
    });
  });

  test('the phase at the middle of the date is within 0.0005', () => {
    assertForRandomDays(({ range, moonPhase }) => {
      expect(moonPhase).toBeCloseTo(
        MoonPhase(new Date(getMidpoint(range))) / 360,
        3,
      );
    });
  });

  test('the illumination at the middle of the date is within 0.0005', () => {
    assertForRandomDays(({ range, illumination }) => {
      const midday = getMidpoint(range);
      const expectedFraction = Illumination(
        Body.Moon,
        new Date(midday),
      ).phase_fraction;

      expect(illumination).toBeCloseTo(expectedFraction, 3);
      expect(computeMoonIllumination(midday)).toBeCloseTo(expectedFraction, 3);
    });
  });

  test.each([
    [Body.Sun, computeSunAltitude],
    [Body.Moon, computeMoonAltitude],
  ])('the altitude of the %s is within 0.05°', (body, computeAltitude) => {
    assertForRandomDays(({ range }, observer) => {
      const time = new Date(range.start);
      const { ra, dec } = Equator(body, time, observer, true, true);
      const coordinates = { lat: observer.latitude, lon: observer.longitude };

      expect(computeAltitude(coordinates, range.start)).toBeCloseTo(
        Horizon(time, observer, ra, dec).altitude,
        1,
      );
    });
  });

  test('the next full or new moon is within 2 min', () => {
    assertForRandomDays(({ range }) => {
      const isWaxing = MoonPhase(new Date(range.start)) < 180;
      const expectedTime = SearchMoonPhase(
        isWaxing ? 180 : 0,
        new Date(range.start),
        20,
      );

      const { name, time } = findNextFullOrNewMoon(range.start);

      expect(name).toBe(isWaxing ? 'fullMoon' : 'newMoon');
      expectTimeNear(time, expectedTime?.date, 120);
    });
  });
});

describe('compared with the US Naval Observatory, which rounds to the minute', () => {
  test.each([
    ['sunrise', 60, 0, '2019-01-19T08:42Z', 35],
    ['moonrise', -61, 103, '1944-01-01T02:49Z', 180],
    ['moonset', -61, 103, '1944-01-01T16:55Z', 180],
  ] as const)(
    '%s at %i°, %i° is %s within %i s',
    (event, lat, lon, expectedTime, toleranceS) => {
      const location = buildLocation({ lat, lon, timeZone: 'UTC' });

      const day = computeAstroDay(location, expectedTime.slice(0, 10));

      expectTimeNear(day[event], expectedTime, toleranceS);
    },
  );
});
