import { Platform } from 'react-native';
import BackgroundFetch, {
  type BackgroundFetchConfig,
} from 'react-native-background-fetch';
import type { AppLifecycle, BackgroundScheduler } from '../types/services';

const JOB_INTERVAL_MINUTES = 6 * 60;

/** The job requires no network, because it also selects alerts from the cached forecast. */
const FETCH_CONFIG: BackgroundFetchConfig = {
  minimumFetchInterval: JOB_INTERVAL_MINUTES,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

type Job = () => Promise<void>;

async function runTask(job: Job, taskId: string): Promise<void> {
  try {
    await job();
  } catch (error) {
    console.error(`Background task "${taskId}" failed`, error);
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

function registerHeadlessTask(job: Job): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(job, taskId);
    }
  });
}

function scheduleJob(job: Job): void {
  // On iOS, `configure` rejects when the user has turned off Background App Refresh.
  BackgroundFetch.configure(
    FETCH_CONFIG,
    taskId => void runTask(job, taskId),
    taskId => BackgroundFetch.finish(taskId),
  ).catch((error: unknown) => {
    console.warn('BackgroundFetch.configure failed', error);
  });
}

export function createBackgroundScheduler(
  appLifecycle: Pick<AppLifecycle, 'subscribeToOpen'>,
): BackgroundScheduler {
  function scheduleJobAtFirstOpen(job: Job): void {
    let isScheduled = false;
    appLifecycle.subscribeToOpen(() => {
      if (!isScheduled) {
        isScheduled = true;
        scheduleJob(job);
      }
    });
  }

  return {
    registerJob(job) {
      if (Platform.OS === 'android') {
        registerHeadlessTask(job);
        // `configure` cancels a running job and restarts the interval, so a process that Android
        // starts for the job or for a widget update must not call it.
        scheduleJobAtFirstOpen(job);
      } else {
        // A background launch receives its task only after `configure`.
        scheduleJob(job);
      }
    },
  };
}
