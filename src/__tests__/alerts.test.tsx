import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { SLOW_RESPONSE_MS } from '../../dev/fakes/waitForDelay';
import { buildDeviceState, HARZ, SOLLING } from '../../dev/sampleData';
import { buildAlertSetup } from '../../test/alertFixtures';
import {
  advanceTimers,
  performAction,
  pressControl,
  renderApp,
  renderOnDevice,
} from '../../test/renderApp';

const PREMIUM = { isPremium: true, locations: [SOLLING, HARZ] };
const HARZ_ON_MONDAY = { locationId: HARZ.id, date: '2027-10-11' };

function expectTodayHeader(locationName: string, dateText: string): void {
  expect(screen.getByText(locationName)).toBeOnTheScreen();
  expect(screen.getByText(dateText)).toBeOnTheScreen();
}

test('a job that runs during the refresh of the UI shares its request and sends one alert', async () => {
  const device = await renderApp(buildAlertSetup({ weatherMode: 'slow' }));

  await performAction(() => device.backgroundJobs.emit());
  await performAction(() => device.appOpens.emit());
  await advanceTimers(SLOW_RESPONSE_MS);

  expect(device.getState().weatherRequestCount).toBe(1);
  expect(device.getState().deliveredAlerts).toHaveLength(1);
});

describe('an alert press', () => {
  test('opens its location and date from another screen', async () => {
    const device = await renderApp(PREMIUM);
    await pressControl('Settings');

    await performAction(() => device.alertPresses.emit(HARZ_ON_MONDAY));

    expectTodayHeader('Harz Edge', 'Monday · 11 Oct');
  });

  test('opens its location and date from the background', async () => {
    const device = await renderApp(PREMIUM);

    await performAction(() => device.alertPresses.emit(HARZ_ON_MONDAY));
    await performAction(() => device.appOpens.emit());

    expectTodayHeader('Harz Edge', 'Monday · 11 Oct');
  });

  test('opens its location and date on a cold start', async () => {
    const device = createFakeDevice(buildDeviceState(PREMIUM));
    await device.alertPresses.emit(HARZ_ON_MONDAY);

    await renderOnDevice(device);

    expectTodayHeader('Harz Edge', 'Monday · 11 Oct');
  });

  test('opens today at its location when its date has passed', async () => {
    const device = await renderApp(PREMIUM);

    await performAction(() =>
      device.alertPresses.emit({ locationId: HARZ.id, date: '2027-10-08' }),
    );

    expectTodayHeader('Harz Edge', 'Today · Sat 9 Oct');
  });

  test.each([
    ['locked', { ...PREMIUM, isPremium: false }],
    ['deleted', { ...PREMIUM, locations: [SOLLING] }],
  ])(
    'opens today at the default location when its location is %s',
    async (_description, setup) => {
      const device = await renderApp(setup);
      await pressControl('Settings');

      await performAction(() => device.alertPresses.emit(HARZ_ON_MONDAY));

      expectTodayHeader('Solling North', 'Today · Sat 9 Oct');
    },
  );

  test('does not open a future date for a free user', async () => {
    const device = await renderApp();

    await performAction(() =>
      device.alertPresses.emit({ locationId: SOLLING.id, date: '2027-10-10' }),
    );

    expectTodayHeader('Solling North', 'Today · Sat 9 Oct');
  });
});
