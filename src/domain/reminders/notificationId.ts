import type { ChangeContext } from '../change';
import type { Wish } from '../model';
import { getNextOccurrence } from './occurrences';

/**
 * Gives wish a new notificationId if it is in the "want" state with an occurrence ahead, and null
 * otherwise. Either way, reconciling then cancels the notifications of the previous id.
 */
export function renewNotificationId(wish: Wish, context: ChangeContext): Wish {
  const needsNotification = wish.state === 'want' && getNextOccurrence(wish, context.now) !== null;
  const notificationId = needsNotification ? context.createId() : null;
  return notificationId === wish.notificationId ? wish : { ...wish, notificationId };
}
