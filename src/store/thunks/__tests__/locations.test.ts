import fc from 'fast-check';
import {
  ELBE,
  generateForecastCache,
  HARZ,
  SAMPLE_NOW,
  SOLLING,
} from '../../../../dev/sampleData';
import { buildSentAlert } from '../../../../test/alertFixtures';
import { createTestStore } from '../../../../test/createTestStore';
import type { Location } from '../../../types/location';
import { setDefaultLocation } from '../../slices/locations';
import type { AppDispatch } from '../../types';
import {
  createLocation,
  createLocationAtPosition,
  deleteLocation,
  editLocation,
} from '../locations';

const SWEDEN = { name: 'Småland', lat: 57.4, lon: 15.1 };

async function createOfflineStore(locations: Location[]) {
  const forecasts = locations.map(location =>
    generateForecastCache(location, SAMPLE_NOW, 2),
  );
  const { store } = await createTestStore({
    locations,
    forecasts,
    weatherMode: 'offline',
  });
  return store;
}

test('deleting the default promotes the oldest location', async () => {
  const oldest = { ...ELBE, createdAt: '2026-01-01T00:00:00.000Z' };
  const store = await createOfflineStore([
    { ...SOLLING, isDefault: true },
    HARZ,
    oldest,
  ]);
  await store.dispatch(deleteLocation(SOLLING.id));
  expect(store.getState().locations).toMatchObject([
    { id: HARZ.id, isDefault: false },
    { id: ELBE.id, isDefault: true },
  ]);
});

test('deleting a location drops its forecast', async () => {
  const store = await createOfflineStore([SOLLING, HARZ]);
  await store.dispatch(deleteLocation(HARZ.id));
  expect(store.getState().forecasts).toMatchObject([
    { locationId: SOLLING.id },
  ]);
});

test('deleting a location resolves when the cancellation of its alert rejects', async () => {
  const { services, store } = await createTestStore({
    locations: [SOLLING, HARZ],
    sentAlerts: [buildSentAlert('2027-10-09', { locationId: HARZ.id })],
  });
  services.notifier.cancel = () => Promise.reject(new Error('cancel failed'));

  await expect(
    store.dispatch(deleteLocation(HARZ.id)),
  ).resolves.toBeUndefined();
});

test('moving a location drops its forecast', async () => {
  const store = await createOfflineStore([SOLLING]);
  store.dispatch(editLocation(SOLLING, SWEDEN));
  expect(store.getState().forecasts).toEqual([]);
});

test('moving a location updates its time zone', async () => {
  const store = await createOfflineStore([SOLLING]);
  store.dispatch(editLocation(SOLLING, SWEDEN));
  expect(store.getState().locations[0]?.timeZone).toBe('Europe/Stockholm');
});

test('renaming a location keeps its forecast', async () => {
  const store = await createOfflineStore([SOLLING]);
  store.dispatch(editLocation(SOLLING, { ...SOLLING, name: 'Beech Ridge' }));
  expect(store.getState().forecasts).toHaveLength(1);
});

test('stores at most 20 locations', async () => {
  const store = await createOfflineStore([SOLLING]);
  for (let index = 0; index < 20; index++) {
    store.dispatch(createLocation(SWEDEN));
  }
  expect(store.getState().locations).toHaveLength(20);
});

test.each([
  [{ lat: 51.77, lon: 9.58 }, 'Heinade'],
  [{ lat: 72, lon: -40 }, 'My hunting ground'],
])(
  'names the location at the device position %j %s',
  async (position, expectedName) => {
    const { store } = await createTestStore({ locations: [], position });
    await store.dispatch(createLocationAtPosition());
    expect(store.getState().locations).toMatchObject([
      { ...position, name: expectedName },
    ]);
  },
);

test('any sequence of actions leaves exactly one default location', async () => {
  const actions: Record<
    string,
    (dispatch: AppDispatch, target: Location) => unknown
  > = {
    create: dispatch => dispatch(createLocation(SWEDEN)),
    edit: (dispatch, target) => dispatch(editLocation(target, SWEDEN)),
    delete: (dispatch, target) => dispatch(deleteLocation(target.id)),
    setDefault: (dispatch, target) => dispatch(setDefaultLocation(target.id)),
  };
  const stepArbitrary = fc.tuple(
    fc.constantFrom(...Object.keys(actions)),
    fc.nat(3),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 10 }),
      async steps => {
        const store = await createOfflineStore([SOLLING]);
        for (const [actionName, index] of steps) {
          // An index beyond the list targets a location that does not exist.
          await actions[actionName]!(
            store.dispatch,
            store.getState().locations[index] ?? HARZ,
          );
          const { locations } = store.getState();
          expect(locations.filter(location => location.isDefault)).toHaveLength(
            1,
          );
        }
      },
    ),
  );
});
