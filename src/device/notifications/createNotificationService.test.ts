import { buildNotification } from '@test/expoMocks/buildNotification';
import {
  ANDROID_PERMISSIONS,
  deliverNotification,
  IOS_PERMISSIONS,
  notificationSystem,
  resetNotificationSystem,
} from '@test/expoMocks/notifications';

import { createNotificationService } from './createNotificationService';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('@test/expoMocks/notifications').notificationsMock,
);

let service;

beforeEach(() => {
  resetNotificationSystem();
  service = createNotificationService();
});

describe('getPermission', () => {
  it.each([
    ['notAsked', 'undetermined'],
    ['allowed', 'granted'],
    ['provisional', 'granted'],
    ['blocked', 'denied'],
  ])('maps the iOS response %s to %s', async (responseName, expectedPermission) => {
    notificationSystem.permission = IOS_PERMISSIONS[responseName];

    expect(await service.getPermission()).toBe(expectedPermission);
  });

  it.each([
    ['notAsked', 'undetermined'],
    ['allowed', 'granted'],
    ['turnedOff', 'denied'],
    ['blocked', 'denied'],
  ])('maps the Android response %s to %s', async (responseName, expectedPermission) => {
    notificationSystem.permission = ANDROID_PERMISSIONS[responseName];

    expect(await service.getPermission()).toBe(expectedPermission);
  });
});

describe('scheduleNotification', () => {
  it('sets an alarm for date under identifier', async () => {
    const notification = buildNotification();

    await service.scheduleNotification(notification);

    expect(notificationSystem.alarms.get(notification.identifier).date).toEqual(notification.date);
  });

  it('ignores a date that has passed', async () => {
    await service.scheduleNotification(buildNotification({ date: new Date(Date.now() - 1) }));

    expect(notificationSystem.alarms.size).toBe(0);
  });

  it('shows the notification while the app is in the foreground', async () => {
    await service.scheduleNotification(buildNotification({ identifier: 'a' }));

    await deliverNotification('a');

    expect(notificationSystem.visibleIdentifiers).toContain('a');
  });
});

describe('listScheduledNotifications', () => {
  it('returns every field that was scheduled', async () => {
    const notification = buildNotification();
    await service.scheduleNotification(notification);

    expect(await service.listScheduledNotifications()).toEqual([notification]);
  });
});

describe('cancelNotification', () => {
  it('removes only the alarm of identifier', async () => {
    await service.scheduleNotification(buildNotification({ identifier: 'a' }));
    await service.scheduleNotification(buildNotification({ identifier: 'b' }));

    await service.cancelNotification('a');

    expect([...notificationSystem.alarms.keys()]).toEqual(['b']);
  });
});

describe('dismissDeliveredNotifications', () => {
  it('removes the visible notifications', async () => {
    await service.scheduleNotification(buildNotification({ identifier: 'a' }));
    await deliverNotification('a');

    await service.dismissDeliveredNotifications();

    expect(notificationSystem.visibleIdentifiers.size).toBe(0);
  });
});
