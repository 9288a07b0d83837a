import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../dev/fakes/createFakeDevice';
import { readStoredSlice } from '../createTestStore';
import { pressControl, renderFreshInstall, restartApp } from '../renderApp';
import { countScores, SCORE_COUNT } from '../todayScreen';

const POSITION = { lat: 51.31, lon: 9.48 };

async function finishOnboarding(): Promise<FakeDevice> {
  const device = await renderFreshInstall({ position: POSITION });
  await pressControl('Continue');
  await pressControl('Use my position');
  return device;
}

test('onboarding stores one default location at the position', async () => {
  const device = await finishOnboarding();
  expect(readStoredSlice(device, 'locations')).toMatchObject([
    { ...POSITION, name: 'Kassel', isDefault: true },
  ]);
});

test('Today shows the general score and eight species scores', async () => {
  await finishOnboarding();
  expect(screen.getByLabelText(/^General, Score \d+/)).toBeOnTheScreen();
  expect(countScores()).toBe(SCORE_COUNT);
});

test('the second launch starts on Today', async () => {
  await restartApp(await finishOnboarding());
  expect(countScores()).toBe(SCORE_COUNT);
});
