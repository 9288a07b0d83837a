import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { createEmitter } from '../../../dev/fakes/createEmitter';
import { createBackgroundScheduler } from '../createBackgroundScheduler';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const { configure, finish, registerHeadlessTask } =
  jest.mocked(BackgroundFetch);

function registerJob(os: 'android' | 'ios', job = jest.fn(async () => {})) {
  Platform.OS = os;
  const appOpens = createEmitter();
  const appLifecycle = { subscribeToOpen: appOpens.subscribe };
  createBackgroundScheduler(appLifecycle).registerJob(job);
  return { job, openApp: appOpens.emit };
}

function getFetchCallbacks() {
  const [, onEvent, onTimeout] = configure.mock.calls[0];
  return { onEvent, onTimeout };
}

function runHeadlessTask({ timeout }: { timeout: boolean }) {
  const [task] = registerHeadlessTask.mock.calls[0];
  return task({ taskId: 'headless', timeout });
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  test('an app open requests a run every 6 h, also after termination and reboot', async () => {
    await registerJob('android').openApp();

    expect(configure.mock.calls[0][0]).toEqual({
      minimumFetchInterval: 360,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    });
  });

  test('a headless process does not reschedule the job', async () => {
    registerJob('android');

    await runHeadlessTask({ timeout: false });

    expect(configure).not.toHaveBeenCalled();
  });

  test('a second app open does not reschedule the job', async () => {
    const { openApp } = registerJob('android');

    await openApp();
    await openApp();

    expect(configure).toHaveBeenCalledTimes(1);
  });

  test('runs the job in the headless task', async () => {
    const { job } = registerJob('android');

    await runHeadlessTask({ timeout: false });

    expect(job).toHaveBeenCalledTimes(1);
    expect(finish).toHaveBeenCalledWith('headless');
  });

  test('finishes a headless timeout without running the job', async () => {
    const { job } = registerJob('android');

    await runHeadlessTask({ timeout: true });

    expect(job).not.toHaveBeenCalled();
    expect(finish).toHaveBeenCalledWith('headless');
  });

  test('finishes the task when the job rejects', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const job = jest.fn().mockRejectedValue(new Error('Storage read failed'));
    registerJob('android', job);

    await runHeadlessTask({ timeout: false });

    expect(finish).toHaveBeenCalledWith('headless');
  });
});

describe('on iOS', () => {
  test('subscribes to fetch events without an app open', () => {
    registerJob('ios');

    expect(configure).toHaveBeenCalledTimes(1);
  });

  test('finishes a fetch event only after the job has completed', async () => {
    const { job } = registerJob('ios');

    getFetchCallbacks().onEvent('fetch');

    expect(job).toHaveBeenCalledTimes(1);
    expect(finish).not.toHaveBeenCalled();
    await waitFor(() => expect(finish).toHaveBeenCalledWith('fetch'));
  });

  test('finishes a fetch event at its timeout', () => {
    registerJob('ios');

    getFetchCallbacks().onTimeout?.('fetch');

    expect(finish).toHaveBeenCalledWith('fetch');
  });

  test('logs a warning when Background App Refresh is off', async () => {
    const logWarning = jest.spyOn(console, 'warn').mockImplementation(() => {});
    configure.mockRejectedValueOnce(new Error('1'));

    registerJob('ios');

    await waitFor(() => expect(logWarning).toHaveBeenCalledTimes(1));
  });
});
