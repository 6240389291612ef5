import {
  type NotificationRequest,
  type NotificationRequestInput,
  SchedulableTriggerInputTypes,
} from 'expo-notifications';

import type { ReminderNotification } from '../interfaces/NotificationService';

export const CHANNEL_ID = 'reminders';
export const CATEGORY_ID = 'reminder';
export const ADD_DEPOSIT_ACTION_ID = 'addDeposit';

export function toRequestInput(notification: ReminderNotification): NotificationRequestInput {
  const { identifier, wishId, title, body, date } = notification;
  // iOS lists a date trigger as an interval without its start, so data repeats the time.
  const data = { wishId, timestamp: date.toISOString() };
  return {
    identifier,
    content: { title, body, data, categoryIdentifier: CATEGORY_ID, sound: true },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  };
}

export function toReminderNotification(request: NotificationRequest): ReminderNotification {
  const { title, body, data } = request.content;
  return {
    identifier: request.identifier,
    wishId: String(data?.wishId),
    title: title ?? '',
    body: body ?? '',
    date: new Date(String(data?.timestamp)),
  };
}
