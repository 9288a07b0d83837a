import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildDeviceState, HARZ, SOLLING } from '../../dev/sampleData';
import { readStoredSlice } from '../../test/createTestStore';
import { openLocations, pressMenuItem } from '../../test/locationSteps';
import { pressControl, renderApp, typeText } from '../../test/renderApp';

test('a truncated list of locations opens Today with its complete entry', async () => {
  const text = JSON.stringify({ version: 1, data: [HARZ, SOLLING] });

  await renderApp({ storageEntries: { locations: text.slice(0, -40) } });

  expect(screen.getByText('Harz Edge')).toBeOnTheScreen();
});

describe('a failed read', () => {
  test('shows an error instead of onboarding', async () => {
    await renderApp({ storageMode: 'readFailure' });

    expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
  });

  test('writes nothing', async () => {
    const device = await renderApp({ storageMode: 'readFailure' });

    expect(device.getState().storageEntries).toEqual(
      buildDeviceState().storageEntries,
    );
  });

  test('opens the stored location after a successful retry', async () => {
    const device = await renderApp({ storageMode: 'readFailure' });
    device.updateState({ storageMode: 'available' });

    await pressControl('Try again');

    expect(screen.getByText('Solling North')).toBeOnTheScreen();
  });
});

describe('a full disk', () => {
  test('tells the user that a change is not saved', async () => {
    await renderApp({ storageMode: 'writeFailure' });

    expect(screen.getByText(/is not saved/)).toBeOnTheScreen();
  });

  test('announces the failure to VoiceOver', async () => {
    await renderApp({ storageMode: 'writeFailure' });

    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenLastCalledWith(expect.stringMatching(/is not saved/), {
      queue: true,
    });
  });

  test('stores the unsaved change when a retry succeeds', async () => {
    const device = await openLocations({ storageMode: 'writeFailure' });
    await pressMenuItem(SOLLING.name, 'Rename or move');
    await typeText('Name', 'Oak Hill');
    await pressControl('Save');

    device.updateState({ storageMode: 'available' });
    await pressControl('Try again');

    expect(readStoredSlice(device, 'locations')).toMatchObject([
      { name: 'Oak Hill' },
    ]);
  });

  test('stores the unsaved forecast when a retry succeeds', async () => {
    const device = await renderApp({ storageMode: 'writeFailure' });
    device.updateState({ storageMode: 'available' });

    await pressControl('Try again');

    expect(readStoredSlice(device, 'forecasts')).toHaveLength(1);
  });
});
