import { selectAccessibleDates } from './selectors/access';
import { selectDayForecast } from './selectors/scores';
import { selectDefaultLocation } from './selectors/selection';
import { selectWidgetInputs } from './selectors/widgets';
import { publishWidgetSnapshot } from './thunks/widgets';
import type { RootState, StartListening } from './types';

/** A snapshot scores up to eight dates, so it waits until the screen has rendered the change. */
const WIDGET_DEBOUNCE_MS = 1000;

/** Memoizes the scores of one date per task, so that a snapshot does not block the JavaScript thread. */
async function precomputeScores(
  state: RootState,
  waitForNextTask: () => Promise<void>,
): Promise<void> {
  const location = selectDefaultLocation(state);
  if (!location) {
    return;
  }
  for (const date of selectAccessibleDates(state, location)) {
    selectDayForecast(state, location, date);
    await waitForNextTask();
  }
}

/** Publishes after the first action of a process, and after each change of the snapshot's inputs. */
export function registerWidgetListener(startListening: StartListening): void {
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
      await precomputeScores(listenerApi.getState(), () =>
        listenerApi.delay(0),
      );
      await listenerApi.dispatch(publishWidgetSnapshot());
    },
  });
}
