import type { DayScore } from '../../../types/score';
import type { WeatherValues } from '../../../types/weather';
import { buildDayForecast } from '../../scoring/__tests__/dayForecastBuilder';
import { findBestOfWeek } from '../bestOfWeek';

const SATURDAY = '2027-10-09';
const SUNDAY = '2027-10-10';
const BEFORE_DAWN = Date.parse('2027-10-09T04:00+02:00');
const NOON = Date.parse('2027-10-09T12:00+02:00');
const AFTER_DUSK = Date.parse('2027-10-09T22:00+02:00');

/** The evening has wind, so the morning window scores higher. */
function buildDayScore(
  date: string,
  score: number,
  morningWeather: Partial<WeatherValues> = {},
  eveningWeather = morningWeather,
): DayScore {
  const { scores } = buildDayForecast({
    date,
    getWeather: hour =>
      hour < 12 ? morningWeather : { windKmh: 20, ...eveningWeather },
  });
  return { ...scores.general, score, unclampedScore: score };
}

function findDateAndKind(dayScores: DayScore[], now = BEFORE_DAWN) {
  const bestOfWeek = findBestOfWeek(dayScores, now);
  return bestOfWeek && [bestOfWeek.dayScore.date, bestOfWeek.window.kind];
}

test('returns the best window of the highest day', () => {
  const dayScores = [buildDayScore(SATURDAY, 80), buildDayScore(SUNDAY, 90)];
  expect(findDateAndKind(dayScores)).toEqual([SUNDAY, 'morning']);
});

test('breaks a tie on the unclamped score', () => {
  const sunday = { ...buildDayScore(SUNDAY, 90), unclampedScore: 90.3 };
  expect(findDateAndKind([buildDayScore(SATURDAY, 90), sunday])).toEqual([
    SUNDAY,
    'morning',
  ]);
});

test('returns the earlier of two equal days', () => {
  const dayScores = [buildDayScore(SUNDAY, 90), buildDayScore(SATURDAY, 90)];
  expect(findDateAndKind(dayScores)).toEqual([SATURDAY, 'morning']);
});

test('skips a window that has ended', () => {
  const dayScores = [buildDayScore(SATURDAY, 90), buildDayScore(SUNDAY, 80)];
  expect(findDateAndKind(dayScores, NOON)).toEqual([SATURDAY, 'evening']);
});

test('skips a day whose windows have ended', () => {
  const dayScores = [buildDayScore(SATURDAY, 90), buildDayScore(SUNDAY, 80)];
  expect(findDateAndKind(dayScores, AFTER_DUSK)).toEqual([SUNDAY, 'morning']);
});

test('skips a window with a thunderstorm', () => {
  const dayScore = buildDayScore(SATURDAY, 90, { weatherCode: 95 }, {});
  expect(findDateAndKind([dayScore])).toEqual([SATURDAY, 'evening']);
});

test('skips a day with gusts of 60 km/h in both windows', () => {
  const dayScores = [
    buildDayScore(SATURDAY, 90, { gustKmh: 60 }),
    buildDayScore(SUNDAY, 80),
  ];
  expect(findDateAndKind(dayScores)).toEqual([SUNDAY, 'morning']);
});

test('keeps a window with fog', () => {
  const dayScore = buildDayScore(SATURDAY, 90, { weatherCode: 45 });
  expect(findDateAndKind([dayScore])).toEqual([SATURDAY, 'morning']);
});

test('returns null when no window is safe', () => {
  const dayScore = buildDayScore(SATURDAY, 90, { weatherCode: 95 });
  expect(findDateAndKind([dayScore])).toBeNull();
});
