import {
  buildEntitlement,
  buildSubscription,
} from '../../../dev/fakes/createFakeBilling';
import {
  generateForecastCache,
  SAMPLE_NOW,
  SOLLING,
} from '../../../dev/sampleData';
import { createTestStore } from '../../../test/createTestStore';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../utils/calendar';
import { selectForecast, selectForecastError } from '../selectors/forecasts';
import { applyEntitlement } from '../thunks/entitlement';
import { refreshExpiredForecasts, refreshForecasts } from '../thunks/forecasts';
import { subscribeToDeviceEvents } from '../thunks/lifecycle';

const STALE_CACHE = generateForecastCache(
  SOLLING,
  SAMPLE_NOW - 2 * MS_PER_HOUR,
  2,
);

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

describe('refreshExpiredForecasts', () => {
  test('requests an expired forecast', async () => {
    const { device, store } = await createTestStore({
      forecasts: [STALE_CACHE],
    });

    await store.dispatch(refreshExpiredForecasts());

    expect(device.getState().weatherRequestCount).toBe(1);
  });

  test('does not retry a failed request', async () => {
    const { device, store } = await createTestStore({
      forecasts: [STALE_CACHE],
      weatherMode: 'offline',
    });
    await store.dispatch(refreshExpiredForecasts());

    await store.dispatch(refreshExpiredForecasts());

    expect(device.getState().weatherRequestCount).toBe(1);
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
