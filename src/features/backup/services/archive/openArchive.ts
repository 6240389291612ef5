import { strFromU8 } from 'fflate';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';

import type { ReadableFile } from '@/device/interfaces/FileStore';
import { MAX_IMPORT_BYTE_COUNT } from '@/domain/backup/importResult';

import {
  ArchiveError,
  assertWithinLimit,
  BACKUP_ENTRY_NAME,
  MAX_ARCHIVE_BYTE_COUNT,
  MAX_ARCHIVE_ENTRY_COUNT,
  PHOTO_INDEX_ENTRY_NAME,
  type PhotoIndex,
  photoIndexSchema,
} from './archiveFormat';
import { readZipDirectory, type ZipEntry } from './readZipDirectory';
import { readZipEntry } from './readZipEntry';

export interface IndexedPhoto {
  wishId: string;
  /** Undefined when the ZIP lacks the entry that the photo index names. */
  entry: ZipEntry | undefined;
}

/** Zipping an unpacked directory again puts every entry under that directory's name. */
function findBackupEntry(entries: readonly ZipEntry[]): ZipEntry {
  const candidates = entries.filter(({ name }) => `/${name}`.endsWith(`/${BACKUP_ENTRY_NAME}`));
  const backupEntry = minBy(candidates, ({ name }) => name.length);
  if (!backupEntry) {
    throw new ArchiveError('unrelatedArchive', `Entry "${BACKUP_ENTRY_NAME}" is missing`);
  }
  return backupEntry;
}

async function readPhotoIndex(
  file: ReadableFile,
  entry: ZipEntry | undefined,
): Promise<PhotoIndex> {
  if (!entry)
    throw new ArchiveError('damagedArchive', `Entry "${PHOTO_INDEX_ENTRY_NAME}" is missing`);
  const bytes = await readZipEntry(file, entry, MAX_IMPORT_BYTE_COUNT);
  try {
    return photoIndexSchema.parse(JSON.parse(strFromU8(bytes)));
  } catch {
    throw new ArchiveError('damagedArchive', `Entry "${entry.name}" is not a photo index`);
  }
}

/** Reads the JSON backup of a ZIP and locates its photos. Rejects with an ArchiveError. */
export async function openArchive(
  file: ReadableFile,
): Promise<{ backupBytes: Uint8Array; indexedPhotos: IndexedPhoto[] }> {
  const entries = await readZipDirectory(file);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const backupEntry = findBackupEntry(entries);
  const prefix = backupEntry.name.slice(0, -BACKUP_ENTRY_NAME.length);

  const photoIndex = await readPhotoIndex(file, entriesByName.get(prefix + PHOTO_INDEX_ENTRY_NAME));
  const indexedPhotos = photoIndex.flatMap(({ wishId, entryNames }) =>
    entryNames.map((entryName) => ({ wishId, entry: entriesByName.get(prefix + entryName) })),
  );
  // The index can name one entry many times, and each mention becomes a file.
  const photoByteCount = sumBy(indexedPhotos, ({ entry }) => entry?.byteCount ?? 0);
  assertWithinLimit('The photo count', indexedPhotos.length, MAX_ARCHIVE_ENTRY_COUNT);
  assertWithinLimit('photoByteCount', photoByteCount, MAX_ARCHIVE_BYTE_COUNT);

  return {
    backupBytes: await readZipEntry(file, backupEntry, MAX_IMPORT_BYTE_COUNT),
    indexedPhotos,
  };
}
