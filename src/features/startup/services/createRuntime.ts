import noop from 'lodash/noop';

import type { Services } from '@/device/interfaces/Services';
import { createDailyBackupListener } from '@/features/backup/services/createDailyBackupListener';
import { createImageCleanupListener } from '@/features/images/services/createImageCleanupListener';
import { DRAFT_DIRECTORY } from '@/features/images/services/imagePaths';
import {
  createReminderScheduler,
  type ReminderScheduler,
} from '@/features/reminders/services/createReminderScheduler';
import { createSnapshotListener } from '@/features/widgets/services/createSnapshotListener';
import { getDeviceCurrency } from '@/i18n/resolveLocale';
import { type AppStore, createAppStore } from '@/store/createAppStore';

/** The app without its screens. It lives as long as the process. */
export interface Runtime {
  services: Services;
  store: AppStore;
  reminders: ReminderScheduler;
}

/** Connects the store to the side effects of a save. The caller starts it with store.loadData. */
export function createRuntime(services: Services): Runtime {
  const { repository, getNow, createId, system } = services;
  const store = createAppStore({
    repository,
    getNow,
    createId,
    getInitialCurrency: () => getDeviceCurrency(system.getLocales()),
  });
  const reminders = createReminderScheduler(services, store);
  store.addSaveListener(createImageCleanupListener(services.documentFiles));
  store.addSaveListener(createSnapshotListener(services));
  store.addSaveListener(createDailyBackupListener(services));
  system.addForegroundListener(store.notifySaveListeners);

  // A process that ended with the editor open left its drafts behind.
  services.cacheFiles.deletePath(DRAFT_DIRECTORY).catch(noop);

  return { services, store, reminders };
}
