import { t } from '../../../../test/translate';
import { describeWindowTiming } from '../windowTiming';

describe('describeWindowTiming', () => {
  const window = {
    start: Date.parse('2027-10-09T18:50Z'),
    end: Date.parse('2027-10-09T19:50Z'),
  };

  test.each([
    ['2027-10-08T18:50:00Z', null],
    ['2027-10-09T15:48:00Z', 'Starts in 3\u00A0h 2\u00A0min'],
    ['2027-10-09T18:48:50Z', 'Starts in 2\u00A0min'],
    ['2027-10-09T18:50:00Z', 'Now · 1\u00A0h left'],
    ['2027-10-09T19:49:59Z', 'Now · 1\u00A0min left'],
    ['2027-10-09T19:50:00Z', 'Over'],
  ])('at %s returns %p for 18:50 to 19:50', (now, expectedText) => {
    expect(describeWindowTiming(t, window, Date.parse(now))).toBe(expectedText);
  });
});
