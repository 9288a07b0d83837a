import { STORED_SLICE_NAMES } from './persistence/storedState';
import { selectAccess } from './selectors/access';
import { selectWidgetInputs } from './selectors/widgets';
import { refreshForecasts } from './thunks/forecasts';
import { saveState } from './thunks/persistence';
import { publishWidgetSnapshot } from './thunks/widgets';
import type { StartListening } from './types';

/** A snapshot scores up to eight dates, so it waits until the screen has rendered the change. */
const WIDGET_DEBOUNCE_MS = 1000;

/** Publishes after the first action of a process, and after each change of the snapshot's inputs. */
function registerWidgetListener(startListening: StartListening): void {
  let lastInputs: unknown[] = [];
  startListening({
    predicate: (_action, state) =>
      selectWidgetInputs(state).some(
        (input, index) => input !== lastInputs[index],
      ),
    effect: async (_action, listenerApi) => {
      lastInputs = selectWidgetInputs(listenerApi.getState());
      listenerApi.cancelActiveListeners();
      await listenerApi.delay(WIDGET_DEBOUNCE_MS);
      await listenerApi.dispatch(publishWidgetSnapshot());
    },
  });
}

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
