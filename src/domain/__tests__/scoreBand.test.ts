import { getScoreBand } from '../scoreBand';

test.each([
  [0, 'poor'],
  [39, 'poor'],
  [40, 'fair'],
  [69, 'fair'],
  [70, 'good'],
  [100, 'good'],
])('a score of %i is %s', (score, expectedBand) => {
  expect(getScoreBand(score)).toBe(expectedBand);
});
