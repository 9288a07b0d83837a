import { t, tGerman } from '../../../../test/translate';
import {
  formatCompassPoint,
  formatSpeedAndDirection,
} from '../formatWindValues';

test.each([
  ['kmh', 270, '14\u00A0km/h W'],
  ['ms', 270, '3.9\u00A0m/s W'],
  ['kmh', null, '14\u00A0km/h'],
] as const)(
  '14 km/h in the unit %s from %s° is "%s"',
  (unit, windDirDeg, expectedText) => {
    expect(formatSpeedAndDirection(t, { windKmh: 14, windDirDeg }, unit)).toBe(
      expectedText,
    );
  },
);

test.each([
  [22, 'N'],
  [23, 'NE'],
  [350, 'N'],
])('a bearing of %i° is %s', (bearingDeg, expectedText) => {
  expect(formatCompassPoint(t, bearingDeg)).toBe(expectedText);
});

test('east is O in German', () => {
  expect(formatCompassPoint(tGerman, 90)).toBe('O');
});
