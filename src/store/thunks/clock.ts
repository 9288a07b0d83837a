import { setClock } from '../slices/clock';
import type { AppThunk } from '../types';

export function updateClock(): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(
      setClock({ now: clock.getNow(), deviceTimeZone: clock.getTimeZone() }),
    );
  };
}
