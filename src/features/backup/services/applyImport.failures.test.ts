import range from 'lodash/range';

import { MAX_WISH_COUNT } from '@/domain/limits';
import { updateSettings } from '@/domain/updateSettings';
import { createServicesWithPhotos, exportBytes } from '@test/backup/backupFixtures';
import {
  TENT_DATA,
  startWithPhotos,
  importFile,
  importPhotoZip,
  captureState,
  startWithFullRotation,
} from '@test/backup/importScenarios';
import { buildData, buildWish } from '@test/builders';
import { type FakeServices } from '@test/fakes/createFakeServices';
import { startRuntime } from '@test/fakes/startRuntime';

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
