import {
  exportBytes,
  PHOTO_DATA,
  readPhotoTexts,
  readValidContent,
  rezipEntries,
} from '@test/backup/backupFixtures';
import {
  REMINDER_AT,
  TENT_DATA,
  IMPORTED_PHOTO_TEXTS,
  startWithPhotos,
  importFile,
  importPhotoZip,
  startWithFullRotation,
} from '@test/backup/importScenarios';
import { buildData, buildWish } from '@test/builders';
import { toBytes } from '@test/fakes/createFakeFileStore';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { startRuntime } from '@test/fakes/startRuntime';

import { countReplacedRecords } from './applyImport';
import { listBackups } from './automaticBackups';

describe('applyImport', () => {
  it('replaces the wishes and their photo files', async () => {
    const runtime = await startWithPhotos(TENT_DATA);
    await importPhotoZip(runtime, 'replace');

    expect(readPhotoTexts(runtime.services, runtime.getData())).toEqual(IMPORTED_PHOTO_TEXTS);
    expect(runtime.services.documentFiles.listPaths('images')).toHaveLength(3);
  });

  it('copies only the photos of new wishes in a merge', async () => {
    const runtime = await startRuntime(buildData({ wishes: [buildWish({ id: 'camera' })] }));
    await importPhotoZip(runtime, 'merge');

    expect(readPhotoTexts(runtime.services, runtime.getData())).toEqual({
      ...IMPORTED_PHOTO_TEXTS,
      camera: [],
    });
    expect(runtime.services.documentFiles.listPaths('images')).toHaveLength(1);
  });

  it('keeps the existing photos when a JSON backup replaces the same wishes', async () => {
    const runtime = await startWithPhotos(PHOTO_DATA);
    await importFile(runtime, await exportBytes(PHOTO_DATA, 'json'), 'replace');

    expect(readPhotoTexts(runtime.services, runtime.getData())).toEqual(IMPORTED_PHOTO_TEXTS);
  });

  it('schedules the imported reminders and cancels the replaced ones', async () => {
    const runtime = await startWithPhotos(TENT_DATA);
    const importedData = buildData({
      wishes: [buildWish({ id: 'kyoto', reminderAt: REMINDER_AT })],
    });
    await importFile(runtime, await exportBytes(importedData, 'json'), 'replace');

    expect([...runtime.services.notifications.scheduled.values()]).toMatchObject([
      { wishId: 'kyoto' },
    ]);
  });

  it('never uses an entry name as a file path', async () => {
    const runtime = await startRuntime();
    const zip = await rezipEntries((entries) => ({
      ...entries,
      '../outside.jpg': toBytes('pixels'),
      'photos.json': toBytes('[{"wishId":"bike","entryNames":["../outside.jpg"]}]'),
    }));
    await importFile(runtime, zip, 'merge');

    expect(
      runtime.services.documentFiles.listPaths().filter((path) => path.endsWith('.jpg')),
    ).toEqual(['images/id-1.jpg']);
  });

  it('restores over storage that failed to parse', async () => {
    const services = createFakeServices();
    services.repository.loadErrorCode = 'corrupt';
    await importPhotoZip(await startRuntime(null, services), 'replace');

    expect(readPhotoTexts(services, services.repository.data!)).toEqual(IMPORTED_PHOTO_TEXTS);
  });
});

describe('the backup before Replace all', () => {
  it('restores the oldest backup, which that same restore prunes', async () => {
    const runtime = await startWithFullRotation();
    const [, oldestBackup] = await listBackups(runtime.services.documentFiles, 'beforeReplace');
    await importFile(runtime, oldestBackup.file, 'replace', async () => {
      expect(runtime.services.documentFiles.listPaths()).toContain(
        `backups/${oldestBackup.file.name}`,
      );
    });

    expect(readPhotoTexts(runtime.services, runtime.getData())).toEqual({
      tent: ['pixels of images/tent.jpg'],
    });
  });

  it('keeps the last two, apart from the daily backups', async () => {
    const runtime = await startWithFullRotation();
    await importPhotoZip(runtime, 'replace');
    const { documentFiles } = runtime.services;

    expect(await listBackups(documentFiles, 'beforeReplace')).toMatchObject([
      { sequenceNumber: 3 },
      { sequenceNumber: 2 },
    ]);
    expect(await listBackups(documentFiles, 'daily')).toHaveLength(1);
  });

  it.each([
    ['a merge', TENT_DATA, 'merge'],
    ['data without wishes', buildData(), 'replace'],
  ] as const)('is not written for %s', async (_description, data, mode) => {
    const runtime = await startWithPhotos(data);
    await importPhotoZip(runtime, mode);

    expect(await listBackups(runtime.services.documentFiles, 'beforeReplace')).toEqual([]);
  });
});

describe('countReplacedRecords', () => {
  it.each([
    ['json', 0],
    ['zip', 3],
  ] as const)(
    'for a %s backup of the same wishes, counts %i photos',
    async (format, photoCount) => {
      const content = await readValidContent(await exportBytes(PHOTO_DATA, format));

      expect(countReplacedRecords(PHOTO_DATA, content)).toEqual({
        wishCount: 2,
        depositCount: 1,
        photoCount,
      });
    },
  );
});
