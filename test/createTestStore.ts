import {
  createFakeDevice,
  type FakeDevice,
} from '../dev/fakes/createFakeDevice';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { buildDeviceState, type DeviceSetup } from '../dev/sampleData';
import { createStoreLoader } from '../src/store/createStoreLoader';
import type {
  StoredSliceName,
  StoredState,
} from '../src/store/persistence/storedState';
import { t } from './translate';

/** Loads the real store on fake services, without a UI. */
export async function createTestStore(setup?: DeviceSetup) {
  jest.useFakeTimers();
  const device = createFakeDevice(buildDeviceState(setup));
  const services = createFakeServices(device);
  const store = await createStoreLoader(services, t)();
  return { device, services, store };
}

export function readStoredSlice<Name extends StoredSliceName>(
  device: FakeDevice,
  name: Name,
): StoredState[Name] {
  return JSON.parse(device.getState().storageEntries[name]).data;
}
