import * as Notifications from 'expo-notifications';

import { addResponseListener } from './addResponseListener';
import {
  ADD_DEPOSIT_ACTION_ID,
  CATEGORY_ID,
  toReminderNotification,
  toRequestInput,
} from './notificationRequest';
import type {
  NotificationPermission,
  NotificationService,
} from '../interfaces/NotificationService';

function toPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  // iOS reports the status "undetermined" for a provisional authorization, which does deliver.
  const isProvisional = response.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  if (response.status === 'granted' || isProvisional) return 'granted';
  // Android reports the status "denied" before the first prompt. Its `granted` covers only the
  // runtime permission, so it can be true while notifications are turned off.
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

export function createNotificationService(): NotificationService {
  // Without a handler, a notification is not shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async registerLabels({ addDepositAction }) {
      await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
        {
          identifier: ADD_DEPOSIT_ACTION_ID,
          buttonTitle: addDepositAction,
          options: { opensAppToForeground: true },
        },
      ]);
    },
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
    async listScheduledNotifications() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(toReminderNotification);
    },
    async scheduleNotification(notification) {
      // For a past date, iOS throws and Android drops the notification.
      if (notification.date.getTime() <= Date.now()) return;
      await Notifications.scheduleNotificationAsync(toRequestInput(notification));
    },
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    dismissDeliveredNotifications: Notifications.dismissAllNotificationsAsync,
    addResponseListener,
    openExactAlarmSettings: null,
  };
}
