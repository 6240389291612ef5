import type {
  NotificationService,
  ReminderNotification,
} from '@/device/interfaces/NotificationService';
import partition from 'lodash/partition';

import type { SimulatedDevice } from '../simulatedDevice';
import { getPermission, requestPermission } from './permissions';

// Polling follows a changed system clock, and setTimeout overflows after 24 days.
const POLL_INTERVAL_MS = 1_000;

export function createBrowserNotificationService(device: SimulatedDevice): NotificationService {
  const { getState } = device.persistentState;

  async function deliverDueNotifications(): Promise<void> {
    const [dueNotifications, scheduledNotifications] = partition(
      getState().scheduledNotifications,
      ({ date }) => date.getTime() <= Date.now(),
    );
    if (dueNotifications.length === 0) return;
    const isGranted = getPermission(device, 'notifications') === 'granted';
    await device.persistState({
      scheduledNotifications,
      deliveredNotifications: isGranted
        ? [...getState().deliveredNotifications, ...dueNotifications]
        : [],
    });
  }

  function listOtherNotifications(identifier: string): ReminderNotification[] {
    return getState().scheduledNotifications.filter((other) => other.identifier !== identifier);
  }

  setInterval(deliverDueNotifications, POLL_INTERVAL_MS);

  return {
    registerLabels: (labels) =>
      device.persistState({ addDepositActionLabel: labels.addDepositAction }),
    getPermission: async () => getPermission(device, 'notifications'),
    requestPermission: () => requestPermission(device, 'notifications'),
    async listScheduledNotifications() {
      // A notification that became due while the page was closed must not be cancelled as stale.
      await deliverDueNotifications();
      return getState().scheduledNotifications;
    },
    scheduleNotification: (notification) =>
      device.persistState({
        scheduledNotifications: [...listOtherNotifications(notification.identifier), notification],
      }),
    cancelNotification: (identifier) =>
      device.persistState({ scheduledNotifications: listOtherNotifications(identifier) }),
    dismissDeliveredNotifications: () => device.persistState({ deliveredNotifications: [] }),
    addResponseListener(listener) {
      device.responseListeners.add(listener);
      return () => device.responseListeners.delete(listener);
    },
    openExactAlarmSettings: null,
  };
}
