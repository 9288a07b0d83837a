import { t, tGerman } from '../../../../test/translate';
import {
  formatGroupedInteger,
  formatNumber,
  formatSignedNumber,
} from '../formatNumber';

test('German has a decimal comma', () => {
  expect(formatNumber(tGerman, 1.54, 1)).toBe('1,5');
});

test.each([
  [24, '+24'],
  [-4, '−4'],
  [0.2, '0'],
  [-0.2, '0'],
])('%d with a sign is "%s"', (value, expectedText) => {
  expect(formatSignedNumber(t, value)).toBe(expectedText);
});

test.each([
  [672, '672'],
  [5631, '5.631'],
  [1234567, '1.234.567'],
])('German groups the digits of %d as "%s"', (value, expectedText) => {
  expect(formatGroupedInteger(tGerman, value)).toBe(expectedText);
});
