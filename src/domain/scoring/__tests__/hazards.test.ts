import { isWindowSafe } from '../hazards';
import { buildEveningWindow } from './dayForecastBuilder';

test.each([
  [{ weatherCode: 95 }, ['thunderstorm']],
  [{ weatherCode: 99 }, ['thunderstorm']],
  [{ weatherCode: 86 }, []],
  [{ weatherCode: 45 }, ['fog']],
  [{ weatherCode: 48 }, ['fog']],
  [{ gustKmh: 60 }, ['gusts']],
  [{ gustKmh: 59.9 }, []],
  [{ gustKmh: null, windKmh: 60 }, ['gusts']],
  [{ gustKmh: null, weatherCode: null }, []],
  [{ gustKmh: 80, weatherCode: 96 }, ['thunderstorm', 'gusts']],
])('%j gives the hazards %j', (weather, expectedHazards) => {
  expect(buildEveningWindow(() => weather).hazards).toEqual(expectedHazards);
});

test.each([
  [17, []],
  [18, ['thunderstorm']],
  [19, ['thunderstorm']],
  [20, []],
])(
  'a thunderstorm in hour %i gives a window within hours 18 and 19 the hazards %j',
  (stormHour, expectedHazards) => {
    const window = buildEveningWindow(hour => ({
      weatherCode: hour === stormHour ? 95 : 0,
    }));

    expect(window.hazards).toEqual(expectedHazards);
  },
);

test('a hazard does not change the score', () => {
  expect(
    buildEveningWindow(() => ({ weatherCode: 95, gustKmh: 80 })).score,
  ).toBe(buildEveningWindow().score);
});

test.each([
  [{}, true],
  [{ weatherCode: 45 }, true],
  [{ weatherCode: 95 }, false],
  [{ gustKmh: 60 }, false],
])('isWindowSafe with %j is %s', (weather, isSafe) => {
  expect(isWindowSafe(buildEveningWindow(() => weather))).toBe(isSafe);
});
