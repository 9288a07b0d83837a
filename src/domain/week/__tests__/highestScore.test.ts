import { buildDayForecast } from '../../scoring/__tests__/dayForecastBuilder';
import { findTopDate, findTopSpecies } from '../highestScore';

const { scores } = buildDayForecast();

test('the top species during the red deer rut is red deer', () => {
  expect(findTopSpecies({ scores })).toBe('red');
});

test('the unclamped score decides between species at 100', () => {
  const red = { ...scores.red, score: 100, unclampedScore: 103 };
  const fallow = { ...scores.fallow, score: 100, unclampedScore: 108 };
  expect(findTopSpecies({ scores: { ...scores, red, fallow } })).toBe('fallow');
});

test('the top date has the highest score', () => {
  const dayScores = [
    { ...scores.general, date: '2027-10-09', score: 70 },
    { ...scores.general, date: '2027-10-10', score: 71 },
  ];
  expect(findTopDate(dayScores)).toBe('2027-10-10');
});

test('a single score has no top date', () => {
  expect(findTopDate([scores.general])).toBeNull();
});
