import type { FakeDevice, FakeDeviceState } from '../../fakes/createFakeDevice';

export interface ControlsProps {
  device: FakeDevice;
  state: FakeDeviceState;
}
