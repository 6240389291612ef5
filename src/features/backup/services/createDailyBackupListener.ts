import type { Services } from '@/device/interfaces/Services';
import { toLocalDate } from '@/domain/dates/localDate';
import type { AppData, LocalDate } from '@/domain/model';
import type { SaveListener } from '@/store/createAppStore';

import { createBackupPath, listBackups, pruneBackups } from './automaticBackups';
import { createBackupText } from './createBackupText';
import { writeImageIndex } from './imageIndex';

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
  await writeImageIndex(documentFiles, path, data);
  await pruneBackups(documentFiles, 'daily');
}

interface DayState {
  date: LocalDate;
  /** The data from before the day's first change; null once it needs no more writing. */
  pendingData: AppData | null;
}

/** Backs up the data that each day's first change replaced. The next change retries a failure. */
export function createDailyBackupListener(services: Services): SaveListener {
  let day: DayState | null = null;
  return async ({ previousData }) => {
    if (!previousData) {
      // This may be Delete all data, after which pendingData must not reach a file.
      day = null;
      return;
    }
    const today = toLocalDate(services.getNow());
    if (day?.date !== today) {
      // Damaged storage can read as empty, and that must not displace a backup that has wishes.
      day = { date: today, pendingData: previousData.wishes.length > 0 ? previousData : null };
    }
    if (!day.pendingData) return;
    await ensureDailyBackup(services, day.pendingData, today);
    day.pendingData = null;
  };
}
