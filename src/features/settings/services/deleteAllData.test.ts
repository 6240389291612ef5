import noop from 'lodash/noop';

import { SNAPSHOT_PATH } from '@/domain/snapshot/snapshotPaths';
import { updateSettings } from '@/domain/updateSettings';
import { buildCategory, buildData, buildDeposit, buildWish } from '@test/builders';
import type { FakeServices } from '@test/fakes/createFakeServices';
import { startRuntime } from '@test/fakes/startRuntime';

import { deleteAllData } from './deleteAllData';

const DATA = buildData({
  wishes: [buildWish({ images: ['images/a.jpg'], reminderAt: '2027-02-01T09:00:00.000Z' })],
  deposits: [buildDeposit()],
  categories: [buildCategory()],
  settings: { ...buildData().settings, theme: 'willow', defaultCurrency: 'EUR' },
});

async function startWithEveryCopy() {
  const runtime = await startRuntime(DATA);
  const { documentFiles, cacheFiles, notifications } = runtime.services;
  for (const path of ['images/a.jpg', 'images/orphan.jpg', 'backups/a.json', 'widgets/a.jpg']) {
    await documentFiles.writeFile(path, 'Camera');
  }
  for (const path of ['drafts/a.jpg', 'exports/a.csv']) await cacheFiles.writeFile(path, 'Camera');
  notifications.delivered = [...notifications.scheduled.values()];
  return runtime;
}

async function startAndDelete() {
  const runtime = await startWithEveryCopy();
  await deleteAllData(runtime);
  return runtime;
}

describe('deleteAllData', () => {
  it('resets the data and the settings', async () => {
    const { getData } = await startAndDelete();

    expect(getData()).toEqual(buildData());
  });

  it('empties storage', async () => {
    const { services } = await startAndDelete();

    expect(services.repository.data).toBeNull();
  });

  it('leaves no document but the snapshot', async () => {
    const { services } = await startAndDelete();

    expect(services.documentFiles.listPaths()).toEqual([SNAPSHOT_PATH]);
  });

  it('empties the cache of the app', async () => {
    const { services } = await startAndDelete();

    expect(services.cacheFiles.listPaths()).toEqual([]);
  });

  it('clears the caches of the libraries', async () => {
    const { services } = await startAndDelete();

    expect(services.system.cacheClearCount).toBe(1);
  });

  it('removes scheduled and delivered notifications', async () => {
    const { notifications } = (await startAndDelete()).services;

    expect([...notifications.scheduled.values(), ...notifications.delivered]).toEqual([]);
  });

  it('empties the snapshot of the file, the widgets and the watch', async () => {
    const { documentFiles, widgets, watch } = (await startAndDelete()).services;

    const fileSnapshot = JSON.parse(documentFiles.readText(SNAPSHOT_PATH)!);
    const snapshots = [fileSnapshot, widgets.snapshot, watch.snapshot];
    expect(snapshots.map((snapshot) => snapshot.wishes)).toEqual([[], [], []]);
  });

  it('leaves no backup from a change that was still being saved', async () => {
    const runtime = await startWithEveryCopy();

    void runtime.store.commitChange((data) => updateSettings(data, { theme: 'rose' }));
    await deleteAllData(runtime);
    await runtime.store.waitUntilIdle();

    expect(runtime.services.documentFiles.listPaths('backups')).toEqual([]);
  });

  it('keeps the files when storage cannot be cleared', async () => {
    const runtime = await startWithEveryCopy();
    const { documentFiles, repository } = runtime.services;
    const expectedPaths = documentFiles.listPaths();
    repository.failures.failOnce('clearData');

    await deleteAllData(runtime).catch(noop);

    expect(documentFiles.listPaths()).toEqual(expectedPaths);
  });

  it('deletes the other copies when one deletion fails', async () => {
    const runtime = await startWithEveryCopy();
    const { documentFiles } = runtime.services;
    documentFiles.failures.failAlways('deletePath', (path) => path === 'images');

    await deleteAllData(runtime).catch(noop);

    expect(documentFiles.listPaths()).toEqual(['images/a.jpg', 'images/orphan.jpg', SNAPSHOT_PATH]);
  });

  it.each<[string, (services: FakeServices) => void]>([
    ['storage', ({ repository }) => repository.failures.failAlways('clearData')],
    ['documents', ({ documentFiles }) => documentFiles.failures.failAlways('deletePath')],
    ['library caches', ({ system }) => system.failures.failAlways('clearLibraryCaches')],
    ['reminders', ({ notifications }) => notifications.failures.failAlways('cancelNotification')],
    ['widgets', ({ widgets }) => widgets.failures.failAlways('publishSnapshot')],
  ])('rejects when %s cannot be cleared', async (_, injectFailure) => {
    const runtime = await startWithEveryCopy();
    injectFailure(runtime.services);

    await expect(deleteAllData(runtime)).rejects.toThrow();
  });
});
