import type { NotificationService } from '@/device/interfaces/NotificationService';
import type { Services } from '@/device/interfaces/Services';
import type { AppData } from '@/domain/model';
import { WIDGET_DIRECTORY } from '@/domain/snapshot/snapshotPaths';
import { BACKUP_DIRECTORY, EXPORT_DIRECTORY } from '@/features/backup/services/backupPaths';
import { DRAFT_DIRECTORY, IMAGE_DIRECTORY } from '@/features/images/services/imagePaths';
import type { Runtime } from '@/features/startup/services/createRuntime';
import { createSnapshotListener } from '@/features/widgets/services/createSnapshotListener';
import { waitForAllTasks } from '@/store/waitForAllTasks';

async function cancelAllNotifications(notifications: NotificationService): Promise<void> {
  const scheduledNotifications = await notifications.listScheduledNotifications();
  await waitForAllTasks(
    scheduledNotifications.map(({ identifier }) => notifications.cancelNotification(identifier)),
  );
}

async function resetSnapshot(services: Services, data: AppData): Promise<void> {
  const publishSnapshot = createSnapshotListener(services);
  try {
    await services.documentFiles.deletePath(WIDGET_DIRECTORY);
  } finally {
    await publishSnapshot({ data, previousData: null });
  }
}

/**
 * Deletes the stored data and every other copy that the app holds. If storage cannot be cleared,
 * nothing else is touched. Otherwise every deletion is attempted, and any failure rejects.
 */
export async function deleteAllData({ services, store }: Runtime): Promise<void> {
  const { documentFiles, cacheFiles, notifications, system } = services;
  await store.clearData();
  // A listener that is still handling an earlier save could write the old data back to a file.
  await store.waitUntilIdle();
  await waitForAllTasks([
    documentFiles.deletePath(IMAGE_DIRECTORY),
    documentFiles.deletePath(BACKUP_DIRECTORY),
    cacheFiles.deletePath(DRAFT_DIRECTORY),
    cacheFiles.deletePath(EXPORT_DIRECTORY),
    system.clearLibraryCaches(),
    notifications.dismissDeliveredNotifications(),
    // The save listeners have attempted these two, but they do not report failures.
    cancelAllNotifications(notifications),
    resetSnapshot(services, store.state.getState().data),
  ]);
}
