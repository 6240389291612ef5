import range from 'lodash/range';

import { MAX_WISH_COUNT } from '@/domain/limits';
import type { AppData } from '@/domain/model';
import { updateSettings } from '@/domain/updateSettings';
import {
  createServicesWithPhotos,
  exportBytes,
  ignoreProgress,
  PHOTO_DATA,
  readPhotoTexts,
  readValidContent,
  rezipEntries,
} from '@test/backup/backupFixtures';
import { buildData, buildWish } from '@test/builders';
import { toBytes } from '@test/fakes/createFakeFileStore';
import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';
import { startRuntime } from '@test/fakes/startRuntime';

import { applyImport, countReplacedRecords, type ImportMode } from './applyImport';
import { listBackups } from './automaticBackups';
import type { ProgressReporter } from './progress';

type TestRuntime = Awaited<ReturnType<typeof startRuntime>>;

const REMINDER_AT = '2027-02-01T09:00:00.000Z';
const TENT_DATA = buildData({
  wishes: [
    buildWish({
      id: 'tent',
      images: ['images/tent.jpg'],
      reminderAt: REMINDER_AT,
      notificationId: 'tent-reminder',
    }),
  ],
});
const IMPORTED_PHOTO_TEXTS = {
  camera: ['pixels of images/front.jpg', 'pixels of images/back.jpg'],
  bike: ['pixels of images/side.jpg'],
};

function startWithPhotos(data: AppData) {
  return startRuntime(data, createServicesWithPhotos(data));
}

async function importFile(
  runtime: TestRuntime,
  source: Parameters<typeof readValidContent>[0],
  mode: ImportMode,
  reportProgress: ProgressReporter = ignoreProgress,
) {
  const result = await applyImport(runtime, await readValidContent(source), mode, reportProgress);
  await runtime.store.waitUntilIdle();
  return result;
}

async function importPhotoZip(
  runtime: TestRuntime,
  mode: ImportMode,
  reportProgress?: ProgressReporter,
) {
  return importFile(runtime, await exportBytes(PHOTO_DATA, 'zip'), mode, reportProgress);
}

function captureState({ services, getData }: TestRuntime) {
  return {
    data: getData(),
    storedData: services.repository.data,
    files: new Map(services.documentFiles.files),
    notifications: new Map(services.notifications.scheduled),
  };
}

/** Leaves two backups: the older of TENT_DATA, the newer of PHOTO_DATA. */
async function startWithFullRotation() {
  const runtime = await startWithPhotos(TENT_DATA);
  await importPhotoZip(runtime, 'replace');
  await importPhotoZip(runtime, 'replace');
  return runtime;
}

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

describe('a failed import leaves data, files and reminders unchanged', () => {
  it.each<[string, string, (services: FakeServices) => void]>([
    [
      'writing the first photo',
      'photosFailed',
      ({ documentFiles }) => documentFiles.failures.failOnce('writeFile'),
    ],
    [
      'writing the last photo',
      'photosFailed',
      ({ documentFiles }) => documentFiles.failures.failOnce('writeFile', 2),
    ],
    [
      'listing the backups',
      'backupFailed',
      ({ documentFiles }) => documentFiles.failures.failOnce('listFiles'),
    ],
    [
      'reading a current photo',
      'backupFailed',
      ({ documentFiles }) =>
        documentFiles.failures.failAlways('openFile', (path) => path.endsWith('.jpg')),
    ],
    [
      'writing the backup',
      'backupFailed',
      ({ documentFiles }) => documentFiles.failures.failOnce('streamFile'),
    ],
    ['saving', 'saveFailed', ({ repository }) => repository.failures.failOnce('saveData')],
  ])('when %s fails', async (_step, errorCode, injectFailure) => {
    const runtime = await startWithFullRotation();
    await importFile(runtime, await exportBytes(TENT_DATA, 'zip'), 'merge');
    const expectedState = captureState(runtime);
    injectFailure(runtime.services);

    expect(await importPhotoZip(runtime, 'replace')).toEqual({ isSaved: false, errorCode });
    expect(captureState(runtime)).toEqual(expectedState);
  });

  it.each([0, 0.3, 0.5, 1])('when it is cancelled at the fraction %d', async (cancelFraction) => {
    const runtime = await startWithPhotos(TENT_DATA);
    const expectedState = captureState(runtime);
    await importPhotoZip(runtime, 'replace', async (fraction) => {
      if (fraction >= cancelFraction) throw new Error('Cancelled');
    });

    expect(captureState(runtime)).toEqual(expectedState);
  });

  it('when a merge exceeds the wish limit', async () => {
    const wishes = range(MAX_WISH_COUNT).map((index) => buildWish({ id: `wish-${index}` }));
    const runtime = await startRuntime(buildData({ wishes }));

    expect(await importPhotoZip(runtime, 'merge')).toEqual({
      isSaved: false,
      errorCode: 'wishLimit',
    });
    expect(runtime.services.documentFiles.listPaths('images')).toEqual([]);
  });

  it.each(['readFailed', 'newerVersion'] as const)(
    'when the load ended in %s',
    async (loadErrorCode) => {
      const services = createServicesWithPhotos(TENT_DATA);
      services.repository.loadErrorCode = loadErrorCode;
      const runtime = await startRuntime(TENT_DATA, services);
      const expectedState = captureState(runtime);
      await importPhotoZip(runtime, 'replace');

      expect(captureState(runtime)).toEqual(expectedState);
    },
  );

  it('when another change is saved during the import', async () => {
    const runtime = await startWithPhotos(TENT_DATA);
    const result = await importPhotoZip(runtime, 'replace', async () => {
      await runtime.commitAndWait((data) => updateSettings(data, { theme: 'rose' }));
    });

    expect(result).toEqual({ isSaved: false, errorCode: 'dataChanged' });
    expect(runtime.getData().wishes).toBe(TENT_DATA.wishes);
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
