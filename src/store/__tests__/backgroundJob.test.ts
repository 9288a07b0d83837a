import { buildSubscription } from '../../../dev/fakes/createFakeBilling';
import { HARZ, SAMPLE_NOW, SOLLING } from '../../../dev/sampleData';
import {
  buildAlertSetup,
  buildSentAlert,
  buildWeatherForScore,
} from '../../../test/alertFixtures';
import { buildForecast } from '../../../test/builders';
import {
  createTestStore,
  readStoredSlice,
} from '../../../test/createTestStore';
import { runBackgroundJob } from '../thunks/backgroundJob';

/** Both of Friday's windows have ended, so only Saturday is within one lead day. */
const FRIDAY_NIGHT = Date.parse('2027-10-08T22:00+02:00');

const PREMIUM_ON_FRIDAY = buildAlertSetup({
  now: FRIDAY_NIGHT,
  isPremium: true,
  settings: { leadDays: 1 },
});

/** Solling North scores 80 and Harz Edge 84. */
const TWO_LOCATIONS = {
  locations: [SOLLING, HARZ],
  forecasts: [
    buildForecast({
      location: HARZ,
      dayCount: 8,
      getHourOverrides: () => ({ windKmh: 14 }),
    }),
  ],
};

test('sends one alert when two runs overlap', async () => {
  const { device, store } = await createTestStore(buildAlertSetup());

  await Promise.all([
    store.dispatch(runBackgroundJob()),
    store.dispatch(runBackgroundJob()),
  ]);

  expect(device.getState().deliveredAlerts).toHaveLength(1);
});

test('sends one alert for 80 at 08:00, a restart, and 82 at 14:00', async () => {
  const firstProcess = await createTestStore(
    buildAlertSetup({ now: Date.parse('2027-10-09T08:00+02:00') }),
  );
  await firstProcess.store.dispatch(runBackgroundJob());
  const { device, store } = await createTestStore({
    ...firstProcess.device.getState(),
    now: Date.parse('2027-10-09T14:00+02:00'),
    weatherOverrides: buildWeatherForScore(82),
  });

  await store.dispatch(runBackgroundJob());

  expect(device.getState().deliveredAlerts).toMatchObject([
    { title: 'Saturday looks good: 80' },
  ]);
});

test('sends only the higher alert when two locations score 80 and 84', async () => {
  const { device, store } = await createTestStore(
    buildAlertSetup({
      ...TWO_LOCATIONS,
      isPremium: true,
      settings: { limitRepeatAlerts: false },
    }),
  );

  await store.dispatch(runBackgroundJob());
  await store.dispatch(runBackgroundJob());

  expect(device.getState().deliveredAlerts).toMatchObject([
    { locationId: HARZ.id, title: 'Saturday looks good: 84' },
  ]);
});

test('alerts a free user about the default location only', async () => {
  const { device, store } = await createTestStore(
    buildAlertSetup(TWO_LOCATIONS),
  );

  await store.dispatch(runBackgroundJob());

  expect(device.getState().deliveredAlerts).toMatchObject([
    { locationId: SOLLING.id },
  ]);
});

test('does not alert a free user about tomorrow', async () => {
  const { device, store } = await createTestStore({
    ...PREMIUM_ON_FRIDAY,
    isPremium: false,
  });

  await store.dispatch(runBackgroundJob());

  expect(device.getState().deliveredAlerts).toEqual([]);
});

test('names Saturday in an alert that is sent on Friday', async () => {
  const { device, store } = await createTestStore(PREMIUM_ON_FRIDAY);

  await store.dispatch(runBackgroundJob());

  expect(device.getState().deliveredAlerts).toMatchObject([
    { title: 'Saturday looks good: 80' },
  ]);
});

test('alerts from a stale cache when offline', async () => {
  const forecasts = [buildForecast({ fetchedAt: '2027-10-08T20:00:00.000Z' })];
  const { device, store } = await createTestStore(
    buildAlertSetup({ weatherMode: 'offline', forecasts }),
  );

  await store.dispatch(runBackgroundJob());

  expect(device.getState().deliveredAlerts).toMatchObject([
    { title: 'Saturday looks good: 88' },
  ]);
});

test('sends nothing when offline without a cache', async () => {
  const { device, store } = await createTestStore(
    buildAlertSetup({ weatherMode: 'offline' }),
  );

  await store.dispatch(runBackgroundJob());

  expect(device.getState().deliveredAlerts).toEqual([]);
});

test('prunes only the records older than 30 days', async () => {
  const expiredRecord = buildSentAlert('2027-09-08');
  const retainedRecords = [
    buildSentAlert('2027-09-09'),
    buildSentAlert('2028-01-01'),
  ];
  const { device, store } = await createTestStore({
    sentAlerts: [expiredRecord, ...retainedRecords],
  });

  await store.dispatch(runBackgroundJob());

  expect(readStoredSlice(device, 'sentAlerts')).toEqual(retainedRecords);
});

test('does not count as an app open', async () => {
  const { store } = await createTestStore(buildAlertSetup());

  await store.dispatch(runBackgroundJob());

  expect(store.getState().settings).toMatchObject({
    appOpens: 0,
    installedAt: null,
  });
});

describe('after premium expires', () => {
  test('cancels an alert about a future date', async () => {
    const { device, store } = await createTestStore(PREMIUM_ON_FRIDAY);
    await store.dispatch(runBackgroundJob());
    expect(device.getState().deliveredAlerts).toHaveLength(1);
    device.updateState({
      subscription: buildSubscription('expired', FRIDAY_NIGHT),
    });

    await store.dispatch(runBackgroundJob());

    expect(device.getState().deliveredAlerts).toEqual([]);
  });

  test('repeats a failed cancellation on the next run', async () => {
    const { device, services, store } =
      await createTestStore(PREMIUM_ON_FRIDAY);
    await store.dispatch(runBackgroundJob());
    device.updateState({
      subscription: buildSubscription('expired', FRIDAY_NIGHT),
    });
    jest
      .spyOn(services.notifier, 'cancelFuture')
      .mockRejectedValueOnce(new Error('cancelFuture failed'));
    await store.dispatch(runBackgroundJob());
    expect(device.getState().deliveredAlerts).toHaveLength(1);

    await store.dispatch(runBackgroundJob());

    expect(device.getState().deliveredAlerts).toEqual([]);
  });

  test('keeps an alert about today', async () => {
    const { device, store } = await createTestStore(
      buildAlertSetup({ isPremium: true }),
    );
    await store.dispatch(runBackgroundJob());
    device.updateState({
      subscription: buildSubscription('expired', SAMPLE_NOW),
    });

    await store.dispatch(runBackgroundJob());

    expect(device.getState().deliveredAlerts).toHaveLength(1);
  });

  test('sends no future alert in the run that detects the expiry', async () => {
    const { device, store } = await createTestStore({
      ...PREMIUM_ON_FRIDAY,
      subscription: buildSubscription('expired', FRIDAY_NIGHT),
    });

    await store.dispatch(runBackgroundJob());

    expect(device.getState().deliveredAlerts).toEqual([]);
  });
});
