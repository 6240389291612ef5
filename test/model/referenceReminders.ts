import type { Model, ModelWish } from './referenceModel';

export const SCHEDULED_LIMIT = 60;
const WEEK_MS = 7 * 24 * 60 * 60 * 1_000;

/** The simulation runs in UTC, so local time needs no conversion. */
function getOccurrenceTime(start: Date, interval: 'weekly' | 'monthly', index: number) {
  if (interval === 'weekly') return start.getTime() + index * WEEK_MS;
  const year = start.getUTCFullYear();
  const month = start.getUTCMonth() + index;
  const day = Math.min(start.getUTCDate(), new Date(Date.UTC(year, month + 1, 0)).getUTCDate());
  return Date.UTC(year, month, day, start.getUTCHours(), start.getUTCMinutes());
}

function listFutureTimes({ state, reminderAt, repeatInterval }: ModelWish, now: Date) {
  if (state !== 'want' || reminderAt === null) return [];
  const start = new Date(reminderAt);
  if (repeatInterval === null) return start > now ? [start.getTime()] : [];

  const times: number[] = [];
  for (let index = 0; times.length < SCHEDULED_LIMIT; index += 1) {
    const time = getOccurrenceTime(start, repeatInterval, index);
    if (time > now.getTime()) times.push(time);
  }
  return times;
}

/** Returns up to SCHEDULED_LIMIT future occurrences of each wish, in time order. */
export function listFutureReminders(model: Model, now: Date) {
  return model.wishes
    .flatMap((wish) => listFutureTimes(wish, now).map((time) => ({ wish, time })))
    .sort((left, right) => left.time - right.time);
}
