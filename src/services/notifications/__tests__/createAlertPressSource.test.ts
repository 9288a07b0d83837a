import notifee, { EventType } from '@notifee/react-native';
import { createAlertPressSource } from '../createAlertPressSource';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const TARGET = { locationId: 'solling', date: '2027-10-09' };
const PRESS_DETAIL = {
  notification: { id: 'alert', data: TARGET },
  pressAction: { id: 'default' },
};
const PRESS_EVENT = { type: EventType.PRESS, detail: PRESS_DETAIL };

const notifeeMock = jest.mocked(notifee);
const listener = jest.fn();

async function createSource() {
  const { subscribeToAlertPress } = createAlertPressSource();
  const [emitForegroundEvent] = notifeeMock.onForegroundEvent.mock.calls[0];
  const [emitBackgroundEvent] = notifeeMock.onBackgroundEvent.mock.calls[0];
  await notifee.getInitialNotification();
  return { subscribeToAlertPress, emitForegroundEvent, emitBackgroundEvent };
}

beforeEach(() => {
  jest.clearAllMocks();
  notifeeMock.getInitialNotification.mockResolvedValue(null);
});

test('delivers a press in the foreground', async () => {
  const source = await createSource();
  source.subscribeToAlertPress(listener);

  source.emitForegroundEvent(PRESS_EVENT);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('delivers a background press that precedes the subscription', async () => {
  const source = await createSource();
  await source.emitBackgroundEvent(PRESS_EVENT);

  source.subscribeToAlertPress(listener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('delivers the press that started the app', async () => {
  notifeeMock.getInitialNotification.mockResolvedValue(PRESS_DETAIL);
  const source = await createSource();

  source.subscribeToAlertPress(listener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('delivers a press once when two APIs report it', async () => {
  notifeeMock.getInitialNotification.mockResolvedValue(PRESS_DETAIL);
  const source = await createSource();
  source.subscribeToAlertPress(listener);

  source.emitForegroundEvent(PRESS_EVENT);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not repeat a press for a later subscription', async () => {
  notifeeMock.getInitialNotification.mockResolvedValue(PRESS_DETAIL);
  const source = await createSource();
  const unsubscribe = source.subscribeToAlertPress(jest.fn());
  unsubscribe();

  source.subscribeToAlertPress(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('ignores a dismissal', async () => {
  const source = await createSource();
  source.subscribeToAlertPress(listener);

  source.emitForegroundEvent({ ...PRESS_EVENT, type: EventType.DISMISSED });

  expect(listener).not.toHaveBeenCalled();
});
