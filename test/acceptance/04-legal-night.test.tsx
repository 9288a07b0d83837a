import { screen } from '@testing-library/react-native';
import {
  getHourWidth,
  getSelectedHourText,
  renderDetail,
  scrubThroughHours,
} from '../detailScreen';

function convertXToMinutes(x: number): number {
  return Math.round((x / getHourWidth()) * 60);
}

test('roe deer scores 0 with a "night" label at midnight', async () => {
  await renderDetail('Roe deer');

  await scrubThroughHours([19, 10, 0]);

  expect(getSelectedHourText()).toBe('00:00, Score 0, night');
  expect(screen.getByText('night')).toBeOnTheScreen();
});

test('the chart shades legal night until 06:05 and from 20:12', async () => {
  await renderDetail('Roe deer');

  const shadedMinutes = screen
    .getAllByTestId('legal-night-shade')
    .map(({ props }) =>
      [props.x, props.x + props.width].map(convertXToMinutes),
    );

  expect(shadedMinutes).toEqual([
    [0, 6 * 60 + 5],
    [20 * 60 + 12, 24 * 60],
  ]);
});

test.each([
  { hour: 6, expectedText: 'night until 06:05' },
  { hour: 20, expectedText: 'night from 20:12' },
])('hour $hour says "$expectedText"', async ({ hour, expectedText }) => {
  await renderDetail('Roe deer');

  await scrubThroughHours([hour]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('wild boar has a note instead of the shade', async () => {
  await renderDetail('Wild boar');

  expect(
    screen.getByText(/^Wild boar keeps its scores at night/),
  ).toBeOnTheScreen();
  expect(screen.queryByTestId('legal-night-shade')).not.toBeOnTheScreen();
});
