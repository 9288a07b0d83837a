import { STORED_SLICE_NAMES } from './persistence/storedState';
import { selectAccess } from './selectors/access';
import { refreshForecasts } from './thunks/forecasts';
import { saveState } from './thunks/persistence';
import type { StartListening } from './types';
import { registerWidgetListener } from './widgetListener';

/** Registers the effects that follow from a state change, whichever action caused it. */
export function registerListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      STORED_SLICE_NAMES.some(name => state[name] !== previousState[name]),
    effect: async (_action, { dispatch }) => {
      await dispatch(saveState());
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectAccess(state) !== selectAccess(previousState) ||
      state.selection.locationId !== previousState.selection.locationId,
    effect: (_action, { dispatch }) => dispatch(refreshForecasts()),
  });

  registerWidgetListener(startListening);
}
