import { deleteWishes } from '@/domain/wishes/wishChanges';
import { buildData, buildWish } from '@test/builders';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { buildDeviceLocale } from '@test/fakes/createFakeSystem';
import { startRuntime } from '@test/fakes/startRuntime';

import { createRuntime } from './createRuntime';

const DATA = buildData({ wishes: [buildWish()] });

describe('createRuntime', () => {
  it('gives a fresh install the currency of the device', async () => {
    const services = createFakeServices();
    services.system.locales = [buildDeviceLocale({ currencyCode: 'KRW' })];

    const { getData } = await startRuntime(null, services);

    expect(getData().settings.defaultCurrency).toBe('KRW');
  });

  it('publishes nothing on a foreground event before the load', async () => {
    const services = createFakeServices();
    const { store } = createRuntime(services);

    services.system.enterForeground();
    await store.waitUntilIdle();

    expect(services.widgets.snapshot).toBeNull();
  });

  it('publishes the snapshot after the load', async () => {
    const { services } = await startRuntime(DATA);

    expect(services.widgets.snapshot?.wishes).toMatchObject([{ id: 'wish-1' }]);
  });

  it('leaves the snapshot as it is after a failed load', async () => {
    const { services } = await startRuntime(DATA);
    services.repository.loadErrorCode = 'corrupt';

    const { enterForeground } = await startRuntime(null, services);
    await enterForeground();

    expect(services.widgets.snapshot?.wishes).toMatchObject([{ id: 'wish-1' }]);
  });

  it('writes the daily backup after the first change', async () => {
    const { commitAndWait, services } = await startRuntime(DATA);

    await commitAndWait((data) => deleteWishes(data, ['wish-1']));

    expect(services.documentFiles.listPaths('backups')).toHaveLength(1);
  });

  it.each(['drafts/a.jpg', 'exports/a.csv'])('deletes %s of an earlier process', async (path) => {
    const services = createFakeServices();
    await services.cacheFiles.writeFile(path, 'content');

    await startRuntime(null, services);

    expect(services.cacheFiles.listPaths()).toEqual([]);
  });
});
