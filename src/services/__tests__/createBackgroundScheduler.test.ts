import { waitFor } from '@testing-library/react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { createBackgroundScheduler } from '../createBackgroundScheduler';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const { configure, finish, registerHeadlessTask } =
  jest.mocked(BackgroundFetch);

function registerJob(job = jest.fn(async () => {})) {
  createBackgroundScheduler().registerJob(job);
  const [config, onEvent, onTimeout] = configure.mock.calls[0];
  const [runHeadlessTask] = registerHeadlessTask.mock.calls[0];
  return { job, config, onEvent, onTimeout, runHeadlessTask };
}

beforeEach(() => jest.clearAllMocks());

test('requests a run every 6 h, also after termination and reboot', () => {
  expect(registerJob().config).toEqual({
    minimumFetchInterval: 360,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('finishes a fetch event only after the job has completed', async () => {
  const { job, onEvent } = registerJob();

  onEvent('fetch');

  expect(job).toHaveBeenCalledTimes(1);
  expect(finish).not.toHaveBeenCalled();
  await waitFor(() => expect(finish).toHaveBeenCalledWith('fetch'));
});

test('finishes a fetch event at its timeout', () => {
  registerJob().onTimeout?.('fetch');

  expect(finish).toHaveBeenCalledWith('fetch');
});

test('runs the job in the headless task', async () => {
  const { job, runHeadlessTask } = registerJob();

  await runHeadlessTask({ taskId: 'headless', timeout: false });

  expect(job).toHaveBeenCalledTimes(1);
  expect(finish).toHaveBeenCalledWith('headless');
});

test('finishes a headless timeout without running the job', async () => {
  const { job, runHeadlessTask } = registerJob();

  await runHeadlessTask({ taskId: 'headless', timeout: true });

  expect(job).not.toHaveBeenCalled();
  expect(finish).toHaveBeenCalledWith('headless');
});

test('finishes the task when the job rejects', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const job = jest.fn().mockRejectedValue(new Error('Storage read failed'));

  await registerJob(job).runHeadlessTask({
    taskId: 'headless',
    timeout: false,
  });

  expect(finish).toHaveBeenCalledWith('headless');
});

test('logs a warning when Background App Refresh is off', async () => {
  const logWarning = jest.spyOn(console, 'warn').mockImplementation(() => {});
  configure.mockRejectedValueOnce(new Error('1'));

  registerJob();

  await waitFor(() => expect(logWarning).toHaveBeenCalledTimes(1));
});
