import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceState,
} from '../dev/fakes/createFakeDevice';
import { SAMPLE_NOW } from '../dev/sampleData';
import { renderOnDevice } from './renderApp';

/** Starts the app on a device whose storage has no key. */
export async function renderFreshInstall(
  state: Partial<FakeDeviceState> = {},
): Promise<FakeDevice> {
  const device = createFakeDevice({ now: SAMPLE_NOW, ...state });
  await renderOnDevice(device);
  return device;
}
