import type { Services } from '@/device/interfaces/Services';
import { serializeJsonBackup } from '@/domain/backup/serializeJsonBackup';
import type { AppData } from '@/domain/model';

/** Returns the JSON backup of data, with the current time and app version. */
export function createBackupText({ getNow, system }: Services, data: AppData): string {
  return serializeJsonBackup(data, { now: getNow(), appVersion: system.appVersion });
}
