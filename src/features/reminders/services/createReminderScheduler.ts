import noop from 'lodash/noop';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationPermission } from '@/device/interfaces/NotificationService';
import type { Services } from '@/device/interfaces/Services';
import type { AppData } from '@/domain/model';
import { getLocalizer, type Localizer } from '@/i18n/localizer';
import { resolveLocale } from '@/i18n/resolveLocale';
import type { AppStore } from '@/store/createAppStore';
import { createSerialQueue } from '@/store/createSerialQueue';

import { planNotifications } from './planNotifications';

interface ReminderState {
  permission: NotificationPermission;
}

export interface ReminderScheduler {
  state: StoreApi<ReminderState>;
  /** Prompts when the system still allows it, then reconciles. Never rejects. */
  requestPermission(): Promise<void>;
}

/** Keeps the scheduled notifications equal to the reminders that store has saved. */
export function createReminderScheduler(services: Services, store: AppStore): ReminderScheduler {
  const { notifications, system } = services;
  const state = createStore<ReminderState>(() => ({ permission: 'undetermined' }));
  const queue = createSerialQueue();
  let savedData: AppData | null = null;
  let registeredLocalizer: Localizer | null = null;
  let hasScheduled = false;

  function resolveLocalizer({ settings }: AppData): Localizer {
    return getLocalizer(resolveLocale(settings.language, system.getLocales()));
  }

  async function registerLabels(localizer: Localizer): Promise<void> {
    if (localizer === registeredLocalizer) return;
    await notifications.registerLabels({
      channelName: localizer.t('notification.channelName'),
      addDepositAction: localizer.t('deposit.add'),
    });
    registeredLocalizer = localizer;
  }

  async function refreshPermission(): Promise<NotificationPermission> {
    const permission = await notifications.getPermission();
    if (permission !== state.getState().permission) state.setState({ permission });
    return permission;
  }

  /** Starts from the system's own list, so the next call repairs whatever fails in this one. */
  async function reconcileNotifications(): Promise<void> {
    if (!savedData) return;
    const { wishes } = savedData;
    const localizer = resolveLocalizer(savedData);
    const permission = await refreshPermission();
    const { expectedNotifications, staleIdentifiers, missingNotifications } = planNotifications({
      wishes,
      scheduledNotifications: await notifications.listScheduledNotifications(),
      body: localizer.t('notification.body'),
      now: services.getNow(),
    });
    await Promise.allSettled(
      staleIdentifiers.map((identifier) => notifications.cancelNotification(identifier)),
    );
    if (permission !== 'granted') return;
    await registerLabels(localizer);
    // Android drops the alarms of a force-stopped app but still lists their notifications.
    const unscheduled = hasScheduled ? missingNotifications : expectedNotifications;
    hasScheduled = true;
    await Promise.allSettled(
      unscheduled.map((notification) => notifications.scheduleNotification(notification)),
    );
  }

  async function promptAndReconcile(): Promise<void> {
    if ((await refreshPermission()) === 'undetermined') {
      await registerLabels(resolveLocalizer(store.state.getState().data));
      state.setState({ permission: await notifications.requestPermission() });
    }
    await reconcileNotifications();
  }

  store.addSaveListener(({ data }) => {
    savedData = data;
    return queue.enqueueTask(reconcileNotifications);
  });
  // The first screen needs the permission before the first save event arrives.
  queue.enqueueTask(refreshPermission).catch(noop);

  return { state, requestPermission: () => queue.enqueueTask(promptAndReconcile).catch(noop) };
}
