import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import sumBy from 'lodash/sumBy';

import { readAllBytes } from '@/device/interfaces/fileContents';
import type { AppendBytes } from '@/device/interfaces/FileStore';
import type { Services } from '@/device/interfaces/Services';
import { MAX_IMPORT_BYTE_COUNT } from '@/domain/backup/importResult';
import type { AppData } from '@/domain/model';

import { createBackupText } from '../createBackupText';
import type { ProgressReporter } from '../progress';
import {
  assertWithinLimit,
  BACKUP_ENTRY_NAME,
  MAX_ARCHIVE_BYTE_COUNT,
  MAX_ARCHIVE_ENTRY_COUNT,
  PHOTO_INDEX_ENTRY_NAME,
  type PhotoIndex,
} from './archiveFormat';

interface ZipWriter {
  addJson(entryName: string, text: string): void;
  addPhoto(entryName: string, bytes: Uint8Array): void;
  writeDirectory(): void;
}

/** Enforces the limits of the reader, so that the app never writes a ZIP that it would refuse. */
function createZipWriter(appendBytes: AppendBytes): ZipWriter {
  let byteCount = 0;
  let entryCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    byteCount += chunk.length;
    assertWithinLimit('byteCount', byteCount, MAX_ARCHIVE_BYTE_COUNT);
    appendBytes(chunk);
  });

  function addEntry(entryWriter: ZipDeflate | ZipPassThrough, bytes: Uint8Array): void {
    entryCount += 1;
    assertWithinLimit('entryCount', entryCount, MAX_ARCHIVE_ENTRY_COUNT);
    zip.add(entryWriter);
    entryWriter.push(bytes, true);
  }

  return {
    addJson(entryName, text) {
      const bytes = strToU8(text);
      assertWithinLimit(`The size of "${entryName}"`, bytes.length, MAX_IMPORT_BYTE_COUNT);
      addEntry(new ZipDeflate(entryName, { level: 1 }), bytes);
    },
    // A JPEG is already compressed.
    addPhoto: (entryName, bytes) => addEntry(new ZipPassThrough(entryName), bytes),
    writeDirectory: () => zip.end(),
  };
}

/** Streams a ZIP of data, one photo at a time. A photo whose file is missing is left out. */
export async function writeArchive(
  services: Services,
  data: AppData,
  appendBytes: AppendBytes,
  reportProgress: ProgressReporter,
): Promise<{ missingPhotoCount: number }> {
  const zipWriter = createZipWriter(appendBytes);
  zipWriter.addJson(BACKUP_ENTRY_NAME, createBackupText(services, data));

  const wishes = data.wishes.filter((wish) => wish.images.length > 0);
  const photoIndex: PhotoIndex = [];
  for (const [wishIndex, wish] of wishes.entries()) {
    const entryNames: string[] = [];
    for (const imagePath of wish.images) {
      const imageFile = await services.documentFiles.openFile(imagePath);
      if (!imageFile) continue;
      const entryName = `photos/${wishIndex + 1}-${entryNames.length + 1}.jpg`;
      zipWriter.addPhoto(entryName, await readAllBytes(imageFile));
      entryNames.push(entryName);
    }
    photoIndex.push({ wishId: wish.id, entryNames });
    await reportProgress((wishIndex + 1) / wishes.length);
  }

  zipWriter.addJson(PHOTO_INDEX_ENTRY_NAME, JSON.stringify(photoIndex));
  zipWriter.writeDirectory();
  const writtenPhotoCount = sumBy(photoIndex, ({ entryNames }) => entryNames.length);
  return { missingPhotoCount: sumBy(wishes, ({ images }) => images.length) - writtenPhotoCount };
}
