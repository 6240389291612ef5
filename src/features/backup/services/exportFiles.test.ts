import { addDays } from 'date-fns/addDays';
import { strFromU8, unzipSync } from 'fflate';

import { serializeCsv } from '@/domain/backup/serializeCsv';
import {
  createServicesWithPhotos,
  exportBytes,
  ignoreProgress,
  PHOTO_DATA,
  readValidContent,
} from '@test/backup/backupFixtures';
import { buildData, buildWish, NOW } from '@test/builders';
import { createReadableFile, toBytes } from '@test/fakes/createFakeFileStore';
import { createFakeServices } from '@test/fakes/createFakeServices';

import { MAX_ARCHIVE_ENTRY_COUNT } from './archive/archiveFormat';
import { exportAutomaticBackup, exportData } from './exportFiles';

describe('exportData', () => {
  it.each(['json', 'csv', 'zip'] as const)('shares a %s file named by its date', async (format) => {
    const services = createServicesWithPhotos(PHOTO_DATA);
    services.clock.now = new Date(2027, 0, 9, 23, 30);
    await exportData(services, PHOTO_DATA, format, ignoreProgress);

    expect(services.sharing.sharedFiles).toMatchObject([
      { cachePath: `exports/brimful-2027-01-09.${format}`, format },
    ]);
  });

  it('writes the time and the app version to the JSON backup', async () => {
    const services = createFakeServices();
    const backup = JSON.parse(strFromU8(await exportBytes(PHOTO_DATA, 'json', services)));

    expect(backup).toMatchObject({
      exportedAt: NOW.toISOString(),
      appVersion: services.system.appVersion,
    });
  });

  it('writes the CSV text as UTF-8', async () => {
    expect(await exportBytes(PHOTO_DATA, 'csv')).toEqual(toBytes(serializeCsv(PHOTO_DATA)));
  });

  it('leaves no file when the share sheet fails to open', async () => {
    const services = createFakeServices();
    services.sharing.failures.failOnce('shareFile');

    await expect(exportBytes(PHOTO_DATA, 'json', services)).rejects.toThrow('shareFile');
    expect(services.cacheFiles.listPaths()).toEqual([]);
  });

  it('deletes only the previous export of the same format', async () => {
    const services = createFakeServices();
    services.clock.now = new Date(2027, 0, 9);
    await exportBytes(PHOTO_DATA, 'json', services);
    await exportBytes(PHOTO_DATA, 'csv', services);
    services.clock.now = addDays(services.clock.now, 1);
    await exportBytes(PHOTO_DATA, 'json', services);

    expect(services.cacheFiles.listPaths()).toEqual([
      'exports/brimful-2027-01-09.csv',
      'exports/brimful-2027-01-10.json',
    ]);
  });
});

describe('exportData as a ZIP', () => {
  it('holds the same JSON backup as Export JSON', async () => {
    const entries = unzipSync(await exportBytes(PHOTO_DATA, 'zip'));

    expect(entries['backup.json']).toEqual(await exportBytes(PHOTO_DATA, 'json'));
  });

  it('lists the photos of each wish in order', async () => {
    const entries = unzipSync(await exportBytes(PHOTO_DATA, 'zip'));

    expect(JSON.parse(strFromU8(entries['photos.json']))).toEqual([
      { wishId: 'camera', entryNames: ['photos/1-1.jpg', 'photos/1-2.jpg'] },
      { wishId: 'bike', entryNames: ['photos/2-1.jpg'] },
    ]);
    expect(strFromU8(entries['photos/1-2.jpg'])).toBe('pixels of images/back.jpg');
  });

  it('leaves out and counts a photo whose file is missing', async () => {
    const services = createServicesWithPhotos(PHOTO_DATA);
    services.documentFiles.files.delete('images/front.jpg');
    const summary = await exportData(services, PHOTO_DATA, 'zip', ignoreProgress);
    const content = await readValidContent(services.sharing.sharedFiles[0].bytes);

    expect(summary).toEqual({ missingPhotoCount: 1 });
    expect(content).toMatchObject({
      photos: [{ wishId: 'camera' }, { wishId: 'bike' }],
      photoErrors: [],
    });
  });

  it.each([0, 1, 4])('rejects when appending chunk %i fails', async (failingChunkIndex) => {
    const services = createServicesWithPhotos(PHOTO_DATA);
    let chunkIndex = 0;
    services.cacheFiles.streamFile = (_path, writeChunks) =>
      writeChunks(() => {
        if (chunkIndex++ === failingChunkIndex) throw new Error('The disk is full');
      });

    await expect(exportBytes(PHOTO_DATA, 'zip', services)).rejects.toThrow('The disk is full');
  });

  it('leaves no file when it is cancelled', async () => {
    const services = createServicesWithPhotos(PHOTO_DATA);
    const cancelHalfway = async (fraction: number) => {
      if (fraction >= 0.5) throw new Error('Cancelled');
    };

    await expect(exportData(services, PHOTO_DATA, 'zip', cancelHalfway)).rejects.toThrow(
      'Cancelled',
    );
    expect(services.cacheFiles.listPaths()).toEqual([]);
  });

  it('rejects data with more entries than an import accepts', async () => {
    const images = Array(MAX_ARCHIVE_ENTRY_COUNT).fill('images/front.jpg');
    const data = buildData({ wishes: [buildWish({ images })] });

    await expect(exportBytes(data, 'zip')).rejects.toMatchObject({ errorCode: 'archiveTooLarge' });
  });
});

describe('exportAutomaticBackup', () => {
  it('shares an exact copy, named by the date of the backup', async () => {
    const services = createFakeServices();
    const bytes = Buffer.alloc(2_500_000, 'abcdefg');
    const file = createReadableFile('backup.zip', bytes);
    const backup = {
      kind: 'beforeReplace',
      sequenceNumber: 1,
      createdAt: new Date(2026, 11, 24),
      wishCount: 1,
      file,
    } as const;
    await exportAutomaticBackup(services, backup, ignoreProgress);
    const [sharedFile] = services.sharing.sharedFiles;

    expect(sharedFile.cachePath).toBe('exports/brimful-2026-12-24.zip');
    expect(bytes.equals(sharedFile.bytes)).toBe(true);
  });
});
