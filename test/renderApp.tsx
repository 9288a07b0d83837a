import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceState,
} from '../dev/fakes/createFakeDevice';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import {
  buildDeviceState,
  SAMPLE_NOW,
  type DeviceSetup,
} from '../dev/sampleData';
import { registerApp } from '../src/registerApp';

/** Runs the pending promises, and the timers that are due within `durationMs`. */
export async function advanceTimers(durationMs = 100): Promise<void> {
  await act(async () => {});
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function startApp(state: Partial<FakeDeviceState>): Promise<FakeDevice> {
  const device = createFakeDevice(state);
  await renderOnDevice(device);
  return device;
}

/** Cold-starts the whole app with the real store and navigator. */
export async function renderOnDevice(device: FakeDevice): Promise<void> {
  jest.useFakeTimers();
  const Root = registerApp(createFakeServices(device));
  render(<Root />);
  await advanceTimers();
}

export function renderApp(setup?: DeviceSetup): Promise<FakeDevice> {
  return startApp(buildDeviceState(setup));
}

/** Starts the app on a device whose storage has no key. */
export function renderFreshInstall(
  state: Partial<FakeDeviceState> = {},
): Promise<FakeDevice> {
  return startApp({ now: SAMPLE_NOW, ...state });
}

/** Terminates the app and starts it on a copy of `device` with `changes`. Returns that copy. */
export async function restartApp(
  device: FakeDevice,
  changes: Partial<FakeDeviceState> = {},
): Promise<FakeDevice> {
  screen.unmount();
  return startApp({ ...device.getState(), ...changes });
}

/** Runs `action`, such as a device event or a state change, and waits for the app to react. */
export async function performAction(action: () => unknown): Promise<void> {
  await act(async () => void action());
  await advanceTimers();
}

export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export async function typeText(
  label: string | RegExp,
  text: string,
): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}
