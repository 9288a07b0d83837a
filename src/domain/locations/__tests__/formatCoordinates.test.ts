import { t, tGerman } from '../../../../test/translate';
import { formatCoordinateField, formatCoordinates } from '../formatCoordinates';

test.each([
  ['51.770° N, 9.580° E', t, 51.77, 9.58],
  ['51,770° N, 9,580° O', tGerman, 51.77, 9.58],
  ['33.900° S, 70.600° W', t, -33.9, -70.6],
])('formats a position as %s', (expectedText, translate, lat, lon) => {
  expect(formatCoordinates(translate, { lat, lon })).toBe(expectedText);
});

test.each([
  ['51.12346', t, 51.123456789],
  ['−9,58', tGerman, -9.58],
  ['100', t, 100],
  ['0', t, -0.000001],
])('formats a field value as %s', (expectedText, translate, value) => {
  expect(formatCoordinateField(translate, value)).toBe(expectedText);
});
