import type { AppThunk } from '../types';
import { pruneSentAlerts, sendDueAlert } from './alerts';
import { updateClock } from './clock';
import { checkEntitlement } from './entitlement';
import { refreshForecasts } from './forecasts';
import { saveState } from './persistence';
import { publishWidgetSnapshot } from './widgets';

/** Milliseconds from the job's start. The system allows the job 30 s, and a request can take 10 s. */
const DEADLINES_MS = {
  entitlement: 6_000,
  requestStart: 15_000,
  refresh: 25_000,
  alert: 27_000,
  widgets: 28_000,
};

/** The timeout of a step that starts after its deadline, as it does after the process was suspended. */
const MIN_STEP_TIMEOUT_MS = 1_000;

/** Resolves when `runTask` settles or throws, or after `timeoutMs`. A timeout does not cancel the task. */
function waitUntilSettled(
  runTask: () => Promise<void>,
  timeoutMs: number,
): Promise<void> {
  return new Promise(resolve => {
    const timeoutId = setTimeout(resolve, timeoutMs);
    function stopWaiting(): void {
      clearTimeout(timeoutId);
      resolve();
    }
    Promise.resolve().then(runTask).then(stopWaiting, stopWaiting);
  });
}

/** A step that fails or misses its deadline does not stop the later ones; the next run repeats it. */
export function runBackgroundJob(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { clock }) => {
    const startTime = clock.getNow();

    function runStep(
      step: AppThunk<Promise<void>>,
      deadlineMs: number,
    ): Promise<void> {
      const remainingMs = startTime + deadlineMs - clock.getNow();
      const timeoutMs = Math.max(remainingMs, MIN_STEP_TIMEOUT_MS);
      return waitUntilSettled(() => dispatch(step), timeoutMs);
    }

    dispatch(updateClock());
    await runStep(checkEntitlement(), DEADLINES_MS.entitlement);
    await runStep(
      refreshForecasts(startTime + DEADLINES_MS.requestStart),
      DEADLINES_MS.refresh,
    );
    dispatch(pruneSentAlerts());
    await runStep(sendDueAlert(), DEADLINES_MS.alert);
    await runStep(publishWidgetSnapshot(), DEADLINES_MS.widgets);
    await dispatch(saveState());
  };
}
