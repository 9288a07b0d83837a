import {
  buildEntitlement,
  buildSubscription,
} from '../../../dev/fakes/createFakeBilling';
import { SLOW_RESPONSE_MS } from '../../../dev/fakes/waitForDelay';
import {
  ELBE,
  generateForecastCache,
  HARZ,
  SAMPLE_NOW,
  SOLLING,
} from '../../../dev/sampleData';
import { createTestStore } from '../../../test/createTestStore';
import { MS_PER_HOUR } from '../../utils/calendar';
import {
  selectForecast,
  selectIsForecastLoading,
} from '../selectors/forecasts';
import { setEntitlement } from '../slices/entitlement';
import { refreshForecast, refreshForecasts } from '../thunks/forecasts';
import { deleteLocation, editLocation } from '../thunks/locations';

const SLOW_SETUP = {
  isPremium: true,
  locations: [SOLLING, HARZ, ELBE],
  weatherMode: 'slow' as const,
};

afterEach(() => jest.clearAllTimers());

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
      generateForecastCache(SOLLING, SAMPLE_NOW - 2 * MS_PER_HOUR),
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
  await jest.advanceTimersByTimeAsync(2 * SLOW_RESPONSE_MS);

  expect(selectForecast(store.getState(), HARZ)).toBeUndefined();
});

test('a response for a moved location is dropped', async () => {
  const { device, store } = await createTestStore(SLOW_SETUP);
  void store.dispatch(refreshForecast(HARZ.id));
  await jest.advanceTimersByTimeAsync(1000);
  device.updateState({ weatherMode: 'offline' });

  store.dispatch(editLocation(HARZ, { ...HARZ, lat: 48 }));
  await jest.advanceTimersByTimeAsync(2 * SLOW_RESPONSE_MS);

  expect(selectForecast(store.getState(), HARZ)).toBeUndefined();
});

test('a location that is moved during a request gets the forecast of its new position', async () => {
  const { store } = await createTestStore({ weatherMode: 'slow' });
  const movedLocation = { ...SOLLING, lat: 48 };

  void store.dispatch(refreshForecast(SOLLING.id));
  await jest.advanceTimersByTimeAsync(1000);
  store.dispatch(editLocation(SOLLING, movedLocation));
  await jest.advanceTimersByTimeAsync(2 * SLOW_RESPONSE_MS);

  expect(selectForecast(store.getState(), movedLocation)).toEqual(
    generateForecastCache(movedLocation, SAMPLE_NOW, 2),
  );
});

test('a queued request for a deleted location is not sent', async () => {
  const { device, store } = await createTestStore({
    ...SLOW_SETUP,
    locations: [SOLLING, HARZ],
  });
  void store.dispatch(refreshForecast(SOLLING.id));
  void store.dispatch(refreshForecast(HARZ.id));

  await store.dispatch(deleteLocation(HARZ.id));
  await jest.advanceTimersByTimeAsync(2 * SLOW_RESPONSE_MS);

  expect(device.getState().weatherRequestCount).toBe(1);
});

test.each([
  { responseCount: 1, expectedIsLoading: true },
  { responseCount: 2, expectedIsLoading: false },
])(
  'with a purchase during a request, loading is $expectedIsLoading after response $responseCount',
  async ({ responseCount, expectedIsLoading }) => {
    const { store } = await createTestStore({ weatherMode: 'slow' });
    const subscription = buildSubscription('active', SAMPLE_NOW);
    void store.dispatch(refreshForecasts());

    store.dispatch(setEntitlement(buildEntitlement(subscription, SAMPLE_NOW)));
    await jest.advanceTimersByTimeAsync(responseCount * SLOW_RESPONSE_MS);

    expect(selectIsForecastLoading(store.getState(), SOLLING)).toBe(
      expectedIsLoading,
    );
  },
);
