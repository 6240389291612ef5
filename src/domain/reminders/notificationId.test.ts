import { buildContext, buildWish } from '@test/builders';

import { renewNotificationId } from './notificationId';

const PAST_REMINDER = { reminderAt: '2027-01-02T09:00:00.000Z' };
const FUTURE_REMINDER = { reminderAt: '2027-02-01T09:00:00.000Z' };
const WEEKLY_REPEAT = { interval: 'weekly', localStart: '2027-01-02T09:00' } as const;

describe('renewNotificationId', () => {
  it.each([
    ['id-1', 'a future reminder', FUTURE_REMINDER],
    ['id-1', 'a past reminder that repeats', { ...PAST_REMINDER, reminderRepeat: WEEKLY_REPEAT }],
    [null, 'a past reminder', PAST_REMINDER],
    [null, 'no reminder', {}],
    [null, 'an owned wish', { ...FUTURE_REMINDER, state: 'owned' }],
  ] as const)('assigns %j for %s', (expected, _description, wishOverrides) => {
    const wish = buildWish({ notificationId: 'previous', ...wishOverrides });
    expect(renewNotificationId(wish, buildContext()).notificationId).toBe(expected);
  });
});
