import { AndroidImportance } from 'expo-notifications';
import { Linking } from 'react-native';

import { buildNotification } from '@test/expoMocks/buildNotification';
import {
  notificationSystem,
  PERMISSIONS,
  resetNotificationSystem,
} from '@test/expoMocks/notifications';

import { createAndroidNotificationService } from './createAndroidNotificationService';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('@test/expoMocks/notifications').notificationsMock,
);

const API_LEVEL = 34;
let service;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetNotificationSystem();
  service = createAndroidNotificationService(API_LEVEL);
  await service.registerLabels({ channelName: 'Reminders', addDepositAction: 'Add deposit' });
});

describe('the channel', () => {
  it('exists before the permission prompt, which needs it', async () => {
    expect(await service.requestPermission()).toBe('granted');
  });

  it('carries scheduled notifications with high importance', async () => {
    await service.scheduleNotification(buildNotification({ identifier: 'a' }));

    const { channelId } = notificationSystem.requests.get('a').trigger;
    expect(notificationSystem.channels.get(channelId).importance).toBe(AndroidImportance.HIGH);
  });

  it('is renamed when the labels change', async () => {
    await service.registerLabels({ channelName: 'Rappels', addDepositAction: 'Ajouter' });

    expect([...notificationSystem.channels.values()]).toMatchObject([{ name: 'Rappels' }]);
  });
});

describe('the permission', () => {
  it('is denied when the prompt is refused permanently', async () => {
    notificationSystem.promptResult = PERMISSIONS.blocked;

    expect(await service.requestPermission()).toBe('denied');
  });

  it('is denied when the user has turned off the channel', async () => {
    notificationSystem.permission = PERMISSIONS.allowed;
    const [channel] = notificationSystem.channels.values();
    channel.importance = AndroidImportance.NONE;

    expect(await service.getPermission()).toBe('denied');
  });
});

describe('listScheduledNotifications after openExactAlarmSettings', () => {
  it('keeps an overdue alarm that the system has delayed', async () => {
    const notification = buildNotification({ identifier: 'a' });
    await service.scheduleNotification(notification);
    await service.openExactAlarmSettings();
    jest.setSystemTime(notification.date.getTime() + 60_000);

    await service.listScheduledNotifications();

    expect(notificationSystem.alarms.has('a')).toBe(true);
  });

  it('sets no alarm on a later call', async () => {
    await service.scheduleNotification(buildNotification({ identifier: 'a' }));
    await service.openExactAlarmSettings();
    await service.listScheduledNotifications();
    const alarm = notificationSystem.alarms.get('a');

    await service.listScheduledNotifications();

    expect(notificationSystem.alarms.get('a')).toBe(alarm);
  });

  it('makes existing alarms exact after the user allows exact alarms', async () => {
    notificationSystem.canScheduleExactAlarms = false;
    await service.scheduleNotification(buildNotification({ identifier: 'a' }));
    await service.openExactAlarmSettings();
    notificationSystem.canScheduleExactAlarms = true;

    await service.listScheduledNotifications();

    expect(notificationSystem.alarms.get('a').isExact).toBe(true);
  });
});

describe('openExactAlarmSettings', () => {
  it('opens "Alarms & reminders" on Android 12', async () => {
    await createAndroidNotificationService(31).openExactAlarmSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  });

  it('is null on Android 11', () => {
    expect(createAndroidNotificationService(30).openExactAlarmSettings).toBeNull();
  });
});
