import type { JSX } from 'react';
import SelectField from './SelectField';
import type { ControlsProps } from './types';

const PERMISSION_OPTIONS = {
  granted: 'Granted',
  denied: 'Denied',
  blocked: 'Blocked',
};

export default function AlertControls({
  device,
  state,
}: ControlsProps): JSX.Element {
  return (
    <fieldset>
      <legend>Alerts and prompts</legend>
      <SelectField
        label="Permission"
        value={state.notificationPermission}
        options={PERMISSION_OPTIONS}
        onChange={notificationPermission =>
          device.updateState({ notificationPermission })
        }
      />
      <SelectField
        label="Dialog answer"
        value={state.notificationAnswer}
        options={PERMISSION_OPTIONS}
        onChange={notificationAnswer =>
          device.updateState({ notificationAnswer })
        }
      />
      <button onClick={() => void device.backgroundJobs.emit()}>
        Run the background job
      </button>
      {state.deliveredAlerts.map(alert => (
        <button
          key={alert.id}
          className="alert"
          onClick={() => void device.alertPresses.emit(alert)}
        >
          <strong>{alert.title}</strong>
          <br />
          {alert.body}
        </button>
      ))}
      <p>Rating requests: {state.reviewRequestCount}</p>
    </fieldset>
  );
}
