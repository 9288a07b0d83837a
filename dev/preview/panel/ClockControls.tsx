import type { JSX } from 'react';
import {
  formatIsoDateTime,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from '../../../src/utils/calendar';
import {
  convertToWallClock,
  getUtcOffsetMinutes,
} from '../../../src/utils/timeZone';
import SelectField from './SelectField';
import type { ControlsProps } from './types';

export default function ClockControls({
  device,
  state,
}: ControlsProps): JSX.Element {
  const wallClock = convertToWallClock(state.timeZone, device.getNow());

  function setWallClock(value: number): void {
    if (!Number.isNaN(value)) {
      const offsetMs =
        getUtcOffsetMinutes(state.timeZone, value) * MS_PER_MINUTE;
      device.updateState({ now: value - offsetMs });
    }
  }

  function advanceClock(durationMs: number): void {
    device.updateState({ now: device.getNow() + durationMs });
  }

  return (
    <fieldset>
      <legend>Clock</legend>
      <label>
        Device time
        <input
          type="datetime-local"
          value={formatIsoDateTime(wallClock).slice(
            0,
            'YYYY-MM-DDTHH:MM'.length,
          )}
          onChange={event => setWallClock(event.target.valueAsNumber)}
        />
      </label>
      <SelectField
        label="Device zone"
        value={state.timeZone}
        options={{
          'Europe/Berlin': 'Berlin',
          'Europe/Helsinki': 'Helsinki',
          'America/Toronto': 'Toronto',
        }}
        onChange={timeZone => device.updateState({ timeZone })}
      />
      <button onClick={() => advanceClock(MS_PER_HOUR)}>+1 hour</button>
      <button onClick={() => advanceClock(MS_PER_DAY)}>+1 day</button>
      <button onClick={() => device.updateState({ now: null })}>
        System time
      </button>
    </fieldset>
  );
}
