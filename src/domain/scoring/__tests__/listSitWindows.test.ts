import { listRemainingWindows } from '../listSitWindows';
import { buildDayForecast, requireValue } from './dayForecastBuilder';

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
