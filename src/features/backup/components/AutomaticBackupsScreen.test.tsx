import { screen } from '@testing-library/react-native';

import type { LoadErrorCode } from '@/storage/Repository';
import { exportBytes, PHOTO_DATA } from '@test/backup/backupFixtures';
import { buildData } from '@test/builders';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { advanceTimers, getControl, listCardTitles, pressControl } from '@test/interactions';
import { renderApp } from '@test/renderApp';

import { createDailyBackupListener } from '../services/createDailyBackupListener';

/** Returns services with empty storage and one daily backup of PHOTO_DATA. */
async function createServicesWithBackup() {
  const services = createFakeServices();
  await createDailyBackupListener(services)({ data: buildData(), previousData: PHOTO_DATA });
  return services;
}

async function openBackupFromHome(loadErrorCode: LoadErrorCode | null, imagePaths: string[] = []) {
  const services = await createServicesWithBackup();
  for (const path of imagePaths) await services.documentFiles.writeFile(path, 'JPEG');
  services.repository.loadErrorCode = loadErrorCode;
  const app = await renderApp({ services });
  await pressControl('Restore a backup');
  await pressControl(/2 wishes/);
  await advanceTimers();
  return app;
}

describe('automatic backups', () => {
  it('explains that there are none yet', async () => {
    await renderApp({ url: '/backups' });

    expect(screen.getByText('No automatic backups yet')).toBeOnTheScreen();
  });

  it('offers no restore on the empty home of a fresh install', async () => {
    await renderApp();

    expect(screen.queryByText('Restore a backup')).toBeNull();
  });

  it('lists the backups on a retry after a failure', async () => {
    const services = await createServicesWithBackup();
    services.documentFiles.failures.failAlways('listFiles');
    await renderApp({ services, url: '/backups' });
    services.documentFiles.failures.clearFailures();
    await pressControl('Try again');

    expect(getControl(/2 wishes/)).toBeOnTheScreen();
  });

  it.each([null, 'corrupt'] as const)(
    'restores from home with loadErrorCode %s',
    async (loadErrorCode) => {
      await openBackupFromHome(loadErrorCode);
      await pressControl('Import 2 wishes');

      expect(listCardTitles()).toEqual(['Camera', 'Bike']);
    },
  );

  it.each(['readFailed', 'newerVersion'] as const)(
    'disables a restore after %s',
    async (loadErrorCode) => {
      await openBackupFromHome(loadErrorCode);

      expect(getControl('Import 2 wishes')).toBeDisabled();
    },
  );

  it('links the image files that outlived the stored data to their restored wishes', async () => {
    const existingPath = PHOTO_DATA.wishes[0].images[0];
    const { getData } = await openBackupFromHome('corrupt', [existingPath]);
    await pressControl('Import 2 wishes');

    expect(getData().wishes.map((wish) => wish.images)).toEqual([[existingPath], []]);
  });

  it('enables a restore, and counts the stored wishes, once storage opens', async () => {
    const { services } = await openBackupFromHome('readFailed');
    Object.assign(services.repository, { loadErrorCode: null, data: PHOTO_DATA });
    await pressControl('Try again');

    expect(getControl('Import 2 wishes')).toBeEnabled();
    expect(screen.getByText(/^Removes your 2 wishes first/)).toBeOnTheScreen();
  });

  it('exports a backup while storage rejects writes', async () => {
    const { services } = await openBackupFromHome('readFailed');
    await pressControl('Export this backup');

    expect(services.sharing.sharedFiles[0].bytes).toEqual(await exportBytes(PHOTO_DATA, 'json'));
  });
});
