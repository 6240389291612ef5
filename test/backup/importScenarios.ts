import type { AppData } from '@/domain/model';
import { applyImport, type ImportMode } from '@/features/backup/services/applyImport';
import type { ProgressReporter } from '@/features/backup/services/progress';
import {
  createServicesWithPhotos,
  exportBytes,
  ignoreProgress,
  PHOTO_DATA,
  readValidContent,
} from '@test/backup/backupFixtures';
import { buildData, buildWish } from '@test/builders';
import { startRuntime, type TestRuntime } from '@test/fakes/startRuntime';

export const REMINDER_AT = '2027-02-01T09:00:00.000Z';
export const TENT_DATA = buildData({
  wishes: [
    buildWish({
      id: 'tent',
      images: ['images/tent.jpg'],
      reminderAt: REMINDER_AT,
      notificationId: 'tent-reminder',
    }),
  ],
});
export const IMPORTED_PHOTO_TEXTS = {
  camera: ['pixels of images/front.jpg', 'pixels of images/back.jpg'],
  bike: ['pixels of images/side.jpg'],
};

export function startWithPhotos(data: AppData) {
  return startRuntime(data, createServicesWithPhotos(data));
}

export async function importFile(
  runtime: TestRuntime,
  source: Parameters<typeof readValidContent>[0],
  mode: ImportMode,
  reportProgress: ProgressReporter = ignoreProgress,
) {
  const result = await applyImport(runtime, await readValidContent(source), mode, reportProgress);
  await runtime.store.waitUntilIdle();
  return result;
}

export async function importPhotoZip(
  runtime: TestRuntime,
  mode: ImportMode,
  reportProgress?: ProgressReporter,
) {
  return importFile(runtime, await exportBytes(PHOTO_DATA, 'zip'), mode, reportProgress);
}

export function captureState({ services, getData }: TestRuntime) {
  return {
    data: getData(),
    storedData: services.repository.data,
    files: new Map(services.documentFiles.files),
    notifications: new Map(services.notifications.scheduled),
  };
}

/** Leaves two backups: the older of TENT_DATA, the newer of PHOTO_DATA. */
export async function startWithFullRotation() {
  const runtime = await startWithPhotos(TENT_DATA);
  await importPhotoZip(runtime, 'replace');
  await importPhotoZip(runtime, 'replace');
  return runtime;
}
