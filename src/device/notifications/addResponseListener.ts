import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';

import { ADD_DEPOSIT_ACTION_ID } from './notificationRequest';
import type { ReminderResponse } from '../interfaces/NotificationService';

export function addResponseListener(listener: (response: ReminderResponse) => void): () => void {
  let handledIdentifier: string | null = null;

  function handleResponse({ actionIdentifier, notification }: NotificationResponse): void {
    const { identifier, content } = notification.request;
    const wishId = content.data?.wishId;
    // A tap during start-up can arrive both as the last response and as an event.
    if (typeof wishId !== 'string' || identifier === handledIdentifier) return;
    handledIdentifier = identifier;

    listener({
      wishId,
      action: actionIdentifier === ADD_DEPOSIT_ACTION_ID ? 'addDeposit' : 'open',
    });
    clearLastNotificationResponse();
    // Android keeps a notification visible after a tap on one of its actions.
    void dismissNotificationAsync(identifier);
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
