import type {
  NotificationLabels,
  NotificationPermission,
  NotificationService,
  ReminderNotification,
  ReminderResponse,
} from '@/device/interfaces/NotificationService';

import { createFailureInjector } from './createFailureInjector';

export function createFakeNotifications() {
  const failures = createFailureInjector<keyof NotificationService>();
  const scheduled = new Map<string, ReminderNotification>();
  const responseListeners = new Set<(response: ReminderResponse) => void>();

  const notifications = {
    failures,
    /** The pending notifications, by identifier. */
    scheduled,
    delivered: [] as ReminderNotification[],
    permission: 'granted' as NotificationPermission,
    /** What the user answers when the permission is undetermined and the app prompts. */
    promptResult: 'granted' as NotificationPermission,
    promptCount: 0,
    labels: null as NotificationLabels | null,
    /** The response that launched the app; the first listener receives it. */
    launchResponse: null as ReminderResponse | null,

    deliverDueNotifications(now: Date) {
      for (const notification of scheduled.values()) {
        if (notification.date > now) continue;
        scheduled.delete(notification.identifier);
        notifications.delivered.push(notification);
      }
    },
    /** Simulates a tap on a notification while the app runs. */
    emitResponse(response: ReminderResponse) {
      responseListeners.forEach((listener) => listener(response));
    },

    async registerLabels(labels: NotificationLabels) {
      failures.throwIfFailing('registerLabels');
      notifications.labels = labels;
    },
    async getPermission(): Promise<NotificationPermission> {
      failures.throwIfFailing('getPermission');
      return notifications.permission;
    },
    async requestPermission(): Promise<NotificationPermission> {
      failures.throwIfFailing('requestPermission');
      if (!notifications.labels) throw new Error('requestPermission requires registerLabels');
      if (notifications.permission === 'undetermined') {
        notifications.promptCount += 1;
        notifications.permission = notifications.promptResult;
      }
      return notifications.permission;
    },
    async listScheduledNotifications() {
      failures.throwIfFailing('listScheduledNotifications');
      return [...scheduled.values()];
    },
    async scheduleNotification(notification: ReminderNotification) {
      failures.throwIfFailing('scheduleNotification', notification.identifier);
      if (!notifications.labels) throw new Error('scheduleNotification requires registerLabels');
      scheduled.set(notification.identifier, notification);
    },
    async cancelNotification(identifier: string) {
      failures.throwIfFailing('cancelNotification', identifier);
      scheduled.delete(identifier);
    },
    async dismissDeliveredNotifications() {
      failures.throwIfFailing('dismissDeliveredNotifications');
      notifications.delivered = [];
    },
    addResponseListener(listener: (response: ReminderResponse) => void) {
      const { launchResponse } = notifications;
      notifications.launchResponse = null;
      responseListeners.add(listener);
      if (launchResponse) listener(launchResponse);
      return () => void responseListeners.delete(listener);
    },
    openExactAlarmSettings: null as NotificationService['openExactAlarmSettings'],
  };
  return notifications;
}
