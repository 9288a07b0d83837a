import type { KeyValueStorage } from '../../src/types/services';
import type { FakeDevice } from './createFakeDevice';

export function createFakeStorage(device: FakeDevice): KeyValueStorage {
  return {
    getMany(keys) {
      const { storageMode, storageEntries } = device.getState();
      if (storageMode === 'readFailure') {
        return Promise.reject(new Error('storageMode is "readFailure"'));
      }
      return Promise.resolve(
        Object.fromEntries(keys.map(key => [key, storageEntries[key] ?? null])),
      );
    },
    setMany(entries) {
      const { storageMode, storageEntries } = device.getState();
      if (storageMode === 'writeFailure') {
        return Promise.reject(new Error('storageMode is "writeFailure"'));
      }
      device.updateState({ storageEntries: { ...storageEntries, ...entries } });
      return Promise.resolve();
    },
  };
}
