/** `undetermined` means that the system can still prompt. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface ReminderNotification {
  identifier: string;
  wishId: string;
  title: string;
  body: string;
  date: Date;
}

export interface NotificationLabels {
  channelName: string;
  addDepositAction: string;
}

export interface ReminderResponse {
  wishId: string;
  action: 'open' | 'addDeposit';
}

export interface NotificationService {
  /** Registers the Android channel and the action. Call it before prompting or scheduling. */
  registerLabels(labels: NotificationLabels): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listScheduledNotifications(): Promise<ReminderNotification[]>;
  scheduleNotification(notification: ReminderNotification): Promise<void>;
  cancelNotification(identifier: string): Promise<void>;
  dismissDeliveredNotifications(): Promise<void>;
  /** Also delivers, once, the response that launched the app. Returns the unsubscribe function. */
  addResponseListener(listener: (response: ReminderResponse) => void): () => void;
  /** Opens "Alarms & reminders". Null where the system has no such setting. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
