import notifee, { AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  checkNotifications,
  requestNotifications,
} from 'react-native-permissions';
import type { Alert } from '../../../types/alert';
import { createNotifier } from '../createNotifier';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const NOW = Date.parse('2027-10-09T13:48:00Z');
const ALERT: Alert = {
  id: 'solling-2027-10-09',
  locationId: 'solling',
  date: '2027-10-09',
  dateStart: 1823032800000,
  title: 'Saturday looks good: 92',
  body: 'Solling North, best 07:00–08:10.',
  channelName: 'Good conditions',
};

const notifier = createNotifier({ getNow: () => NOW });

async function scheduleAlert(overrides: Partial<Alert> = {}) {
  await notifier.schedule({ ...ALERT, ...overrides });
  const [channel] = jest.mocked(notifee.createChannel).mock.calls[0];
  const [notification] = jest.mocked(notifee.displayNotification).mock.calls[0];
  return { channel, notification };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
] as const)('maps the status "%s" to "%s"', async (status, expectedStatus) => {
  jest.mocked(checkNotifications).mockResolvedValue({ status, settings: {} });

  expect(await notifier.getPermissionStatus()).toBe(expectedStatus);
});

test('requests no permission for sounds or badges', async () => {
  await notifier.requestPermission();

  expect(requestNotifications).toHaveBeenCalledWith(['alert']);
});

test('displays the alert with its target as string data', async () => {
  const { notification } = await scheduleAlert();

  expect(notification).toMatchObject({
    id: ALERT.id,
    title: ALERT.title,
    body: ALERT.body,
    data: {
      locationId: 'solling',
      date: '2027-10-09',
      dateStart: '1823032800000',
    },
  });
});

test('uses a channel without sound or vibration', async () => {
  const { channel, notification } = await scheduleAlert();

  expect(channel).toMatchObject({
    id: notification.android?.channelId,
    importance: AndroidImportance.LOW,
    vibration: false,
  });
});

test('opens the app on a press', async () => {
  const { notification } = await scheduleAlert();

  expect(notification.android?.pressAction).toEqual({ id: 'default' });
});

test.each([
  ['android', '&lt;b>&amp;"'],
  ['ios', '<b>&"'],
] as const)('on %s, passes the body <b>&" as %s', async (os, expectedBody) => {
  Platform.OS = os;

  const { notification } = await scheduleAlert({ body: '<b>&"' });

  expect(notification.body).toBe(expectedBody);
});

test('cancels an alert by its id', async () => {
  await notifier.cancel(ALERT.id);

  expect(notifee.cancelNotification).toHaveBeenCalledWith(ALERT.id);
});

test('cancelFuture removes only the alerts whose date has not started', async () => {
  (notifee.getDisplayedNotifications as jest.Mock).mockResolvedValue([
    { notification: { id: 'today', data: { dateStart: String(NOW) } } },
    { notification: { id: 'tomorrow', data: { dateStart: String(NOW + 1) } } },
    { notification: { id: 'groupSummary' } },
  ]);

  await notifier.cancelFuture();

  expect(jest.mocked(notifee.cancelNotification).mock.calls).toEqual([
    ['tomorrow'],
  ]);
});
