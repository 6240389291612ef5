import { buildCategory, buildData, buildDeposit, buildWish } from '@test/builders';
import { createFakeKeyValueStorage } from '@test/fakes/createFakeKeyValueStorage';
import { openRepository } from '@test/fakes/openRepository';
import optionalFieldsFixture from '@test/fixtures/storage/format-1-optional-fields.json';
import requiredFieldsFixture from '@test/fixtures/storage/format-1-required-fields.json';

import { createRepository } from './createRepository';
import { MANIFEST_KEY } from './storageKeys';

const SMALL_DATA = buildData({
  wishes: [buildWish()],
  deposits: [buildDeposit()],
  categories: [buildCategory()],
});

const LARGE_DATA = buildData({
  wishes: [buildWish()],
  deposits: Array.from({ length: 20_000 }, (_, index) => buildDeposit({ id: `deposit-${index}` })),
});

describe('loadData', () => {
  it('reports empty storage on a fresh install', async () => {
    const repository = createRepository(createFakeKeyValueStorage());

    expect(await repository.loadData()).toEqual({ status: 'empty' });
  });

  it('returns the saved data after a restart', async () => {
    const { loadAfterRestart } = await openRepository(SMALL_DATA);

    expect(await loadAfterRestart()).toEqual({ status: 'loaded', data: SMALL_DATA });
  });

  it('reads 20,000 deposits under the 2 MB read limit of Android', async () => {
    const { loadAfterRestart } = await openRepository(LARGE_DATA);

    expect(await loadAfterRestart()).toEqual({ status: 'loaded', data: LARGE_DATA });
  });

  it('reads 400 wishes whose notes are full of CJK text and surrogate pairs', async () => {
    const notes = '願🌸'.repeat(1_000);
    const data = buildData({
      wishes: Array.from({ length: 400 }, (_, index) => buildWish({ id: `wish-${index}`, notes })),
    });
    const { loadAfterRestart } = await openRepository(data);

    expect(await loadAfterRestart()).toEqual({ status: 'loaded', data });
  });

  it.each([
    ['without', requiredFieldsFixture],
    ['with', optionalFieldsFixture],
  ])('reads format 1 %s the optional fields unchanged', async (_, { entries, expectedData }) => {
    const repository = createRepository(createFakeKeyValueStorage(Object.entries(entries)));

    expect(await repository.loadData()).toEqual({ status: 'loaded', data: expectedData });
  });
});

describe('saveData', () => {
  it('rejects before the first load', async () => {
    const repository = createRepository(createFakeKeyValueStorage());

    await expect(repository.saveData(SMALL_DATA)).rejects.toThrow('until loadData');
  });

  it('writes under 3% of 20,000 loaded deposits when one is added', async () => {
    const { storage, repository } = await openRepository(LARGE_DATA);
    const { data } = (await repository.loadData()) as { data: typeof LARGE_DATA };
    storage.writtenByteCount = 0;

    await repository.saveData({
      ...data,
      deposits: [...data.deposits, buildDeposit({ id: 'new' })],
    });

    expect(storage.writtenByteCount).toBeLessThan(JSON.stringify(data.deposits).length * 0.03);
  });

  it('saves a change that needs no new chunk', async () => {
    const { repository, loadAfterRestart } = await openRepository(SMALL_DATA);
    const data = { ...SMALL_DATA, deposits: [] };

    await repository.saveData(data);

    expect(await loadAfterRestart()).toEqual({ status: 'loaded', data });
  });

  it('leaves no trace of a deleted wish in storage', async () => {
    const { storage, repository } = await openRepository(SMALL_DATA);

    await repository.saveData(buildData());

    expect([...storage.entries.values()].join()).not.toContain('Camera');
  });

  it('keeps the manifest above the length that iOS stores inline', async () => {
    const { storage } = await openRepository(SMALL_DATA);

    expect(storage.entries.get(MANIFEST_KEY)?.length).toBeGreaterThan(1_024);
  });
});

describe('clearData', () => {
  it('removes every key of the app and no other', async () => {
    const { storage, repository } = await openRepository(SMALL_DATA);
    storage.entries.set('other-library', 'value');

    await repository.clearData();

    expect([...storage.entries.keys()]).toEqual(['other-library']);
  });

  it('lets the same records be saved again', async () => {
    const { repository, loadAfterRestart } = await openRepository(SMALL_DATA);

    await repository.clearData();
    await repository.saveData(SMALL_DATA);

    expect(await loadAfterRestart()).toEqual({ status: 'loaded', data: SMALL_DATA });
  });
});
