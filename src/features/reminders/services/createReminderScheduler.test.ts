import { addHours } from 'date-fns/addHours';

import type { Change } from '@/domain/change';
import type { WishState } from '@/domain/model';
import { updateSettings } from '@/domain/updateSettings';
import { patchWishes } from '@/domain/wishes/batchChanges';
import { addWish, deleteWishes, editWish, type WishInput } from '@/domain/wishes/wishChanges';
import { getLocalizer } from '@/i18n/localizer';
import { buildData, buildWish, buildWishInput, NOW } from '@test/builders';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { buildDeviceLocale } from '@test/fakes/createFakeSystem';
import { startRuntime } from '@test/fakes/startRuntime';

const ENGLISH = getLocalizer({ language: 'en', formatLocale: 'en-US' });
const GERMAN = getLocalizer({ language: 'de', formatLocale: 'de' });
const REMINDER_DATE = addHours(NOW, 1);
const reminderAt = REMINDER_DATE.toISOString();
const DATA = buildData({ wishes: [buildWish({ reminderAt, notificationId: 'notification-1' })] });

const deleteWish: Change = (data) => deleteWishes(data, ['wish-1']);
const changeTheme: Change = (data) => updateSettings(data, { theme: 'rose' });

function createEdit(overrides: Partial<WishInput>): Change {
  return (data, context) =>
    editWish(data, 'wish-1', buildWishInput({ reminderAt, ...overrides }), context);
}

function createStateChange(state: WishState): Change {
  return (data, context) => patchWishes(data, ['wish-1'], { state }, context);
}

async function startScheduler({ data = DATA, services = createFakeServices() } = {}) {
  const { notifications } = services;
  const runtime = await startRuntime(data, services);
  return { ...runtime, notifications, listScheduled: () => [...notifications.scheduled.values()] };
}

function startWithPermission(permission: 'undetermined' | 'denied') {
  const services = createFakeServices();
  services.notifications.permission = permission;
  return startScheduler({ services });
}

describe('after a saved change', () => {
  it('schedules a new reminder under the notificationId of its wish', async () => {
    const { commitAndWait, getData, listScheduled } = await startScheduler({ data: buildData() });

    await commitAndWait((data, context) =>
      addWish(data, 'wish-1', buildWishInput({ title: 'Bike', reminderAt }), 0, context),
    );

    expect(listScheduled()).toEqual([
      {
        identifier: getData().wishes[0]?.notificationId,
        wishId: 'wish-1',
        title: 'Bike',
        body: ENGLISH.t('notification.body'),
        date: REMINDER_DATE,
      },
    ]);
  });

  it('replaces the notification of an edited wish', async () => {
    const { commitAndWait, listScheduled } = await startScheduler();

    await commitAndWait(createEdit({ title: 'Lens' }));

    expect(listScheduled()).toMatchObject([{ identifier: 'id-1', title: 'Lens' }]);
  });

  it.each([
    ['is deleted', deleteWish],
    ['is owned', createStateChange('owned')],
    ['is let go', createStateChange('letGo')],
    ['loses its reminder', createEdit({ reminderAt: null })],
  ])('cancels the notification of a wish that %s', async (_, change) => {
    const { commitAndWait, listScheduled } = await startScheduler();

    await commitAndWait(change);

    expect(listScheduled()).toEqual([]);
  });

  it('leaves exactly one notification after want, let go, want', async () => {
    const { commitAndWait, listScheduled } = await startScheduler();

    await commitAndWait(createStateChange('letGo'));
    await commitAndWait(createStateChange('want'));

    expect(listScheduled()).toHaveLength(1);
  });

  it('does not schedule an unchanged notification again', async () => {
    const { commitAndWait, notifications } = await startScheduler();
    const scheduleSpy = jest.spyOn(notifications, 'scheduleNotification');

    await commitAndWait(changeTheme);

    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  it('reconciles without writing to the store', async () => {
    const { commitAndWait, services } = await startScheduler();

    await commitAndWait(createEdit({ title: 'Lens' }));

    expect(services.repository.saveCount).toBe(1);
  });
});

describe('as time passes', () => {
  it('rejects a newly chosen time in the past', async () => {
    const { commitAndWait } = await startScheduler();

    const result = await commitAndWait(createEdit({ reminderAt: NOW.toISOString() }));

    expect(result).toEqual({ isSaved: false, errorCode: 'reminderInPast' });
  });

  it('saves another edit of a wish whose reminder has passed, and schedules nothing', async () => {
    const { commitAndWait, listScheduled, services } = await startScheduler();
    services.clock.now = addHours(NOW, 2);

    expect(await commitAndWait(createEdit({ title: 'Lens' }))).toEqual({ isSaved: true });
    expect(listScheduled()).toEqual([]);
  });

  it('keeps a due notification that the system has not delivered yet', async () => {
    const { enterForeground, listScheduled, services } = await startScheduler();
    services.clock.now = addHours(NOW, 2);

    await enterForeground();

    expect(listScheduled()).toHaveLength(1);
  });

  it('refills the soonest 60 on foreground', async () => {
    const dates = Array.from({ length: 70 }, (_, index) => addHours(NOW, index + 1));
    const wishes = dates.map((date, index) =>
      buildWish({ id: `wish-${index}`, reminderAt: date.toISOString() }),
    );
    const { enterForeground, listScheduled, services } = await startScheduler({
      data: buildData({ wishes }),
    });
    services.clock.now = addHours(NOW, 5);
    services.notifications.deliverDueNotifications(services.clock.now);

    await enterForeground();

    expect(listScheduled().map(({ date }) => date)).toEqual(dates.slice(5, 65));
  });
});

describe('permission', () => {
  it('stores a reminder without scheduling it while denied', async () => {
    const { commitAndWait, listScheduled } = await startWithPermission('denied');

    expect(await commitAndWait(createEdit({ title: 'Lens' }))).toEqual({ isSaved: true });
    expect(listScheduled()).toEqual([]);
  });

  it('schedules the stored reminders on return from a grant in system settings', async () => {
    const { enterForeground, listScheduled, notifications } = await startWithPermission('denied');
    notifications.permission = 'granted';

    await enterForeground();

    expect(listScheduled()).toHaveLength(1);
  });

  it('reports a permission revoked in system settings', async () => {
    const { enterForeground, notifications, reminders } = await startScheduler();
    notifications.permission = 'denied';

    await enterForeground();

    expect(reminders.state.getState().permission).toBe('denied');
  });

  it('does not prompt at start-up', async () => {
    const { notifications } = await startWithPermission('undetermined');

    expect(notifications.promptCount).toBe(0);
  });

  it('schedules the stored reminders once the prompt is accepted', async () => {
    const { listScheduled, reminders } = await startWithPermission('undetermined');

    await reminders.requestPermission();

    expect(listScheduled()).toHaveLength(1);
  });

  it('resolves when the prompt fails', async () => {
    const { notifications, reminders } = await startWithPermission('undetermined');
    notifications.failures.failOnce('requestPermission');

    await expect(reminders.requestPermission()).resolves.toBeUndefined();
  });
});

describe('language', () => {
  const chooseGerman: Change = (data) => updateSettings(data, { language: 'de' });

  it('rewrites the text when the setting changes', async () => {
    const { commitAndWait, listScheduled } = await startScheduler();

    await commitAndWait(chooseGerman);

    expect(listScheduled()).toMatchObject([{ body: GERMAN.t('notification.body') }]);
  });

  it('rewrites the text on return from a change of the system language', async () => {
    const { enterForeground, listScheduled, services } = await startScheduler();
    services.system.locales = [buildDeviceLocale({ languageCode: 'de' })];

    await enterForeground();

    expect(listScheduled()).toMatchObject([{ body: GERMAN.t('notification.body') }]);
  });

  it('rewrites a notification whose body differs from the current text', async () => {
    const { enterForeground, listScheduled, notifications } = await startScheduler();
    notifications.scheduled.set('notification-1', { ...listScheduled()[0]!, body: 'Outdated' });

    await enterForeground();

    expect(listScheduled()).toMatchObject([{ body: ENGLISH.t('notification.body') }]);
  });

  it('registers the channel and the action again', async () => {
    const { commitAndWait, notifications } = await startScheduler();
    const registerSpy = jest.spyOn(notifications, 'registerLabels');

    await commitAndWait(chooseGerman);

    expect(registerSpy).toHaveBeenCalledWith({
      channelName: GERMAN.t('notification.channelName'),
      addDepositAction: GERMAN.t('deposit.add'),
    });
  });
});

describe('failures', () => {
  it('keeps the notification when the save fails', async () => {
    const { commitAndWait, listScheduled, services } = await startScheduler();
    services.repository.failures.failOnce('saveData');

    await commitAndWait(deleteWish);

    expect(listScheduled()).toHaveLength(1);
  });

  it('keeps the notification when the next start cannot load the data', async () => {
    const { listScheduled, services } = await startScheduler();
    services.repository.loadErrorCode = 'corrupt';

    const { reminders } = await startScheduler({ services });
    await reminders.requestPermission();

    expect(listScheduled()).toHaveLength(1);
  });

  it('schedules listed notifications again at start-up, in case of a force stop', async () => {
    const { notifications, services } = await startScheduler();
    const scheduleSpy = jest.spyOn(notifications, 'scheduleNotification');

    await startScheduler({ services });

    expect(scheduleSpy).toHaveBeenCalledTimes(1);
  });

  it.each([
    'getPermission',
    'listScheduledNotifications',
    'cancelNotification',
    'scheduleNotification',
  ] as const)('recovers at the next event after %s fails', async (methodName) => {
    const { commitAndWait, listScheduled, notifications } = await startScheduler();
    notifications.failures.failOnce(methodName);
    await commitAndWait(createEdit({ title: 'Lens' }));

    await commitAndWait(changeTheme);

    expect(listScheduled()).toMatchObject([{ title: 'Lens' }]);
  });
});
