import {
  AndroidImportance,
  getNotificationChannelAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Linking } from 'react-native';

import type {
  NotificationPermission,
  NotificationService,
} from '../interfaces/NotificationService';
import { createNotificationService } from '../notifications/createNotificationService';
import { CHANNEL_ID } from '../notifications/notificationRequest';

const EXACT_ALARM_MIN_API_LEVEL = 31;

/** The user can turn off the channel while the app keeps its permission. */
async function applyChannelSetting(
  permission: NotificationPermission,
): Promise<NotificationPermission> {
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE ? 'denied' : permission;
}

export function createAndroidNotificationService(apiLevel: number): NotificationService {
  const service = createNotificationService();
  // Allowing exact alarms does not change the alarms that are already set. They are set again when
  // the app lists them on its return to the foreground.
  let areAlarmsStale = false;

  async function openExactAlarmSettings(): Promise<void> {
    await Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
    areAlarmsStale = true;
  }

  return {
    ...service,
    async registerLabels(labels) {
      await setNotificationChannelAsync(CHANNEL_ID, {
        name: labels.channelName,
        importance: AndroidImportance.HIGH,
      });
      await service.registerLabels(labels);
    },
    getPermission: async () => applyChannelSetting(await service.getPermission()),
    requestPermission: async () => applyChannelSetting(await service.requestPermission()),
    async listScheduledNotifications() {
      const notifications = await service.listScheduledNotifications();
      if (areAlarmsStale) {
        await Promise.all(notifications.map(service.scheduleNotification));
        areAlarmsStale = false;
      }
      return notifications;
    },
    openExactAlarmSettings: apiLevel >= EXACT_ALARM_MIN_API_LEVEL ? openExactAlarmSettings : null,
  };
}
