import { buildWeatherHour } from '../../../../test/builders';
import type { HourlyWeather } from '../../../types/score';
import type { WeatherValues } from '../../../types/weather';
import { MS_PER_HOUR } from '../../../utils/calendar';
import {
  computeTurnDeg,
  listSurroundingHours,
  summarizeSitWeather,
  type SitWeather,
} from '../sitWeather';

/** Returns consecutive hours from the epoch on. */
function buildHours(overrides: Partial<WeatherValues>[]): HourlyWeather[] {
  return overrides.map((values, index) => ({
    ...buildWeatherHour(values),
    time: index * MS_PER_HOUR,
  }));
}

function summarizeHours(...overrides: Partial<WeatherValues>[]): SitWeather {
  return summarizeSitWeather(buildHours(overrides), {
    start: 0,
    end: overrides.length * MS_PER_HOUR,
  });
}

function summarizeDirections(...directionsDeg: (number | null)[]): SitWeather {
  return summarizeHours(...directionsDeg.map(windDirDeg => ({ windDirDeg })));
}

test.each([
  [350, 10, 20],
  [10, 350, 20],
  [90, 270, 180],
  [0, 360, 0],
])('computeTurnDeg from %d° to %d° is %d°', (fromDeg, toDeg, expectedDeg) => {
  expect(computeTurnDeg(fromDeg, toDeg)).toBe(expectedDeg);
});

describe('summarizeSitWeather', () => {
  test('returns north as the mean of 350° and 10°', () => {
    expect(summarizeDirections(350, 10).windDirDeg).toBe(0);
  });

  test('reports no turn from 350° to 10°', () => {
    expect(summarizeDirections(350, 10).turn).toBeNull();
  });

  test('reports no turn of exactly 45°', () => {
    expect(summarizeDirections(270, 315).turn).toBeNull();
  });

  test('reports a turn of 46°', () => {
    expect(summarizeDirections(270, 316).turn).toEqual({
      fromDeg: 270,
      toDeg: 316,
      angleDeg: 46,
    });
  });

  test('reports a gradual turn whose hourly steps are under 45°', () => {
    expect(summarizeDirections(180, 210, 240).turn?.angleDeg).toBe(60);
  });

  test('reports a turn that reverses within the window', () => {
    expect(summarizeDirections(180, 260, 190).turn?.angleDeg).toBe(80);
  });

  test('skips a missing direction', () => {
    expect(summarizeDirections(null, 180)).toMatchObject({
      windDirDeg: 180,
      turn: null,
    });
  });

  test('has no direction when each one is missing', () => {
    expect(summarizeDirections(null, null).windDirDeg).toBeNull();
  });

  test('has no direction for opposite winds', () => {
    expect(summarizeDirections(90, 270).windDirDeg).toBeNull();
  });

  test.each([
    [3.9, true],
    [4, false],
  ])('at %d km/h sets isSwirling to %s', (windKmh, expectedValue) => {
    expect(summarizeHours({ windKmh }).isSwirling).toBe(expectedValue);
  });

  test('returns the strongest gust', () => {
    expect(
      summarizeHours({ gustKmh: 31 }, { gustKmh: null }, { gustKmh: 12 })
        .gustKmh,
    ).toBe(31);
  });

  test('has no gust when each one is missing', () => {
    expect(summarizeHours({ gustKmh: null }).gustKmh).toBeNull();
  });

  test('averages only the hours that overlap the window', () => {
    const hours = buildHours([40, 6, 10, 40].map(windKmh => ({ windKmh })));
    const window = { start: 1.5 * MS_PER_HOUR, end: 3 * MS_PER_HOUR };
    expect(summarizeSitWeather(hours, window).windKmh).toBe(8);
  });
});

describe('listSurroundingHours', () => {
  const hours = buildHours(Array.from({ length: 24 }, () => ({})));

  test.each([
    { start: 18.5, end: 19.5, expectedHours: [16, 17, 18, 19, 20, 21] },
    { start: 18, end: 19, expectedHours: [15, 16, 17, 18, 19, 20] },
    { start: 5.5, end: 9.5, expectedHours: [4, 5, 6, 7, 8, 9] },
    { start: 22.5, end: 23.5, expectedHours: [20, 21, 22, 23] },
  ])(
    'returns $expectedHours for a window from hour $start to $end',
    ({ start, end, expectedHours }) => {
      const window = { start: start * MS_PER_HOUR, end: end * MS_PER_HOUR };
      const actualHours = listSurroundingHours(hours, window).map(
        ({ time }) => time / MS_PER_HOUR,
      );
      expect(actualHours).toEqual(expectedHours);
    },
  );
});
