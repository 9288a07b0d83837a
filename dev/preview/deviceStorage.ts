import type { FakeDeviceState } from '../fakes/createFakeDevice';

export const DEVICE_STORAGE_KEY = 'highseat.fakeDevice';

export function loadDeviceState(): Partial<FakeDeviceState> {
  return JSON.parse(
    localStorage.getItem(DEVICE_STORAGE_KEY) ?? '{}',
  ) as Partial<FakeDeviceState>;
}

export function saveDeviceState(state: FakeDeviceState): void {
  localStorage.setItem(DEVICE_STORAGE_KEY, JSON.stringify(state));
}
