import { useSyncExternalStore, type JSX } from 'react';
import AlertControls from './AlertControls';
import AppControls from './AppControls';
import BillingControls from './BillingControls';
import ClockControls from './ClockControls';
import EnvironmentControls from './EnvironmentControls';
import WidgetControls from './WidgetControls';

interface ControlPanelProps {
  appWindow: Window;
}

export default function ControlPanel({
  appWindow,
}: ControlPanelProps): JSX.Element {
  const device = appWindow.fakeDevice;
  const state = useSyncExternalStore(
    device.stateChanges.subscribe,
    device.getState,
  );
  return (
    <>
      <h1>Highseat preview</h1>
      <div className="sections">
        <AppControls device={device} state={state} appWindow={appWindow} />
        <EnvironmentControls device={device} state={state} />
        <ClockControls device={device} state={state} />
        <BillingControls device={device} state={state} />
        <AlertControls device={device} state={state} />
        <WidgetControls device={device} state={state} />
      </div>
    </>
  );
}
