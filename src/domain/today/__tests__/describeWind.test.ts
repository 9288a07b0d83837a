import { t, tGerman } from '../../../../test/translate';
import {
  describeGusts,
  describeScentDrift,
  describeWindChange,
} from '../describeWind';
import type { SitWeather } from '../sitWeather';

const STEADY_WEST_WIND: SitWeather = {
  tempC: 7,
  windKmh: 6,
  windDirDeg: 270,
  gustKmh: 18,
  turn: null,
  isSwirling: false,
};
const TURN = { fromDeg: 270, toDeg: 0, angleDeg: 90 };

describe('describeScentDrift', () => {
  test('names the downwind direction', () => {
    expect(describeScentDrift(t, STEADY_WEST_WIND)).toBe(
      'Your scent drifts east.',
    );
  });

  test('uses the German hunters’ term', () => {
    expect(describeScentDrift(tGerman, STEADY_WEST_WIND)).toBe(
      'Deine Wittrung zieht nach Osten.',
    );
  });

  test('says when the direction is missing', () => {
    expect(
      describeScentDrift(t, { ...STEADY_WEST_WIND, windDirDeg: null }),
    ).toBe('The forecast gives no clear direction.');
  });
});

describe('describeWindChange', () => {
  test('returns null for a steady wind', () => {
    expect(describeWindChange(t, STEADY_WEST_WIND)).toBeNull();
  });

  test('names both directions of a turn', () => {
    expect(describeWindChange(t, { ...STEADY_WEST_WIND, turn: TURN })).toBe(
      'The wind turns from W to N during the sit.',
    );
  });

  test('prefers swirling to a turn', () => {
    expect(
      describeWindChange(t, {
        ...STEADY_WEST_WIND,
        turn: TURN,
        isSwirling: true,
      }),
    ).toMatch(/may swirl/);
  });
});

describe('describeGusts', () => {
  test('uses the given unit', () => {
    expect(describeGusts(t, STEADY_WEST_WIND, 'ms')).toBe(
      'Gusts up to 5.0\u00A0m/s.',
    );
  });

  test('returns null without gust data', () => {
    expect(
      describeGusts(t, { ...STEADY_WEST_WIND, gustKmh: null }, 'kmh'),
    ).toBeNull();
  });
});
