import { t } from '../../../../test/translate';
import { formatThresholdFrequency, toggleSpecies } from '../alertSettings';

describe('toggleSpecies', () => {
  test('adds a species in display order', () => {
    expect(toggleSpecies(['general', 'fox'], 'roe')).toEqual([
      'general',
      'roe',
      'fox',
    ]);
  });

  test('removes a selected species', () => {
    expect(toggleSpecies(['general', 'fox'], 'general')).toEqual(['fox']);
  });

  test('returns null for the removal of the last entry', () => {
    expect(toggleSpecies(['fox'], 'fox')).toBeNull();
  });
});

describe('formatThresholdFrequency', () => {
  test.each([
    [50, 'Almost every day reaches this score.'],
    [70, 'Almost every day reaches this score.'],
    [75, 'About 9 days in 10 reach this score.'],
    [85, 'About 5 days in 10 reach this score.'],
    [90, 'About 1 day in 10 reaches this score.'],
    [95, 'Hardly any day reaches this score.'],
  ])('describes a threshold of %i', (threshold, expectedText) => {
    expect(formatThresholdFrequency(t, threshold)).toBe(expectedText);
  });
});
