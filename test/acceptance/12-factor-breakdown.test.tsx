import { screen, within } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { computeSum } from '../../src/utils/math';
import { renderDetail, scrubThroughHours } from '../detailScreen';

function readRowNumber(row: ReactTestInstance): number {
  const text = within(row)
    .getByText(/^[+−]?\d+$/)
    .children.join('');
  return Number(text.replace('−', '-'));
}

function sumFactorPoints(): number {
  return computeSum(screen.getAllByLabelText(/, points: /).map(readRowNumber));
}

function readHourlyScore(): number {
  return readRowNumber(screen.getByLabelText(/^Score at /));
}

test('the factor list starts at 50', async () => {
  await renderDetail('General');

  expect(readRowNumber(screen.getByLabelText(/^Starting value/))).toBe(50);
});

test('the general factors sum from 50 to the hourly score', async () => {
  await renderDetail('General');

  expect(50 + sumFactorPoints()).toBe(readHourlyScore());
});

test('the sum holds with negative points', async () => {
  await renderDetail('General', { weatherOverrides: { wind_speed_10m: 40 } });

  expect(readRowNumber(screen.getByLabelText(/^Wind, /))).toBe(-20);
  expect(50 + sumFactorPoints()).toBe(readHourlyScore());
});

test('a limit row reduces a sum above 100 to 100', async () => {
  await renderDetail('Red deer');

  expect(readRowNumber(screen.getByLabelText(/^Limit, /))).toBeLessThan(0);
  expect(50 + sumFactorPoints()).toBe(100);
});

test('a legal night row reduces the sum to 0', async () => {
  await renderDetail('Roe deer');

  await scrubThroughHours([0]);

  expect(screen.getByLabelText(/^Legal night, Until 06:05/)).toBeOnTheScreen();
  expect(50 + sumFactorPoints()).toBe(0);
});
