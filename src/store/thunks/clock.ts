import { isKnownTimeZone } from '../../utils/timeZone';
import { setClock } from '../slices/clock';
import type { AppThunk } from '../types';

/** UTC replaces a device zone that `Intl` does not know, because each conversion with it would throw. */
export function updateClock(): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const timeZone = clock.getTimeZone();
    dispatch(
      setClock({
        now: clock.getNow(),
        deviceTimeZone: isKnownTimeZone(timeZone) ? timeZone : 'UTC',
      }),
    );
  };
}
