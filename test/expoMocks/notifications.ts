import { Platform } from 'react-native';

const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
const IosAuthorizationStatus = { NOT_DETERMINED: 0, DENIED: 1, AUTHORIZED: 2, PROVISIONAL: 3 };
const { PROVISIONAL, AUTHORIZED, DENIED, NOT_DETERMINED } = IosAuthorizationStatus;

export const IOS_PERMISSIONS = {
  notAsked: {
    status: 'undetermined',
    granted: false,
    canAskAgain: true,
    ios: { status: NOT_DETERMINED },
  },
  allowed: { status: 'granted', granted: true, canAskAgain: true, ios: { status: AUTHORIZED } },
  blocked: { status: 'denied', granted: false, canAskAgain: false, ios: { status: DENIED } },
  provisional: {
    status: 'undetermined',
    granted: false,
    canAskAgain: true,
    ios: { status: PROVISIONAL },
  },
};

export const ANDROID_PERMISSIONS = {
  notAsked: { status: 'denied', granted: false, canAskAgain: true },
  allowed: { status: 'granted', granted: true, canAskAgain: true },
  blocked: { status: 'denied', granted: false, canAskAgain: false },
  turnedOff: { status: 'denied', granted: true, canAskAgain: true },
};

export const PERMISSIONS = Platform.OS === 'ios' ? IOS_PERMISSIONS : ANDROID_PERMISSIONS;

function createSystemState() {
  return {
    permission: PERMISSIONS.notAsked,
    promptResult: PERMISSIONS.allowed,
    handler: null,
    channels: new Map(),
    categories: new Map(),
    /** The library's records, by identifier. */
    requests: new Map(),
    /** The operating system's alarms, by identifier. */
    alarms: new Map(),
    canScheduleExactAlarms: true,
    visibleIdentifiers: new Set(),
    responseListeners: new Set(),
    lastResponse: null,
  };
}

export const notificationSystem = createSystemState();

export function resetNotificationSystem() {
  Object.assign(notificationSystem, createSystemState());
}

/** Fires the alarm while the app is in the foreground. Returns the notification. */
export async function deliverNotification(identifier) {
  const notification = { request: notificationSystem.requests.get(identifier) };
  await notificationsMock.cancelScheduledNotificationAsync(identifier);
  const behavior = await notificationSystem.handler?.handleNotification(notification);
  if (behavior?.shouldShowBanner) notificationSystem.visibleIdentifiers.add(identifier);
  return notification;
}

/** Taps the notification itself, or its action that has buttonTitle. */
export function tapNotification(notification, buttonTitle?) {
  const { identifier, content } = notification.request;
  const action = notificationSystem.categories
    .get(content.categoryIdentifier)
    ?.find((candidate) => candidate.buttonTitle === buttonTitle);
  if (Platform.OS === 'ios' || !action) notificationSystem.visibleIdentifiers.delete(identifier);

  const actionIdentifier = action?.identifier ?? DEFAULT_ACTION_IDENTIFIER;
  const response = { notification, actionIdentifier };
  notificationSystem.lastResponse = response;
  notificationSystem.responseListeners.forEach((listener) => listener(response));
}

async function scheduleNotificationAsync({ identifier, content, trigger }) {
  if (trigger.type !== 'date') throw new Error(`Unsupported trigger type "${trigger.type}"`);
  const seconds = (trigger.date.getTime() - Date.now()) / 1000;
  if (seconds <= 0) {
    if (Platform.OS === 'ios') throw new Error('time interval must be greater than 0');
    await notificationsMock.cancelScheduledNotificationAsync(identifier);
    return identifier;
  }
  notificationSystem.requests.set(identifier, {
    identifier,
    content: JSON.parse(JSON.stringify(content)),
    trigger:
      Platform.OS === 'ios'
        ? { type: 'timeInterval', seconds, repeats: false }
        : { type: 'date', value: trigger.date.getTime(), channelId: trigger.channelId },
  });
  const isExact = notificationSystem.canScheduleExactAlarms;
  notificationSystem.alarms.set(identifier, { date: trigger.date, isExact });
  return identifier;
}

/** Replaces expo-notifications. It follows the package's Swift and Kotlin sources. */
export const notificationsMock = {
  AndroidImportance: { NONE: 2, HIGH: 6 },
  IosAuthorizationStatus,
  SchedulableTriggerInputTypes: { DATE: 'date' },
  scheduleNotificationAsync,
  setNotificationHandler(handler) {
    notificationSystem.handler = handler;
  },
  async setNotificationChannelAsync(channelId, channel) {
    // An app can rename a channel, but only the user can change its importance.
    const { importance } = notificationSystem.channels.get(channelId) ?? channel;
    notificationSystem.channels.set(channelId, { ...channel, importance });
  },
  getNotificationChannelAsync: async (channelId) =>
    notificationSystem.channels.get(channelId) ?? null,
  async setNotificationCategoryAsync(categoryId, actions) {
    notificationSystem.categories.set(categoryId, actions);
  },
  getPermissionsAsync: async () => notificationSystem.permission,
  async requestPermissionsAsync() {
    // Android 13 prompts only after a channel has been created.
    const canPrompt = Platform.OS === 'ios' || notificationSystem.channels.size > 0;
    if (canPrompt && notificationSystem.permission === PERMISSIONS.notAsked) {
      notificationSystem.permission = notificationSystem.promptResult;
    }
    return notificationSystem.permission;
  },
  getAllScheduledNotificationsAsync: async () => [...notificationSystem.requests.values()],
  async cancelScheduledNotificationAsync(identifier) {
    notificationSystem.requests.delete(identifier);
    notificationSystem.alarms.delete(identifier);
  },
  async dismissNotificationAsync(identifier) {
    notificationSystem.visibleIdentifiers.delete(identifier);
  },
  dismissAllNotificationsAsync: async () => notificationSystem.visibleIdentifiers.clear(),
  addNotificationResponseReceivedListener(listener) {
    notificationSystem.responseListeners.add(listener);
    return { remove: () => notificationSystem.responseListeners.delete(listener) };
  },
  getLastNotificationResponse: () => notificationSystem.lastResponse,
  clearLastNotificationResponse() {
    notificationSystem.lastResponse = null;
  },
};
