import type { ReminderNotification } from '@/device/interfaces/NotificationService';

export function buildNotification(
  overrides: Partial<ReminderNotification> = {},
): ReminderNotification {
  return {
    identifier: 'notification-1',
    wishId: 'wish-1',
    title: 'Camera',
    body: 'Take another look.',
    date: new Date(Date.now() + 3_600_000),
    ...overrides,
  };
}
