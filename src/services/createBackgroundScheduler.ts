import BackgroundFetch, {
  type BackgroundFetchConfig,
} from 'react-native-background-fetch';
import type { BackgroundScheduler } from '../types/services';

const JOB_INTERVAL_MINUTES = 6 * 60;

/** The job requires no network, because it also selects alerts from the cached forecast. */
const FETCH_CONFIG: BackgroundFetchConfig = {
  minimumFetchInterval: JOB_INTERVAL_MINUTES,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

function registerJob(job: () => Promise<void>): void {
  async function runTask(taskId: string): Promise<void> {
    try {
      await job();
    } catch (error) {
      console.error(`Background task "${taskId}" failed`, error);
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(taskId);
    }
  });

  // On iOS, `configure` rejects when the user has turned off Background App Refresh.
  BackgroundFetch.configure(
    FETCH_CONFIG,
    taskId => void runTask(taskId),
    taskId => BackgroundFetch.finish(taskId),
  ).catch((error: unknown) => {
    console.warn('BackgroundFetch.configure failed', error);
  });
}

export function createBackgroundScheduler(): BackgroundScheduler {
  return { registerJob };
}
