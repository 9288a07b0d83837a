import { buildWeatherHour } from '../../../../test/builders';
import type { MoonlightHour } from '../../../types/score';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../utils/calendar';
import { computeMoonIllumination } from '../../astro/moonPhase';
import { computeMoonlightHour, getMeanMoonlightLevel } from '../moonlight';

const KASSEL = { lat: 51.31, lon: 9.48 };
const HIGH_FULL_MOON_TIME = '2027-01-22T01:00+01:00';

function computeKasselMoonlight(
  time: string,
  cloudPct: number | null = 0,
): MoonlightHour {
  return computeMoonlightHour(KASSEL, {
    ...buildWeatherHour({ cloudPct }),
    time: Date.parse(time),
  });
}

function buildMoonlightHours(...brightnesses: number[]): MoonlightHour[] {
  return brightnesses.map((brightness, index) => ({
    time: index * MS_PER_HOUR,
    brightness,
    level: 'none',
  }));
}

test.each([
  ['2027-01-18T20:00+01:00', 'bright'],
  ['2027-01-26T20:00+01:00', 'none'],
])(
  'with the moon about four fifths lit, moonlight at %s is %s',
  (time, expectedLevel) => {
    expect(computeMoonIllumination(Date.parse(time))).toBeCloseTo(0.8, 1);
    expect(computeKasselMoonlight(time).level).toBe(expectedLevel);
  },
);

test.each([
  [0, 1],
  [50, 0.65],
  [100, 0.3],
  [null, 1],
])(
  'with a cloud cover of %s a high full moon has brightness %d',
  (cloudPct, expectedBrightness) => {
    expect(
      computeKasselMoonlight(HIGH_FULL_MOON_TIME, cloudPct).brightness,
    ).toBeCloseTo(expectedBrightness, 1);
  },
);

test('a full moon just above the horizon is dim', () => {
  expect(computeKasselMoonlight('2027-01-22T18:00+01:00').level).toBe('dim');
});

test('a high half moon has a quarter of the brightness', () => {
  expect(
    computeKasselMoonlight('2027-01-15T20:00+01:00').brightness,
  ).toBeCloseTo(0.25, 1);
});

test.each([
  [0.049, 'none'],
  [0.05, 'dim'],
  [0.49, 'dim'],
  [0.5, 'bright'],
])('brightness %d is %s', (brightness, expectedLevel) => {
  const range = { start: 0, end: MS_PER_HOUR };

  expect(getMeanMoonlightLevel(buildMoonlightHours(brightness), range)).toBe(
    expectedLevel,
  );
});

test('the mean weights each hour by its overlap with the range', () => {
  const range = { start: 50 * MS_PER_MINUTE, end: 110 * MS_PER_MINUTE };

  expect(getMeanMoonlightLevel(buildMoonlightHours(0.2, 0.6, 0), range)).toBe(
    'bright',
  );
});
