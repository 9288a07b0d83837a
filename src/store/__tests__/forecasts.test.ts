import {
  buildEntitlement,
  buildSubscription,
} from '../../../dev/fakes/createFakeBilling';
import {
  ELBE,
  generateForecastCache,
  HARZ,
  SAMPLE_NOW,
  SOLLING,
} from '../../../dev/sampleData';
import { createTestStore } from '../../../test/createTestStore';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../utils/calendar';
import { selectForecast, selectForecastError } from '../selectors/forecasts';
import { applyEntitlement } from '../thunks/entitlement';
import { refreshForecast, refreshForecasts } from '../thunks/forecasts';
import { subscribeToDeviceEvents } from '../thunks/lifecycle';
import { deleteLocation, editLocation } from '../thunks/locations';

const STALE_CACHE = generateForecastCache(
  SOLLING,
  SAMPLE_NOW - 2 * MS_PER_HOUR,
  2,
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('cache', () => {
  test.each([
    { ageMin: 59, expectedRequestCount: 0 },
    { ageMin: 60, expectedRequestCount: 1 },
    { ageMin: -1, expectedRequestCount: 1 },
  ])(
    'at an age of $ageMin min a refresh makes $expectedRequestCount requests',
    async ({ ageMin, expectedRequestCount }) => {
      const cache = generateForecastCache(
        SOLLING,
        SAMPLE_NOW - ageMin * MS_PER_MINUTE,
      );
      const { device, store } = await createTestStore({ forecasts: [cache] });

      await store.dispatch(refreshForecasts());

      expect(device.getState().weatherRequestCount).toBe(expectedRequestCount);
    },
  );

  test('a purchase requests 8 dates although the cache is minutes old', async () => {
    const { services, store } = await createTestStore({
      forecasts: [generateForecastCache(SOLLING, SAMPLE_NOW, 2)],
    });
    const fetchForecast = jest.spyOn(services.weatherClient, 'fetchForecast');

    await store.dispatch(
      applyEntitlement(
        buildEntitlement(buildSubscription('active', SAMPLE_NOW), SAMPLE_NOW),
      ),
    );
    await jest.advanceTimersByTimeAsync(0);

    expect(fetchForecast.mock.calls).toEqual([[expect.anything(), 8]]);
  });

  test("a response replaces the location's estimated zone", async () => {
    const { store } = await createTestStore({
      locations: [{ ...SOLLING, timeZone: 'Europe/Amsterdam' }],
    });

    await store.dispatch(refreshForecasts());

    expect(store.getState().locations[0].timeZone).toBe('Europe/Berlin');
  });
});

describe.each([
  { expectedError: 'timeout', setup: { weatherMode: 'timeout' } },
  { expectedError: 'refused', setup: { weatherMode: 'errorStatus' } },
  { expectedError: 'offline', setup: { weatherMode: 'offline' } },
  {
    expectedError: 'invalid',
    setup: { weatherOverrides: { temperature_2m: null } },
  },
] as const)(
  'a request that ends as $expectedError',
  ({ expectedError, setup }) => {
    async function refreshStaleCache() {
      const { store } = await createTestStore({
        ...setup,
        forecasts: [STALE_CACHE],
      });
      void store.dispatch(refreshForecasts());
      await jest.advanceTimersByTimeAsync(10_000);
      return store.getState();
    }

    test('keeps the cache', async () => {
      expect(selectForecast(await refreshStaleCache(), SOLLING)).toEqual(
        STALE_CACHE,
      );
    });

    test('reports its cause within 10 s', async () => {
      expect(selectForecastError(await refreshStaleCache(), SOLLING)).toBe(
        expectedError,
      );
    });
  },
);

describe('concurrency', () => {
  const SLOW_SETUP = {
    isPremium: true,
    locations: [SOLLING, HARZ, ELBE],
    weatherMode: 'slow' as const,
  };

  test('concurrent refreshes of a location share one request', async () => {
    const { device, store } = await createTestStore({ weatherMode: 'offline' });

    await Promise.all([
      store.dispatch(refreshForecasts()),
      store.dispatch(refreshForecasts()),
    ]);

    expect(device.getState().weatherRequestCount).toBe(1);
  });

  test('a second location waits for the first response', async () => {
    const { device, store } = await createTestStore(SLOW_SETUP);

    void store.dispatch(refreshForecast(SOLLING.id));
    void store.dispatch(refreshForecast(HARZ.id));
    await jest.advanceTimersByTimeAsync(1000);

    expect(device.getState().weatherRequestCount).toBe(1);
  });

  test('the visible location is requested first, then the oldest cache', async () => {
    const { services, store } = await createTestStore({
      isPremium: true,
      locations: [SOLLING, HARZ, ELBE],
      forecasts: [
        STALE_CACHE,
        generateForecastCache(HARZ, SAMPLE_NOW - 3 * MS_PER_HOUR),
        generateForecastCache(ELBE, SAMPLE_NOW - 4 * MS_PER_HOUR),
      ],
    });
    const fetchForecast = jest.spyOn(services.weatherClient, 'fetchForecast');

    await store.dispatch(refreshForecasts());

    expect(fetchForecast.mock.calls.map(([location]) => location.id)).toEqual([
      'solling',
      'elbe',
      'harz',
    ]);
  });

  test('no request starts after the deadline', async () => {
    const { device, store } = await createTestStore();

    await store.dispatch(refreshForecasts(SAMPLE_NOW - 1));

    expect(device.getState().weatherRequestCount).toBe(0);
  });

  test('a response for a deleted location is dropped', async () => {
    const { store } = await createTestStore(SLOW_SETUP);
    void store.dispatch(refreshForecast(HARZ.id));
    await jest.advanceTimersByTimeAsync(1000);

    await store.dispatch(deleteLocation(HARZ.id));
    await jest.advanceTimersByTimeAsync(10_000);

    expect(selectForecast(store.getState(), HARZ)).toBeUndefined();
  });

  test('a response for a moved location is dropped', async () => {
    const { device, store } = await createTestStore(SLOW_SETUP);
    void store.dispatch(refreshForecast(HARZ.id));
    await jest.advanceTimersByTimeAsync(1000);
    device.updateState({ weatherMode: 'offline' });

    store.dispatch(editLocation(HARZ, { ...HARZ, lat: 48 }));
    await jest.advanceTimersByTimeAsync(10_000);

    expect(selectForecast(store.getState(), HARZ)).toBeUndefined();
  });
});

describe('while the app stays open', () => {
  async function countRequestsOverTwoHours(
    weatherMode: 'generated' | 'offline',
  ) {
    const { device, store } = await createTestStore({ weatherMode });
    store.dispatch(subscribeToDeviceEvents());
    for (let minute = 0; minute < 120; minute += 1) {
      device.updateState({ now: SAMPLE_NOW + minute * MS_PER_MINUTE });
      await jest.advanceTimersByTimeAsync(0);
    }
    return device.getState().weatherRequestCount;
  }

  test('the forecast is requested once per hour', async () => {
    expect(await countRequestsOverTwoHours('generated')).toBe(2);
  });

  test('a failed request is not retried by timer', async () => {
    expect(await countRequestsOverTwoHours('offline')).toBe(1);
  });
});
