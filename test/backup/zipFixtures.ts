import { strFromU8 } from 'fflate';

import { CENTRAL_HEADER } from '@/features/backup/services/archive/zipRecords';
import type { ImportContent } from '@/features/backup/services/readImport';
import {
  exportBytes,
  PHOTO_DATA,
  readImportBytes,
  rezipEntries,
} from '@test/backup/backupFixtures';
import { toBytes } from '@test/fakes/createFakeFileStore';

export const PHOTO_TEXTS = [
  'camera: pixels of images/front.jpg',
  'camera: pixels of images/back.jpg',
  'bike: pixels of images/side.jpg',
];

export function listPhotoTexts({ photos }: ImportContent) {
  return Promise.all(
    photos.map(async (photo) => `${photo.wishId}: ${strFromU8(await photo.readBytes())}`),
  );
}

export async function exportZip() {
  return Buffer.from(await exportBytes(PHOTO_DATA, 'zip'));
}

/** Returns a view of zip that starts at the central directory header of entryName. */
export function findCentralHeader(zip: Buffer, entryName: string) {
  return zip.subarray(zip.lastIndexOf(entryName) - CENTRAL_HEADER.length);
}

export async function exportWithDeclaredSize(entryName: string, byteCount: number) {
  const zip = await exportZip();
  findCentralHeader(zip, entryName).writeUInt32LE(byteCount, CENTRAL_HEADER.offsets.byteCount);
  return zip;
}

export function rezipWithPhotoIndex(photoIndex: unknown) {
  return rezipEntries((entries) => ({
    ...entries,
    'photos.json': toBytes(JSON.stringify(photoIndex)),
  }));
}

export async function expectReadError(content: string | Uint8Array, errorCode: string) {
  expect(await readImportBytes(content)).toEqual({ isValid: false, errorCode });
}
