import { buildScoreHour, buildScoreHours } from '../../../../test/scoreHours';
import { MS_PER_HOUR } from '../../../utils/calendar';
import { findInitialHour, findNearestIndex } from '../hourSelection';

describe('findNearestIndex', () => {
  test.each([
    { target: -5, expectedIndex: 0 },
    { target: 24, expectedIndex: 1 },
    { target: 26, expectedIndex: 2 },
    { target: 99, expectedIndex: 2 },
  ])('returns $expectedIndex for $target', ({ target, expectedIndex }) => {
    expect(findNearestIndex([0, 10, 40], target)).toBe(expectedIndex);
  });
});

describe('findInitialHour', () => {
  test('skips a better hour that has already started', () => {
    const hours = buildScoreHours([95, 60, 80, 70]);

    expect(findInitialHour(hours, 0.5 * MS_PER_HOUR)).toBe(hours[2]);
  });

  test('returns the best hour of the date when none is upcoming', () => {
    const hours = buildScoreHours([60, 95, 80]);

    expect(findInitialHour(hours, 2.5 * MS_PER_HOUR)).toBe(hours[1]);
  });

  test('returns the best hour of the date when only legal night is upcoming', () => {
    const hours = [
      buildScoreHour(0, 80),
      buildScoreHour(1, 0, { night: true }),
    ];

    expect(findInitialHour(hours, 0.5 * MS_PER_HOUR)).toBe(hours[0]);
  });

  test('breaks a tie at 100 on the unclamped score', () => {
    const hours = [
      buildScoreHour(0, 100),
      buildScoreHour(1, 100, { unclampedScore: 104 }),
    ];

    expect(findInitialHour(hours, 0)).toBe(hours[1]);
  });

  test('returns the earliest of equal hours', () => {
    const hours = buildScoreHours([80, 80]);

    expect(findInitialHour(hours, 0)).toBe(hours[0]);
  });
});
