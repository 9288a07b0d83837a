import notifee, {
  AndroidImportance,
  AndroidStyle,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  checkNotifications,
  requestNotifications,
  type NotificationsResponse,
} from 'react-native-permissions';
import { colors } from '../../theme/colors';
import type { Alert, PermissionStatus } from '../../types/alert';
import type { Clock, Notifier } from '../../types/services';
import { createAlertPressSource } from './createAlertPressSource';

const CHANNEL_ID = 'good-conditions';

function convertToPermissionStatus({
  status,
}: NotificationsResponse): PermissionStatus {
  switch (status) {
    case 'granted':
    case 'limited':
      return 'granted';
    case 'denied':
      return 'denied';
    case 'blocked':
    case 'unavailable':
      return 'blocked';
  }
}

/** On Android, Notifee parses each text as HTML, which would alter a name such as `<b>`. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

async function displayAlert(alert: Alert): Promise<void> {
  // A channel of low importance makes no sound. On iOS, a notification without `sound` is silent.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: alert.channelName,
    importance: AndroidImportance.LOW,
    lights: false,
    vibration: false,
  });
  const body = escapeText(alert.body);
  await notifee.displayNotification({
    id: alert.id,
    title: escapeText(alert.title),
    body,
    data: {
      locationId: alert.locationId,
      date: alert.date,
      dateStart: String(alert.dateStart),
    },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: colors.primary,
      pressAction: { id: 'default' },
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
  });
}

async function cancelAlertsAfter(timestamp: number): Promise<void> {
  for (const { notification } of await notifee.getDisplayedNotifications()) {
    if (notification.id && Number(notification.data?.dateStart) > timestamp) {
      await notifee.cancelNotification(notification.id);
    }
  }
}

export function createNotifier(clock: Pick<Clock, 'getNow'>): Notifier {
  return {
    ...createAlertPressSource(),
    getPermissionStatus: async () =>
      convertToPermissionStatus(await checkNotifications()),
    requestPermission: async () =>
      convertToPermissionStatus(await requestNotifications(['alert'])),
    schedule: displayAlert,
    cancel: id => notifee.cancelNotification(id),
    cancelFuture: () => cancelAlertsAfter(clock.getNow()),
  };
}
