import type { JSX } from 'react';
import { SOLLING } from '../../sampleData';
import SelectField from './SelectField';
import type { ControlsProps } from './types';

export default function EnvironmentControls({
  device,
  state,
}: ControlsProps): JSX.Element {
  return (
    <fieldset>
      <legend>Environment</legend>
      <SelectField
        label="Weather"
        value={state.weatherMode}
        options={{
          generated: 'Generated',
          slow: 'Slow',
          timeout: 'Timeout',
          errorStatus: 'Error status 429',
          offline: 'Offline',
          live: 'Live Open-Meteo',
        }}
        onChange={weatherMode => device.updateState({ weatherMode })}
      />
      <SelectField
        label="Position"
        value={'error' in state.position ? state.position.error : 'granted'}
        options={{
          granted: 'Permission granted',
          denied: 'Permission denied',
          blocked: 'Permission blocked',
          timeout: 'Timeout',
          unavailable: 'Unavailable',
        }}
        onChange={value =>
          device.updateState({
            position:
              value === 'granted'
                ? { lat: SOLLING.lat, lon: SOLLING.lon }
                : { error: value },
          })
        }
      />
      <SelectField
        label="Storage"
        value={state.storageMode}
        options={{
          available: 'Available',
          readFailure: 'Read failure',
          writeFailure: 'Disk full',
        }}
        onChange={storageMode => device.updateState({ storageMode })}
      />
      <p>
        Forecast requests: {state.weatherRequestCount}. A forecast stays cached
        for 1 h.
      </p>
    </fieldset>
  );
}
