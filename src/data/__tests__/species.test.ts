import { addDays } from '../../utils/calendar';
import { ALL_SPECIES } from '../species';

describe.each(ALL_SPECIES)('$id', ({ activityCurve, phases }) => {
  test('the activity curve has 24 entries from 0 to a maximum of 1', () => {
    expect(activityCurve).toHaveLength(24);
    expect(Math.min(...activityCurve)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...activityCurve)).toBe(1);
  });

  test('each phase starts on the day after the previous one ends', () => {
    const expectedStarts = phases.map(({ toMMDD }) => {
      const endInLeapYear = `2028-${toMMDD.slice(0, 2)}-${toMMDD.slice(2)}`;
      return addDays(endInLeapYear, 1).slice(5).replace('-', '');
    });

    const [firstStart, ...laterStarts] = phases.map(phase => phase.fromMMDD);

    expect([...laterStarts, firstStart]).toEqual(expectedStarts);
  });
});

test.each([
  ['hoofed', ['roe', 'boar', 'red', 'fallow']],
  ['hasLegalNight', ['roe', 'red', 'fallow']],
  ['hasNightSit', ['boar', 'fox', 'raccoon', 'badger']],
] as const)('%s is set for %j', (flag, expectedIds) => {
  expect(
    ALL_SPECIES.filter(species => species[flag]).map(({ id }) => id),
  ).toEqual(expectedIds);
});
