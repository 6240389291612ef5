import type { AppData } from '../model';

export const BACKUP_FORMAT = 'wishlist-backup';
export const BACKUP_VERSION = 1;

/** Writes every record and the settings. Images and notification ids belong to one device. */
export function serializeJsonBackup(
  data: AppData,
  { now, appVersion }: { now: Date; appVersion: string },
): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    appVersion,
    exportedAt: now.toISOString(),
    settings: data.settings,
    categories: data.categories,
    wishes: data.wishes.map((wish) => ({ ...wish, images: [], notificationId: null })),
    deposits: data.deposits,
  });
}
