import { buildCategory, buildData, buildDeposit, buildWish } from '@test/builders';
import { openRepository } from '@test/fakes/openRepository';

import { type CollectionName, parseManifest } from './manifest';
import { MANIFEST_KEY } from './storageKeys';

type Entries = Map<string, string>;

const OLD_DATA = buildData({
  wishes: [buildWish()],
  deposits: [buildDeposit()],
  categories: [buildCategory()],
});
const NEW_DATA = buildData({ wishes: [buildWish({ title: 'Lens' })] });

function findChunkKey(entries: Entries, collectionName: CollectionName) {
  return parseManifest(entries.get(MANIFEST_KEY)!)[collectionName][0]!;
}

function replaceChunk(collectionName: CollectionName, records: unknown) {
  const text = typeof records === 'string' ? records : JSON.stringify(records);
  return (entries: Entries) => entries.set(findChunkKey(entries, collectionName), text);
}

function listChunkEntries(entries: Entries) {
  return [...entries].filter(([key]) => key.includes('/chunk/'));
}

const CORRUPTIONS: [string, (entries: Entries) => unknown][] = [
  ['a manifest that is not JSON', (entries) => entries.set(MANIFEST_KEY, '{"formatV')],
  ['a manifest without a version', (entries) => entries.set(MANIFEST_KEY, '{}')],
  ['a manifest without keys', (entries) => entries.set(MANIFEST_KEY, '{"formatVersion":1}')],
  ['a lost manifest', (entries) => entries.delete(MANIFEST_KEY)],
  ['a missing chunk', (entries) => entries.delete(findChunkKey(entries, 'deposits'))],
  ['a truncated chunk', replaceChunk('wishes', '[{"id":')],
  ['a chunk that storage cannot read', replaceChunk('wishes', ' '.repeat(2_100_000))],
  ['a chunk that is not an array', replaceChunk('wishes', buildWish())],
  ['a null record', replaceChunk('categories', [null])],
  ['an unknown currency', replaceChunk('wishes', [{ ...buildWish(), currency: 'CHF' }])],
  ['a fractional amount', replaceChunk('deposits', [buildDeposit({ amountMinor: 0.5 })])],
  ['an unknown theme', replaceChunk('settings', [{ ...OLD_DATA.settings, theme: 'neon' }])],
];

describe.each(CORRUPTIONS)('with %s', (_, corruptEntries) => {
  it('reports corrupt data', async () => {
    const { storage, repository } = await openRepository(OLD_DATA);
    corruptEntries(storage.entries);

    expect(await repository.loadData()).toEqual({ status: 'failed', errorCode: 'corrupt' });
  });

  it('keeps every chunk through later saves and restarts', async () => {
    const { storage, repository } = await openRepository(OLD_DATA);
    corruptEntries(storage.entries);
    const chunkEntries = listChunkEntries(storage.entries);

    await repository.loadData();
    await repository.saveData(NEW_DATA);
    await repository.loadData();
    await repository.saveData(buildData());

    expect([...storage.entries]).toEqual(expect.arrayContaining(chunkEntries));
  });
});

describe('after a corrupt load', () => {
  async function openCorruptRepository() {
    const context = await openRepository(OLD_DATA);
    context.storage.entries.set(MANIFEST_KEY, 'damaged');
    await context.repository.loadData();
    return context;
  }

  it('keeps the raw manifest under a backup key', async () => {
    const { storage, repository } = await openCorruptRepository();

    await repository.saveData(NEW_DATA);

    expect([...storage.entries]).toContainEqual([expect.stringContaining('unreadable'), 'damaged']);
  });

  it('allows saves', async () => {
    const { repository, loadAfterRestart } = await openCorruptRepository();

    await repository.saveData(NEW_DATA);

    expect(await loadAfterRestart()).toEqual({ status: 'loaded', data: NEW_DATA });
  });

  it('adds no second backup when the load is repeated', async () => {
    const { storage, repository } = await openCorruptRepository();
    const expectedEntries = new Map(storage.entries);

    await repository.loadData();

    expect(storage.entries).toEqual(expectedEntries);
  });

  it('also keeps the newer chunks when the same damage recurs', async () => {
    const { storage, repository } = await openCorruptRepository();
    await repository.saveData(NEW_DATA);
    storage.entries.set(MANIFEST_KEY, 'damaged');
    const chunkEntries = listChunkEntries(storage.entries);

    await repository.loadData();
    await repository.saveData(buildData());

    expect([...storage.entries]).toEqual(expect.arrayContaining(chunkEntries));
  });

  it('removes the preserved data in clearData', async () => {
    const { storage, repository } = await openCorruptRepository();

    await repository.clearData();

    expect(storage.entries.size).toBe(0);
  });
});

describe('when the backup of a corrupt manifest cannot be written', () => {
  it('rejects saves', async () => {
    const { storage, repository } = await openRepository(OLD_DATA);
    storage.entries.set(MANIFEST_KEY, 'damaged');
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    await repository.loadData();

    await expect(repository.saveData(NEW_DATA)).rejects.toThrow('until loadData');
  });
});

describe('when a read throws', () => {
  async function loadWithReadFailure(methodName: 'getItem' | 'getAllKeys' | 'multiGet') {
    const { storage, repository } = await openRepository(OLD_DATA);
    jest.spyOn(storage, methodName).mockRejectedValueOnce(new Error('Database is locked'));
    return { repository, result: await repository.loadData() };
  }

  it('reports readFailed for the manifest', async () => {
    const { result } = await loadWithReadFailure('getItem');

    expect(result).toEqual({ status: 'failed', errorCode: 'readFailed' });
  });

  it('rejects saves while the manifest is unread', async () => {
    const { repository } = await loadWithReadFailure('getItem');

    await expect(repository.saveData(NEW_DATA)).rejects.toThrow('until loadData');
  });

  it.each(['getItem', 'getAllKeys', 'multiGet'] as const)(
    'returns the data on a retry after %s failed',
    async (methodName) => {
      const { repository } = await loadWithReadFailure(methodName);

      expect(await repository.loadData()).toEqual({ status: 'loaded', data: OLD_DATA });
    },
  );
});

describe('with a newer format version', () => {
  async function loadNewerFormat() {
    const { storage, repository } = await openRepository();
    storage.entries.set(MANIFEST_KEY, '{"formatVersion":2}');
    return { repository, result: await repository.loadData() };
  }

  it('reports newerVersion', async () => {
    const { result } = await loadNewerFormat();

    expect(result).toEqual({ status: 'failed', errorCode: 'newerVersion' });
  });

  it('rejects saves', async () => {
    const { repository } = await loadNewerFormat();

    await expect(repository.saveData(NEW_DATA)).rejects.toThrow('until loadData');
  });

  it('allows saves after clearData', async () => {
    const { repository } = await loadNewerFormat();

    await repository.clearData();

    await expect(repository.saveData(NEW_DATA)).resolves.toBeUndefined();
  });
});
