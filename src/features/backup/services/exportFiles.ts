import type { Services } from '@/device/interfaces/Services';
import type { ExportFormat } from '@/device/interfaces/SharingService';
import { serializeCsv } from '@/domain/backup/serializeCsv';
import { toLocalDate } from '@/domain/dates/localDate';
import type { AppData } from '@/domain/model';

import { writeArchive } from './archive/writeArchive';
import { type AutomaticBackup, BACKUP_POLICIES } from './automaticBackups';
import { EXPORT_DIRECTORY } from './backupPaths';
import { createBackupText } from './createBackupText';
import type { ProgressReporter } from './progress';

const COPY_CHUNK_LENGTH = 1_000_000;

/**
 * Deletes the previous export of format and returns the path for the next. An export outlives its
 * share sheet, because on Android the receiving app may read it after the sheet has closed.
 */
async function prepareExportPath(
  { cacheFiles }: Services,
  format: ExportFormat,
  date: Date,
): Promise<string> {
  const fileNames = await cacheFiles.listFiles(EXPORT_DIRECTORY);
  for (const fileName of fileNames.filter((name) => name.endsWith(`.${format}`))) {
    await cacheFiles.deletePath(`${EXPORT_DIRECTORY}/${fileName}`);
  }
  return `${EXPORT_DIRECTORY}/brimful-${toLocalDate(date)}.${format}`;
}

/** Deletes the file at path when it does not reach the share sheet. */
async function shareExport(
  { sharing, cacheFiles }: Services,
  path: string,
  format: ExportFormat,
  reportProgress: ProgressReporter,
): Promise<void> {
  try {
    await reportProgress(1);
    await sharing.shareFile(path, format);
  } catch (error) {
    await cacheFiles.deletePath(path);
    throw error;
  }
}

/** Writes data to the cache directory and opens the share sheet. */
export async function exportData(
  services: Services,
  data: AppData,
  format: ExportFormat,
  reportProgress: ProgressReporter,
): Promise<{ missingPhotoCount: number }> {
  await reportProgress(0);
  const path = await prepareExportPath(services, format, services.getNow());
  let summary = { missingPhotoCount: 0 };
  if (format === 'zip') {
    await services.cacheFiles.streamFile(path, async (appendBytes) => {
      summary = await writeArchive(services, data, appendBytes, reportProgress);
    });
  } else {
    const text = format === 'json' ? createBackupText(services, data) : serializeCsv(data);
    await services.cacheFiles.writeFile(path, text);
  }
  await shareExport(services, path, format, reportProgress);
  return summary;
}

/** Copies backup to the cache directory and opens the share sheet. */
export async function exportAutomaticBackup(
  services: Services,
  { kind, createdAt, file }: AutomaticBackup,
  reportProgress: ProgressReporter,
): Promise<void> {
  const { format } = BACKUP_POLICIES[kind];
  const path = await prepareExportPath(services, format, createdAt);
  await services.cacheFiles.streamFile(path, async (appendBytes) => {
    for (let offset = 0; offset < file.byteCount; offset += COPY_CHUNK_LENGTH) {
      await reportProgress(offset / file.byteCount);
      appendBytes(await file.readBytes(offset, COPY_CHUNK_LENGTH));
    }
  });
  await shareExport(services, path, format, reportProgress);
}
