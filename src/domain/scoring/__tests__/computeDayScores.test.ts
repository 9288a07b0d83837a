import { buildForecast, buildLocation } from '../../../../test/builders';
import { computeDayForecast, computeDayScores } from '../computeDayForecast';

const location = buildLocation();
const date = '2027-10-09';
const input = {
  location,
  date,
  forecast: buildForecast({ location, date }),
  nightOffsetMin: 90,
};

test('returns the same scores as the whole day forecast', () => {
  const scores = computeDayForecast(input)?.scores;

  expect(computeDayScores(input, ['roe', 'general'])).toEqual([
    scores?.roe,
    scores?.general,
  ]);
});

test('returns no score for a date that the forecast does not cover', () => {
  expect(
    computeDayScores({ ...input, date: '2027-11-09' }, ['general']),
  ).toEqual([]);
});
