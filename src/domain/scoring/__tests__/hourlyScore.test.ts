import {
  buildDayForecast,
  findFactor,
  getScoreHour,
} from './dayForecastBuilder';

test('an hour scores 50 plus its factors, which are listed in display order', () => {
  const { score, factors } = getScoreHour(buildDayForecast(), 21, 'boar');

  expect(factors.map(({ key, points }) => [key, points])).toEqual([
    ['twilight', 11],
    ['wind', 7],
    ['precipitation', 0],
    ['pressure', 10],
    ['temperature', 0],
    ['moon', 2],
    ['solunar', 5],
    ['season', 4],
  ]);
  expect(score).toBe(89);
});

test.each([
  ['red', '2027-10-09', 'rut', 12],
  ['roe', '2027-08-01', 'roeRut', 12],
  ['badger', '2027-12-01', 'winterRest', -15],
] as const)(
  'the season of %s on %s is %s with %i points',
  (scoreId, date, phase, expectedPoints) => {
    expect(
      findFactor(buildDayForecast({ date }), 'season', 12, scoreId),
    ).toMatchObject({ points: expectedPoints, raw: { phase } });
  },
);

test('the general score has no season factor', () => {
  expect(findFactor(buildDayForecast(), 'season', 12)).toBeUndefined();
});

test('a sum above 100 gets a limit factor down to 100', () => {
  const hour = getScoreHour(buildDayForecast(), 19, 'red');

  expect(hour).toMatchObject({ score: 100, unclampedScore: 105 });
  expect(hour.factors).toContainEqual({
    key: 'limit',
    points: -5,
    raw: { unclampedScore: 105 },
  });
});

test('a sum below 0 gets a limit factor up to 0', () => {
  const day = buildDayForecast({
    date: '2027-12-20',
    getWeather: hour => ({
      windKmh: 50,
      precipMm: 5,
      tempC: 20,
      pressureHpa: 1000 - hour,
    }),
  });

  expect(getScoreHour(day, 13, 'roe').score).toBe(0);
  expect(findFactor(day, 'limit', 13, 'roe')?.points).toBe(3);
});
