import differenceBy from 'lodash/differenceBy';

import type { ReminderNotification } from '@/device/interfaces/NotificationService';
import type { Wish } from '@/domain/model';
import { listUpcomingReminders } from '@/domain/reminders/occurrences';
import { getWishesById } from '@/domain/wishes/wishIndex';

interface PlanInput {
  wishes: readonly Wish[];
  scheduledNotifications: readonly ReminderNotification[];
  body: string;
  now: Date;
}

interface NotificationPlan {
  expectedNotifications: ReminderNotification[];
  staleIdentifiers: string[];
  missingNotifications: ReminderNotification[];
}

function getComparisonKey({ identifier, wishId, title, body, date }: ReminderNotification): string {
  return JSON.stringify([identifier, wishId, title, body, date.getTime()]);
}

/** Android can deliver an alarm an hour late; cancelling it meanwhile would lose the reminder. */
function isAwaitingDelivery(notification: ReminderNotification, input: PlanInput): boolean {
  if (notification.date > input.now) return false;
  const notificationId = getWishesById(input.wishes).get(notification.wishId)?.notificationId;
  return !!notificationId && notification.identifier.startsWith(notificationId);
}

/** A notification whose text or date changed is both stale and missing. */
export function planNotifications(input: PlanInput): NotificationPlan {
  const { wishes, scheduledNotifications, body, now } = input;
  const expectedNotifications = listUpcomingReminders(wishes, now).map(
    ({ identifier, wish, date }) => ({
      identifier,
      wishId: wish.id,
      title: wish.title,
      body,
      date,
    }),
  );
  return {
    expectedNotifications,
    staleIdentifiers: differenceBy(scheduledNotifications, expectedNotifications, getComparisonKey)
      .filter((notification) => !isAwaitingDelivery(notification, input))
      .map((notification) => notification.identifier),
    missingNotifications: differenceBy(
      expectedNotifications,
      scheduledNotifications,
      getComparisonKey,
    ),
  };
}
