import { readAllBytes } from '@/device/interfaces/fileContents';
import type { ReadableFile } from '@/device/interfaces/FileStore';
import type { ExportFormat } from '@/device/interfaces/SharingService';
import {
  type FileErrorCode,
  type ImportOptions,
  MAX_IMPORT_BYTE_COUNT,
  type ParsedImport,
} from '@/domain/backup/importResult';
import { parseImportFile } from '@/domain/backup/parseImportFile';

import { ArchiveError, type ArchiveErrorCode } from './archive/archiveFormat';
import { openArchive } from './archive/openArchive';
import { isZipFile } from './archive/readZipDirectory';
import { type VerifiedPhotos, verifyPhotos } from './archive/verifyPhotos';
import { type ProgressReporter, scaleProgress } from './progress';

/** The progress shown during parseImportFile, which is one synchronous call. */
const PARSING_FRACTION = 0.2;

export interface ImportContent extends VerifiedPhotos {
  format: ExportFormat;
  parsed: ParsedImport;
}

export type ReadErrorCode = FileErrorCode | ArchiveErrorCode | 'readFailed';

export type ReadResult =
  { isValid: true; content: ImportContent } | { isValid: false; errorCode: ReadErrorCode };

async function readTextImport(
  file: ReadableFile,
  options: ImportOptions,
  reportProgress: ProgressReporter,
): Promise<ReadResult> {
  if (file.byteCount > MAX_IMPORT_BYTE_COUNT) return { isValid: false, errorCode: 'fileTooLarge' };
  const bytes = await readAllBytes(file);
  await reportProgress(PARSING_FRACTION);
  const parsed = parseImportFile(bytes, options);
  if (!parsed.isValid) return parsed;
  return { isValid: true, content: { format: parsed.format, parsed, photos: [], photoErrors: [] } };
}

async function readArchiveImport(
  file: ReadableFile,
  options: ImportOptions,
  reportProgress: ProgressReporter,
): Promise<ReadResult> {
  const { backupBytes, indexedPhotos } = await openArchive(file);
  await reportProgress(PARSING_FRACTION);
  const parsed = parseImportFile(backupBytes, options);
  if (!parsed.isValid) return parsed;
  const reportPhotoProgress = scaleProgress(reportProgress, PARSING_FRACTION, 1);
  const verifiedPhotos = await verifyPhotos(
    file,
    indexedPhotos,
    parsed.wishes,
    reportPhotoProgress,
  );
  return { isValid: true, content: { format: 'zip', parsed, ...verifiedPhotos } };
}

/** Reads a JSON, CSV or ZIP file, told apart by content. It writes nothing and never rejects. */
export async function readImport(
  file: ReadableFile,
  options: ImportOptions,
  reportProgress: ProgressReporter,
): Promise<ReadResult> {
  try {
    await reportProgress(0);
    const readContent = (await isZipFile(file)) ? readArchiveImport : readTextImport;
    return await readContent(file, options, reportProgress);
  } catch (error) {
    const errorCode = error instanceof ArchiveError ? error.errorCode : 'readFailed';
    return { isValid: false, errorCode };
  }
}
