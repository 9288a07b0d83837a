import { FLENSBURG, TROMSO } from '../../../../test/referenceLocations';
import type { WeatherValues } from '../../../types/weather';
import {
  buildDayForecast,
  formatGermanTime,
  getScoreHour,
} from './dayForecastBuilder';

/** Returns a wind of 5 km/h in `calmHours` and 45 km/h in each other hour. */
function createWindOverrides(
  ...calmHours: number[]
): (hour: number) => Partial<WeatherValues> {
  return hour => ({ windKmh: calmHours.includes(hour) ? 5 : 45 });
}

test('the windows move to the calm hours of their ranges', () => {
  const { morningWindow, eveningWindow } = buildDayForecast({
    getWeather: createWindOverrides(9, 13, 16),
  }).scores.general;

  expect(morningWindow).toMatchObject({
    kind: 'morning',
    start: Date.parse('2027-10-09T09:00+02:00'),
  });
  expect(eveningWindow).toMatchObject({
    kind: 'evening',
    start: Date.parse('2027-10-09T16:00+02:00'),
  });
});

test('in constant weather a window follows the twilight in steps of 10 min', () => {
  const { eveningWindow } = buildDayForecast().scores.roe;

  expect(formatGermanTime(eveningWindow?.start)).toBe('10-09 18:40');
  expect(formatGermanTime(eveningWindow?.end)).toBe('10-09 19:40');
});

test('an evening window can lie after midnight', () => {
  const day = buildDayForecast({
    location: FLENSBURG,
    date: '2027-06-21',
    getWeather: createWindOverrides(24),
  });

  expect(formatGermanTime(day.scores.general.eveningWindow?.start)).toBe(
    '06-22 00:00',
  );
});

test('a window avoids an hour without weather data', () => {
  const { eveningWindow } = buildDayForecast({ missingHours: [19] }).scores
    .general;

  expect(formatGermanTime(eveningWindow?.end)).toBe('10-09 19:00');
});

test.each([
  { windKmh: 34, bestHourScore: 30, hasWindow: true },
  { windKmh: 35, bestHourScore: 29, hasWindow: false },
])(
  'a range whose best hour scores $bestHourScore has a window: $hasWindow',
  ({ windKmh, bestHourScore, hasWindow }) => {
    const day = buildDayForecast({
      getWeather: hour => ({ windKmh, precipMm: 3, pressureHpa: 1000 - hour }),
    });

    expect(getScoreHour(day, 19).score).toBe(bestHourScore);
    expect(day.scores.general.eveningWindow !== null).toBe(hasWindow);
  },
);

test.each([
  ['polar day', '2027-06-21'],
  ['polar night', '2027-12-21'],
])('%s has no windows', (_name, date) => {
  expect(
    buildDayForecast({ location: TROMSO, date }).scores.general,
  ).toMatchObject({ morningWindow: null, eveningWindow: null });
});

test('a general window outside legal night has no boundary', () => {
  expect(
    buildDayForecast().scores.general.eveningWindow?.legalNightBoundary,
  ).toBeNull();
});

describe('with legal night from sunset at 18:42 to sunrise', () => {
  const { scores, astro } = buildDayForecast({
    nightOffsetMin: 0,
    getWeather: createWindOverrides(7, 18, 19),
  });

  test('a deer window ends before the slot in which the night starts', () => {
    expect(formatGermanTime(scores.roe.eveningWindow?.end)).toBe('10-09 18:40');
  });

  test('the general evening window says when the night starts', () => {
    expect(scores.general.eveningWindow?.legalNightBoundary).toEqual({
      kind: 'starts',
      time: astro.sunset,
    });
  });

  test('the general morning window says when the night ends', () => {
    expect(scores.general.morningWindow?.legalNightBoundary).toEqual({
      kind: 'ends',
      time: astro.sunrise,
    });
  });

  test('a boar window ignores the night', () => {
    expect(scores.boar.eveningWindow).toMatchObject({
      end: Date.parse('2027-10-09T19:50+02:00'),
      legalNightBoundary: null,
    });
  });
});
