import { buildForecast, buildLocation } from '../../../../test/builders';
import { SCORE_IDS } from '../../../types/species';
import { MS_PER_HOUR } from '../../../utils/calendar';
import { computeDayForecast } from '../computeDayForecast';
import { getWeatherHoursInRange } from '../weatherHours';
import {
  buildDayForecast,
  DEFAULT_DATE,
  formatGermanTime,
  getScoreHour,
} from './dayForecastBuilder';

test('a date has the general score and eight species scores', () => {
  expect(
    Object.values(buildDayForecast().scores).map(score => score.speciesId),
  ).toEqual(SCORE_IDS);
});

test('the day score is the rounded mean of the three best hours', () => {
  const calmHours = [2, 12, 19];
  const day = buildDayForecast({
    getWeather: hour => ({ windKmh: calmHours.includes(hour) ? 5 : 45 }),
  });

  expect(calmHours.map(hour => getScoreHour(day, hour).score)).toEqual([
    75, 72, 89,
  ]);
  expect(day.scores.general.score).toBe(79);
});

test('the unclamped day score can exceed 100', () => {
  const { red } = buildDayForecast({
    getWeather: () => ({ tempC: -5 }),
  }).scores;

  expect(red.score).toBe(100);
  expect(red.unclampedScore).toBeGreaterThan(100);
});

test.each([
  ['Europe/Berlin', '2027-10-09', 24],
  ['America/Toronto', '2026-03-08', 23],
  ['Europe/Berlin', '2027-10-31', 25],
  ['Asia/Kolkata', '2027-10-09', 24],
])(
  'in %s, %s has %i hourly scores from local midnight',
  (timeZone, date, expectedCount) => {
    const { scores, range } = buildDayForecast({
      location: buildLocation({ timeZone }),
      date,
    });

    expect(scores.general.hours).toHaveLength(expectedCount);
    expect(scores.general.hours[0]?.time).toBe(range.start);
  },
);

test('a date with 20 weather hours has a score for each of them', () => {
  const { scores, weatherHours } = buildDayForecast({
    missingHours: [1, 2, 13, 23],
  });

  expect(weatherHours).toHaveLength(20);
  expect(scores.roe.hours.map(hour => hour.time)).toEqual(
    weatherHours.map(hour => hour.time),
  );
});

test('a date with 19 weather hours has no forecast', () => {
  const forecast = buildForecast({
    hours: buildForecast().hours.slice(0, 24 + 19),
  });

  expect(
    computeDayForecast({
      location: buildLocation(),
      date: DEFAULT_DATE,
      forecast,
      nightOffsetMin: 90,
    }),
  ).toBeNull();
});

test('the weather hours around a range are available past midnight', () => {
  const { allWeatherHours, range } = buildDayForecast();

  const hours = getWeatherHoursInRange(allWeatherHours, {
    start: range.end - MS_PER_HOUR / 2,
    end: range.end + MS_PER_HOUR,
  });

  expect(hours.map(hour => formatGermanTime(hour.time))).toEqual([
    '10-09 23:00',
    '10-10 00:00',
  ]);
});
