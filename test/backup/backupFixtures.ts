import { unzipSync, zipSync, type Zippable } from 'fflate';

import type { ReadableFile } from '@/device/interfaces/FileStore';
import type { ExportFormat } from '@/device/interfaces/SharingService';
import type { AppData } from '@/domain/model';
import { exportData } from '@/features/backup/services/exportFiles';
import { readImport } from '@/features/backup/services/readImport';
import { buildData, buildDeposit, buildWish, createIdGenerator, NOW } from '@test/builders';
import { createReadableFile, toBytes } from '@test/fakes/createFakeFileStore';
import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';

/** Two wishes, one deposit and three photos. */
export const PHOTO_DATA = buildData({
  wishes: [
    buildWish({ id: 'camera', title: 'Camera', images: ['images/front.jpg', 'images/back.jpg'] }),
    buildWish({ id: 'bike', title: 'Bike', images: ['images/side.jpg'], sortIndex: 1 }),
  ],
  deposits: [buildDeposit({ wishId: 'camera' })],
});

export async function ignoreProgress() {}

/** Each image file of data gets the text `pixels of <path>`. */
export function createServicesWithPhotos(data: AppData) {
  const services = createFakeServices();
  for (const path of data.wishes.flatMap((wish) => wish.images)) {
    services.documentFiles.files.set(path, toBytes(`pixels of ${path}`));
  }
  return services;
}

/** Returns the text of each image file, by wish id. */
export function readPhotoTexts({ documentFiles }: FakeServices, data: AppData) {
  return Object.fromEntries(
    data.wishes.map((wish) => [wish.id, wish.images.map(documentFiles.readText)]),
  );
}

export async function exportBytes(
  data: AppData,
  format: ExportFormat,
  services = createServicesWithPhotos(data),
) {
  await exportData(services, data, format, ignoreProgress);
  return services.sharing.sharedFiles.at(-1)!.bytes;
}

/** Unpacks the ZIP of PHOTO_DATA, and zips the entries that editEntries returns. */
export async function rezipEntries(editEntries: (entries: Record<string, Uint8Array>) => Zippable) {
  return zipSync(editEntries(unzipSync(await exportBytes(PHOTO_DATA, 'zip'))));
}

export function readImportFile(file: ReadableFile) {
  const options = { defaultCurrency: 'USD', now: NOW, createId: createIdGenerator('row') } as const;
  return readImport(file, options, ignoreProgress);
}

export function readImportBytes(content: string | Uint8Array) {
  return readImportFile(createReadableFile('backup', toBytes(content)));
}

export async function readValidContent(source: ReadableFile | Uint8Array) {
  const result = await ('readBytes' in source ? readImportFile(source) : readImportBytes(source));
  if (!result.isValid) throw new Error(`readImport returned errorCode ${result.errorCode}`);
  return result.content;
}
