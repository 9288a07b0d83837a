import type { DayScore } from '../../../types/score';
import { compareDayScores } from '../compareDayScores';
import { buildDayForecast } from './dayForecastBuilder';

const referenceScore: DayScore = {
  ...buildDayForecast().scores.fox,
  date: '2027-10-09',
  score: 90,
  unclampedScore: 92,
};

test.each<[string, Partial<DayScore>]>([
  ['a higher score', { score: 91, unclampedScore: 91 }],
  [
    'an equal score with a higher unclamped score',
    { unclampedScore: 93, date: '2027-10-10' },
  ],
  [
    'equal scores on an earlier date',
    { date: '2027-10-08', speciesId: 'badger' },
  ],
  ['equal scores of an earlier species', { speciesId: 'roe' }],
])('sorts first: %s', (_name, overrides) => {
  const betterScore = { ...referenceScore, ...overrides };

  expect(compareDayScores(betterScore, referenceScore)).toBeLessThan(0);
  expect(compareDayScores(referenceScore, betterScore)).toBeGreaterThan(0);
});
