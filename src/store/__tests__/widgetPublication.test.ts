import { setImmediate as flushPromises } from 'node:timers/promises';
import {
  buildEntitlement,
  buildSubscription,
} from '../../../dev/fakes/createFakeBilling';
import {
  generateForecastCache,
  HARZ,
  SAMPLE_NOW,
  SOLLING,
  type DeviceSetup,
} from '../../../dev/sampleData';
import { createTestStore } from '../../../test/createTestStore';
import { getMemoizedDayForecast } from '../selectors/scores';
import { updateClock } from '../thunks/clock';
import { applyEntitlement } from '../thunks/entitlement';
import { refreshForecasts } from '../thunks/forecasts';
import { setDefaultLocation } from '../slices/locations';
import { updateSettings } from '../slices/settings';

/** Returns a store that has published its first snapshot, and a spy on the later publications. */
async function startStore(setup?: DeviceSetup) {
  const { device, services, store } = await createTestStore(setup);
  store.dispatch(updateClock());
  await jest.runAllTimersAsync();
  const publishSnapshot = jest.spyOn(services.widgetPublisher, 'publish');

  async function waitForEntry() {
    await jest.runAllTimersAsync();
    return device.getState().widgetSnapshot?.entries[0];
  }
  return { store, publishSnapshot, waitForEntry };
}

afterEach(() => jest.clearAllTimers());

test('publishes the state without a location after the first action', async () => {
  const { waitForEntry } = await startStore({ locations: [] });

  expect((await waitForEntry())?.small.message?.icon).toBe('location');
});

test('publishes nothing during the first second, so that the screen renders first', async () => {
  const { device, store } = await createTestStore();

  store.dispatch(updateClock());
  await jest.advanceTimersByTimeAsync(999);

  expect(device.getState().widgetSnapshot).toBeNull();
});

test('scores each date of a premium week in its own task', async () => {
  const { store } = await createTestStore({
    isPremium: true,
    forecasts: [generateForecastCache(SOLLING, SAMPLE_NOW, 8)],
  });
  const scoredDateCounts: number[] = [];

  store.dispatch(updateClock());
  for (let taskIndex = 0; taskIndex < 7; taskIndex++) {
    getMemoizedDayForecast.resetResultsCount();
    jest.runOnlyPendingTimers();
    await flushPromises();
    scoredDateCounts.push(getMemoizedDayForecast.resultsCount());
  }

  expect(scoredDateCounts).toEqual([1, 1, 1, 1, 1, 1, 1]);
});

test('publishes a score after a forecast arrives', async () => {
  const { store, waitForEntry } = await startStore();

  void store.dispatch(refreshForecasts());

  expect((await waitForEntry())?.small.days[0].score).toBeGreaterThan(0);
});

test('publishes the new default location', async () => {
  const { store, waitForEntry } = await startStore({
    isPremium: true,
    locations: [SOLLING, HARZ],
  });

  store.dispatch(setDefaultLocation(HARZ.id));

  expect((await waitForEntry())?.small.title).toBe(HARZ.name);
});

test('locks the medium widget when premium expires', async () => {
  const { store, waitForEntry } = await startStore({ isPremium: true });
  const subscription = buildSubscription('expired', SAMPLE_NOW);

  void store.dispatch(
    applyEntitlement(buildEntitlement(subscription, SAMPLE_NOW)),
  );

  expect((await waitForEntry())?.medium.message?.icon).toBe('lock');
});

test('publishes once after several changes of the legal night offset', async () => {
  const { store, publishSnapshot } = await startStore();

  store.dispatch(updateSettings({ nightOffsetMin: 75 }));
  store.dispatch(updateSettings({ nightOffsetMin: 60 }));
  await jest.runAllTimersAsync();

  expect(publishSnapshot).toHaveBeenCalledTimes(1);
});

test('does not publish on a minute tick', async () => {
  const { store, publishSnapshot } = await startStore();

  store.dispatch(updateClock());
  await jest.runAllTimersAsync();

  expect(publishSnapshot).not.toHaveBeenCalled();
});
