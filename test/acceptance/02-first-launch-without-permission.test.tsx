import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../dev/fakes/createFakeDevice';
import { readStoredSlice } from '../createTestStore';
import { pressControl, renderFreshInstall, typeText } from '../renderApp';
import { countScores, SCORE_COUNT } from '../todayScreen';

async function denyPermission(): Promise<FakeDevice> {
  const device = await renderFreshInstall({ position: { error: 'denied' } });
  await pressControl('Continue');
  await pressControl('Use my position');
  return device;
}

async function saveLocation(): Promise<void> {
  await typeText('Latitude', '51.77');
  await typeText('Longitude', '9.58');
  await typeText('Name', 'Solling North');
  await pressControl('Save');
}

test('a denial opens the Location editor', async () => {
  await denyPermission();
  expect(screen.getByText('New hunting ground')).toBeOnTheScreen();
});

test('saving valid coordinates leads to Today', async () => {
  await denyPermission();
  await saveLocation();
  expect(countScores()).toBe(SCORE_COUNT);
});

test('the saved location is the default', async () => {
  const device = await denyPermission();
  await saveLocation();
  expect(readStoredSlice(device, 'locations')).toMatchObject([
    { name: 'Solling North', lat: 51.77, lon: 9.58, isDefault: true },
  ]);
});
