import { SAMPLE_NOW, SOLLING } from '../../../../dev/sampleData';
import {
  createTestStore,
  readStoredSlice,
} from '../../../../test/createTestStore';
import { renameLocation } from '../../slices/locations';
import { updateSettings } from '../../slices/settings';
import { saveState } from '../../thunks/persistence';

const TRUNCATED_SETTINGS = '{"version":1,"data":{"units":"ms","notifyEna';

test('a change is written without an explicit save', async () => {
  const { device, store } = await createTestStore();

  store.dispatch(updateSettings({ units: 'ms' }));
  await jest.advanceTimersByTimeAsync(0);

  expect(readStoredSlice(device, 'settings').units).toBe('ms');
});

test('only the changed slice is written', async () => {
  const { services, store } = await createTestStore();
  const setMany = jest.spyOn(services.storage, 'setMany');

  store.dispatch(updateSettings({ units: 'ms' }));
  await store.dispatch(saveState());

  expect(setMany.mock.calls).toEqual([[{ settings: expect.any(String) }]]);
});

test('a write waits for the previous one', async () => {
  const { services, store } = await createTestStore();
  const setMany = jest
    .spyOn(services.storage, 'setMany')
    .mockReturnValue(new Promise(() => {}));

  store.dispatch(updateSettings({ notifyThreshold: 80 }));
  store.dispatch(updateSettings({ notifyThreshold: 85 }));
  await jest.advanceTimersByTimeAsync(0);

  expect(setMany).toHaveBeenCalledTimes(1);
});

test('a failed write is retried with the next change', async () => {
  const { device, store } = await createTestStore({
    storageMode: 'writeFailure',
  });
  store.dispatch(renameLocation({ id: SOLLING.id, name: 'Oak Hill' }));
  await jest.advanceTimersByTimeAsync(0);

  device.updateState({ storageMode: 'available' });
  store.dispatch(updateSettings({ units: 'ms' }));
  await jest.advanceTimersByTimeAsync(0);

  expect(readStoredSlice(device, 'locations')[0].name).toBe('Oak Hill');
});

test('invalid text is copied to a backup key before it is replaced', async () => {
  const { services, store } = await createTestStore({
    storageEntries: { settings: TRUNCATED_SETTINGS },
  });
  const setMany = jest.spyOn(services.storage, 'setMany');

  store.dispatch(updateSettings({ notifyThreshold: 80 }));
  await store.dispatch(saveState());

  expect(setMany.mock.calls).toEqual([
    [{ [`settings.backup.${SAMPLE_NOW}`]: TRUNCATED_SETTINGS }],
    [{ settings: expect.any(String) }],
  ]);
});
