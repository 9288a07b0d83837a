import type { FakeDeviceState } from '../fakes/createFakeDevice';

const STORAGE_KEY = 'highseat.fakeDevice';

export function loadDeviceState(): Partial<FakeDeviceState> {
  return JSON.parse(
    localStorage.getItem(STORAGE_KEY) ?? '{}',
  ) as Partial<FakeDeviceState>;
}

export function saveDeviceState(state: FakeDeviceState): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
}
