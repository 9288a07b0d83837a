import type { Alert } from '../../src/types/alert';
import type { Notifier } from '../../src/types/services';
import type { FakeDevice } from './createFakeDevice';

export function createFakeNotifier(device: FakeDevice): Notifier {
  function removeAlerts(isRemoved: (alert: Alert) => boolean): Promise<void> {
    const { deliveredAlerts } = device.getState();
    device.updateState({
      deliveredAlerts: deliveredAlerts.filter(alert => !isRemoved(alert)),
    });
    return Promise.resolve();
  }

  return {
    getPermissionStatus: () =>
      Promise.resolve(device.getState().notificationPermission),
    requestPermission() {
      const { notificationPermission, notificationAnswer } = device.getState();
      if (notificationPermission === 'denied') {
        device.updateState({ notificationPermission: notificationAnswer });
      }
      return Promise.resolve(device.getState().notificationPermission);
    },
    schedule(alert) {
      const { notifierMode, deliveredAlerts } = device.getState();
      if (notifierMode === 'failing') {
        return Promise.reject(new Error('notifierMode is "failing"'));
      }
      device.updateState({ deliveredAlerts: [...deliveredAlerts, alert] });
      return Promise.resolve();
    },
    cancel: id => removeAlerts(alert => alert.id === id),
    cancelFuture: () =>
      removeAlerts(alert => alert.dateStart > device.getNow()),
    subscribeToAlertPress: device.alertPresses.subscribe,
  };
}
