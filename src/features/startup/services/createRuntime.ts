import noop from 'lodash/noop';

import type { Services } from '@/device/interfaces/Services';
import { EXPORT_DIRECTORY } from '@/features/backup/services/backupPaths';
import { createDailyBackupListener } from '@/features/backup/services/createDailyBackupListener';
import {
  createImageCleaner,
  type ImageCleaner,
} from '@/features/images/services/createImageCleaner';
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
  imageCleaner: ImageCleaner;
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
  const imageCleaner = createImageCleaner(services.documentFiles, store);
  store.addSaveListener(createSnapshotListener(services));
  store.addSaveListener(createDailyBackupListener(services));
  system.addForegroundListener(store.notifySaveListeners);

  // An earlier process leaves its exports behind, and its drafts if the editor was open.
  services.cacheFiles.deletePath(EXPORT_DIRECTORY).catch(noop);
  services.cacheFiles.deletePath(DRAFT_DIRECTORY).catch(noop);

  return { services, store, reminders, imageCleaner };
}
