import { ELBE, HARZ, SOLLING } from '../../../dev/sampleData';
import { buildAlertSetup } from '../../../test/alertFixtures';
import { buildForecast } from '../../../test/builders';
import {
  createTestStore,
  readStoredSlice,
} from '../../../test/createTestStore';
import type { SentAlert } from '../../types/alert';
import { runBackgroundJob } from '../thunks/backgroundJob';

const SYSTEM_TIMEOUT_MS = 30_000;
const STALE_FORECAST = buildForecast({ fetchedAt: '2027-10-08T20:00:00.000Z' });

function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}

describe('delivery', () => {
  test('stores the record before it calls schedule', async () => {
    const { device, services, store } =
      await createTestStore(buildAlertSetup());
    let recordsAtSchedule: SentAlert[] = [];
    services.notifier.schedule = async () => {
      recordsAtSchedule = readStoredSlice(device, 'sentAlerts');
    };

    await store.dispatch(runBackgroundJob());

    expect(recordsAtSchedule).toEqual([
      {
        locationId: 'solling',
        date: '2027-10-09',
        speciesId: 'general',
        score: 80,
        sentAt: '2027-10-09T13:48:00.000Z',
      },
    ]);
  });

  describe.each([
    [
      'schedule fails',
      { notifierMode: 'failing' },
      { notifierMode: 'available' },
    ],
    [
      'the record cannot be stored',
      { storageMode: 'writeFailure' },
      { storageMode: 'available' },
    ],
    [
      'the permission is denied',
      { notificationPermission: 'denied' },
      { notificationPermission: 'granted' },
    ],
    [
      'the permission is blocked',
      { notificationPermission: 'blocked' },
      { notificationPermission: 'granted' },
    ],
  ] as const)('when %s', (_description, faultState, recoveredState) => {
    test('sends and records nothing', async () => {
      const { device, store } = await createTestStore(
        buildAlertSetup(faultState),
      );

      await store.dispatch(runBackgroundJob());

      expect(device.getState().deliveredAlerts).toEqual([]);
      expect(readStoredSlice(device, 'sentAlerts')).toEqual([]);
    });

    test('sends the alert on the next run without the fault', async () => {
      const { device, store } = await createTestStore(
        buildAlertSetup(faultState),
      );
      await store.dispatch(runBackgroundJob());
      device.updateState(recoveredState);

      await store.dispatch(runBackgroundJob());

      expect(device.getState().deliveredAlerts).toHaveLength(1);
    });
  });
});

describe('failing or slow steps', () => {
  test('alerts when the entitlement check never settles', async () => {
    const { device, services, store } =
      await createTestStore(buildAlertSetup());
    services.billing.getEntitlement = createPendingPromise;

    void store.dispatch(runBackgroundJob());
    await jest.advanceTimersByTimeAsync(SYSTEM_TIMEOUT_MS);

    expect(device.getState().deliveredAlerts).toHaveLength(1);
  });

  test('alerts when cancelFuture rejects', async () => {
    const { device, services, store } = await createTestStore(
      buildAlertSetup({ isPremium: true, subscription: null }),
    );
    services.notifier.cancelFuture = () =>
      Promise.reject(new Error('cancelFuture failed'));

    await store.dispatch(runBackgroundJob());

    expect(device.getState().deliveredAlerts).toHaveLength(1);
  });

  test('alerts from the cache when the forecast request never settles', async () => {
    const { device, services, store } = await createTestStore(
      buildAlertSetup({ forecasts: [STALE_FORECAST] }),
    );
    services.weatherClient.fetchForecast = createPendingPromise;

    void store.dispatch(runBackgroundJob());
    await jest.advanceTimersByTimeAsync(SYSTEM_TIMEOUT_MS);

    expect(device.getState().deliveredAlerts).toHaveLength(1);
  });

  test('starts no third request after two timeouts of 10 s', async () => {
    const { device, services, store } = await createTestStore({
      isPremium: true,
      locations: [SOLLING, HARZ, ELBE],
    });
    services.weatherClient.fetchForecast = jest.fn(async () => {
      device.updateState({ now: device.getNow() + 10_000 });
      return { error: 'timeout' as const };
    });

    await store.dispatch(runBackgroundJob());

    expect(services.weatherClient.fetchForecast).toHaveBeenCalledTimes(2);
  });

  test('publishes the widgets after schedule fails', async () => {
    const { device, store } = await createTestStore(
      buildAlertSetup({ notifierMode: 'failing' }),
    );

    await store.dispatch(runBackgroundJob());

    expect(device.getState().widgetSnapshot).not.toBeNull();
  });

  test('finishes before the system timeout when the widget publisher never settles', async () => {
    const { services, store } = await createTestStore(buildAlertSetup());
    services.widgetPublisher.publish = createPendingPromise;
    const onFinish = jest.fn();

    void store.dispatch(runBackgroundJob()).then(onFinish);
    await jest.advanceTimersByTimeAsync(SYSTEM_TIMEOUT_MS);

    expect(onFinish).toHaveBeenCalled();
  });

  test('retries a failed write after the widget publisher rejects', async () => {
    const { device, services, store } = await createTestStore({
      storageMode: 'writeFailure',
    });
    services.widgetPublisher.publish = () => {
      device.updateState({ storageMode: 'available' });
      return Promise.reject(new Error('publish failed'));
    };

    await store.dispatch(runBackgroundJob());

    expect(readStoredSlice(device, 'forecasts')).toHaveLength(1);
  });
});
