import type { Services } from '@/device/interfaces/Services';
import { toLocalDate } from '@/domain/dates/localDate';
import type { AppData, LocalDate } from '@/domain/model';
import type { SaveListener } from '@/store/createAppStore';

import { createBackupPath, listBackups, pruneBackups } from './automaticBackups';
import { createBackupText } from './createBackupText';

async function ensureDailyBackup(
  services: Services,
  data: AppData,
  date: LocalDate,
): Promise<void> {
  const { documentFiles } = services;
  const backups = await listBackups(documentFiles, 'daily');
  if (backups.some(({ createdAt }) => toLocalDate(createdAt) === date)) return;
  const path = await createBackupPath(services, 'daily', data);
  await documentFiles.writeFile(path, createBackupText(services, data));
  await pruneBackups(documentFiles, 'daily');
}

/** Backs up the data that each day's first change replaced. The next change retries a failure. */
export function createDailyBackupListener(services: Services): SaveListener {
  let lastHandledDate: LocalDate | null = null;
  return async ({ previousData }) => {
    if (!previousData) {
      // This may be Delete all data, which also removes today's backup.
      lastHandledDate = null;
      return;
    }
    const today = toLocalDate(services.getNow());
    if (today === lastHandledDate) return;
    // Damaged storage can read as empty, and that must not displace a backup that has wishes.
    if (previousData.wishes.length > 0) await ensureDailyBackup(services, previousData, today);
    lastHandledDate = today;
  };
}
