import {
  AppState,
  DeviceEventEmitter,
  Platform,
  type AppStateStatus,
} from 'react-native';
import { createAppLifecycle } from '../createAppLifecycle';

function subscribeInState(os: 'android' | 'ios', state: AppStateStatus) {
  Platform.OS = os;
  AppState.currentState = state;
  const listener = jest.fn();
  const unsubscribe = createAppLifecycle().subscribeToOpen(listener);
  return { listener, unsubscribe };
}

function emitStates(...states: AppStateStatus[]): void {
  states.forEach(state => DeviceEventEmitter.emit('change', state));
}

beforeEach(() => {
  DeviceEventEmitter.removeAllListeners();
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) =>
      DeviceEventEmitter.addListener(type, listener),
    );
});

test('reports an open at once in the foreground', () => {
  const { listener } = subscribeInState('ios', 'active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports one open when the active state is repeated', () => {
  const { listener } = subscribeInState('android', 'active');

  emitStates('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports no open for a launch in the background', () => {
  const { listener } = subscribeInState('ios', 'background');

  expect(listener).not.toHaveBeenCalled();
});

test.each(['android', 'ios'] as const)(
  'reports the first foreground after a background launch on %s',
  os => {
    const { listener } = subscribeInState(os, 'background');

    emitStates('active');

    expect(listener).toHaveBeenCalledTimes(1);
  },
);

test('reports a return from the background on iOS', () => {
  const { listener } = subscribeInState('ios', 'active');

  emitStates('inactive', 'background', 'active');

  expect(listener).toHaveBeenCalledTimes(2);
});

test('ignores a system dialog on iOS', () => {
  const { listener } = subscribeInState('ios', 'active');

  emitStates('inactive', 'active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a return after the activity stopped on Android', () => {
  const { listener } = subscribeInState('android', 'active');

  emitStates('background');
  DeviceEventEmitter.emit('mainActivityDidStop');
  emitStates('active');

  expect(listener).toHaveBeenCalledTimes(2);
});

test('ignores a system dialog on Android, which only pauses the activity', () => {
  const { listener } = subscribeInState('android', 'active');

  emitStates('background', 'active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports no open after unsubscribe', () => {
  const { listener, unsubscribe } = subscribeInState('ios', 'background');

  unsubscribe();
  emitStates('active');

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
] as const)(
  'in the state "%s", isInForeground is %s',
  (state, expectedResult) => {
    AppState.currentState = state;

    expect(createAppLifecycle().isInForeground()).toBe(expectedResult);
  },
);
