import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../../dev/fakes/createFakeDevice';
import { SLOW_RESPONSE_MS } from '../../../dev/fakes/waitForDelay';
import { SOLLING, type DeviceSetup } from '../../../dev/sampleData';
import { buildWeatherForScore } from '../../../test/alertFixtures';
import { readStoredSlice } from '../../../test/createTestStore';
import {
  advanceTimers,
  performAction,
  pressControl,
  renderApp,
  restartApp,
} from '../../../test/renderApp';

describe('notification hint', () => {
  const HINT_TITLE = 'Don’t miss the best days';
  const THIRD_OPEN = { settings: { appOpens: 2 } };

  test('"Turn on alerts" enables alerts when the permission is granted', async () => {
    const device = await renderApp(THIRD_OPEN);

    await pressControl('Turn on alerts');

    expect(readStoredSlice(device, 'settings').notifyEnabled).toBe(true);
  });

  test('"Turn on alerts" opens the alert settings', async () => {
    await renderApp(THIRD_OPEN);

    await pressControl('Turn on alerts');

    expect(
      screen.getByRole('heading', { name: 'Notifications' }),
    ).toBeOnTheScreen();
  });

  test('an accepted hint does not return after the permission is refused', async () => {
    await renderApp({ ...THIRD_OPEN, notificationAnswer: 'denied' });
    await pressControl('Turn on alerts');

    await pressControl('Back');

    expect(screen.queryByText(HINT_TITLE)).not.toBeOnTheScreen();
  });

  test('a refused permission leads to the link to the system settings', async () => {
    await renderApp({ ...THIRD_OPEN, notificationAnswer: 'blocked' });

    await pressControl('Turn on alerts');

    expect(
      screen.getByRole('button', { name: 'Open phone settings' }),
    ).toBeOnTheScreen();
  });

  test('an ignored hint is absent on the fourth open', async () => {
    const device = await renderApp(THIRD_OPEN);

    await performAction(() => device.appOpens.emit());

    expect(screen.queryByText(HINT_TITLE)).not.toBeOnTheScreen();
  });

  test('returns during onboarding do not count as opens', async () => {
    const device = await renderApp({ locations: [] });

    await performAction(() => device.appOpens.emit());

    expect(readStoredSlice(device, 'settings').appOpens).toBe(1);
  });
});

describe('rating request', () => {
  const RATING_DELAY_MS = 2000;

  function renderWithRatingDue(setup: DeviceSetup = {}): Promise<FakeDevice> {
    return renderApp({
      weatherOverrides: buildWeatherForScore(70),
      ...setup,
      settings: {
        appOpens: 5,
        installedAt: '2027-10-01T08:00:00.000Z',
        ...setup.settings,
      },
    });
  }

  async function getRequestCountAfterDelay(
    device: FakeDevice,
  ): Promise<number> {
    await advanceTimers(RATING_DELAY_MS);
    return device.getState().reviewRequestCount;
  }

  test('is made when Today shows a score of 70', async () => {
    const device = await renderWithRatingDue();

    expect(await getRequestCountAfterDelay(device)).toBe(1);
  });

  test('is not made for a score of 69', async () => {
    const device = await renderWithRatingDue({
      weatherOverrides: buildWeatherForScore(69),
    });

    expect(await getRequestCountAfterDelay(device)).toBe(0);
  });

  test('is not repeated after a restart', async () => {
    const device = await renderWithRatingDue();
    await advanceTimers(RATING_DELAY_MS);

    const restartedDevice = await restartApp(device);

    expect(await getRequestCountAfterDelay(restartedDevice)).toBe(1);
  });

  test('waits for a slow forecast', async () => {
    const device = await renderWithRatingDue({ weatherMode: 'slow' });
    expect(await getRequestCountAfterDelay(device)).toBe(0);

    await advanceTimers(SLOW_RESPONSE_MS);

    expect(await getRequestCountAfterDelay(device)).toBe(1);
  });

  test('waits until Today is the focused screen', async () => {
    const device = await renderWithRatingDue();
    await pressControl('Settings');
    expect(await getRequestCountAfterDelay(device)).toBe(0);

    await pressControl('Back');

    expect(await getRequestCountAfterDelay(device)).toBe(1);
  });

  test('waits until the app returns from the background', async () => {
    const device = await renderWithRatingDue();
    device.updateState({ isInForeground: false });
    expect(await getRequestCountAfterDelay(device)).toBe(0);

    device.updateState({ isInForeground: true });
    await performAction(() => device.appOpens.emit());

    expect(await getRequestCountAfterDelay(device)).toBe(1);
  });

  test('is not made while Today shows a future date', async () => {
    const device = await renderWithRatingDue({ isPremium: true });

    await performAction(() =>
      device.alertPresses.emit({ locationId: SOLLING.id, date: '2027-10-10' }),
    );

    expect(await getRequestCountAfterDelay(device)).toBe(0);
  });

  test('is not made in the open in which the hint was dismissed', async () => {
    const device = await renderWithRatingDue({ settings: { appOpens: 2 } });

    await pressControl('No thanks');

    expect(await getRequestCountAfterDelay(device)).toBe(0);
  });
});
