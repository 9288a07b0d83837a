import { screen } from '@testing-library/react-native';
import { MS_PER_HOUR } from '../../src/utils/calendar';
import { renderApp, restartApp } from '../renderApp';
import { countScores, SCORE_COUNT } from '../todayScreen';

async function reopenOfflineAfterTwoHours(fetchTime: string): Promise<void> {
  const now = Date.parse(fetchTime);
  const device = await renderApp({ now });
  await restartApp(device, {
    now: now + 2 * MS_PER_HOUR,
    weatherMode: 'offline',
  });
}

test('Today shows the cached scores with their "as of" time', async () => {
  await reopenOfflineAfterTwoHours('2027-10-09T13:48+02:00');
  expect(countScores()).toBe(SCORE_COUNT);
  expect(
    screen.getByText('No connection. Scores as of 13:48.'),
  ).toBeOnTheScreen();
});

test('just after midnight, the cache of the previous evening scores the new date', async () => {
  await reopenOfflineAfterTwoHours('2027-10-09T22:30+02:00');
  expect(screen.getByText('Today · Sun 10 Oct')).toBeOnTheScreen();
  expect(countScores()).toBe(SCORE_COUNT);
  expect(
    screen.getByText('No connection. Scores as of Sat 22:30.'),
  ).toBeOnTheScreen();
});
