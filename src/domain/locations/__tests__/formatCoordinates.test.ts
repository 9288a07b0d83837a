import { formatCoordinateField, formatCoordinates } from '../formatCoordinates';

test.each([
  [51.77, 9.58, 'en', '51.770° N, 9.580° E'],
  [51.77, 9.58, 'de', '51,770° N, 9,580° O'],
  [-33.9, -70.6, 'en', '33.900° S, 70.600° W'],
])('formats %d, %d in %s as %s', (lat, lon, language, expectedText) => {
  expect(formatCoordinates({ lat, lon }, language)).toBe(expectedText);
});

test.each([
  [51.123456789, 'en', '51.12346'],
  [-9.58, 'de', '-9,58'],
  [-0.000001, 'en', '0'],
])(
  'formats the field value %d in %s as %s',
  (value, language, expectedText) => {
    expect(formatCoordinateField(value, language)).toBe(expectedText);
  },
);
