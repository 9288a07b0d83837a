import { t } from '../../../../test/translate';
import {
  buildDayForecast,
  requireValue,
} from '../../scoring/__tests__/dayForecastBuilder';
import { listRemainingWindows } from '../../scoring/listSitWindows';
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

describe('listRemainingWindows', () => {
  const { general } = buildDayForecast().scores;
  const morning = requireValue(general.morningWindow);
  const evening = requireValue(general.eveningWindow);

  test('includes a running window', () => {
    expect(listRemainingWindows(general, morning.start)).toEqual([
      morning,
      evening,
    ]);
  });

  test('excludes a window from its end on', () => {
    expect(listRemainingWindows(general, morning.end)).toEqual([evening]);
  });

  test('skips a missing window', () => {
    expect(
      listRemainingWindows({ ...general, morningWindow: null }, morning.start),
    ).toEqual([evening]);
  });
});
