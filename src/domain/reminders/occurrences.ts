import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import sortBy from 'lodash/sortBy';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

import { parseLocalDate } from '../dates/localDate';
import type { ReminderRepeat, Wish } from '../model';

interface UpcomingReminder {
  identifier: string;
  wish: Wish;
  date: Date;
}

/** iOS keeps at most 64 pending notifications, and not necessarily the soonest. */
const MAX_UPCOMING_REMINDER_COUNT = 60;

const INTERVAL_ARITHMETIC = {
  weekly: { addIntervals: addWeeks, countIntervals: differenceInWeeks },
  monthly: { addIntervals: addMonths, countIntervals: differenceInCalendarMonths },
};

function getNextRepetition({ interval, localStart }: ReminderRepeat, now: Date): Date {
  const { addIntervals, countIntervals } = INTERVAL_ARITHMETIC[interval];
  const [startDate = '', hours, minutes] = localStart.split(/[T:]/);
  const startDay = parseLocalDate(startDate);

  // Each occurrence derives from localStart, so a short month or a DST gap shifts no later one.
  function getOccurrence(index: number): Date {
    const occurrence = addIntervals(startDay, index);
    occurrence.setHours(Number(hours), Number(minutes));
    return occurrence;
  }

  let index = Math.max(0, countIntervals(now, startDay));
  while (getOccurrence(index) <= now) index += 1;
  return getOccurrence(index);
}

/** Returns the first occurrence after now, or null when there is none. */
export function getNextOccurrence(
  { reminderAt, reminderRepeat }: Pick<Wish, 'reminderAt' | 'reminderRepeat'>,
  now: Date,
): Date | null {
  if (reminderAt === null) return null;
  if (reminderRepeat) return getNextRepetition(reminderRepeat, now);
  const date = new Date(reminderAt);
  return date > now ? date : null;
}

function findNextReminder(wish: Wish, now: Date): UpcomingReminder | null {
  const date = wish.state === 'want' ? getNextOccurrence(wish, now) : null;
  if (date === null) return null;

  // notificationId is null for a reminder that is ahead again because the clock was set back.
  const baseIdentifier = wish.notificationId ?? wish.id;
  // The suffix is the instant, so a change of time zone replaces the scheduled occurrences.
  const identifier = wish.reminderRepeat ? `${baseIdentifier}-${date.getTime()}` : baseIdentifier;
  return { identifier, wish, date };
}

function getReminderTime(reminder: UpcomingReminder): number {
  return reminder.date.getTime();
}

/** Returns the soonest 60 occurrences among the wishes in the "want" state, in time order. */
export function listUpcomingReminders(wishes: readonly Wish[], now: Date): UpcomingReminder[] {
  // The queue holds the next occurrence of each wish, so later ones are computed only on demand.
  const queue = sortBy(
    wishes.map((wish) => findNextReminder(wish, now)).filter((reminder) => reminder !== null),
    getReminderTime,
  );
  const reminders: UpcomingReminder[] = [];
  while (reminders.length < MAX_UPCOMING_REMINDER_COUNT) {
    const reminder = queue.shift();
    if (!reminder) break;
    reminders.push(reminder);

    const successor = findNextReminder(reminder.wish, reminder.date);
    if (successor) queue.splice(sortedLastIndexBy(queue, successor, getReminderTime), 0, successor);
  }
  return reminders;
}
