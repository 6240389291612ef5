import noop from 'lodash/noop';

import type { AppData } from '@/domain/model';
import { buildCategory, buildData, buildDeposit, buildWish } from '@test/builders';
import { APPLIED_FRACTIONS } from '@test/fakes/createFakeKeyValueStorage';
import { openRepository } from '@test/fakes/openRepository';

import { EMPTY_MANIFEST_TEXT, parseManifest } from './manifest';
import type { Repository } from './Repository';
import { MANIFEST_KEY } from './storageKeys';

const OLD_DATA = buildData({
  wishes: [buildWish()],
  deposits: Array.from({ length: 600 }, (_, index) => buildDeposit({ id: `deposit-${index}` })),
});

/** Changes every collection, and shares the first deposit chunk with OLD_DATA. */
const NEW_DATA = buildData({
  wishes: [buildWish({ title: 'Lens' })],
  deposits: [...OLD_DATA.deposits, buildDeposit({ id: 'new' })],
  categories: [buildCategory()],
  settings: { ...OLD_DATA.settings, theme: 'rose' },
});

const saveNewData = (repository: Repository) => repository.saveData(NEW_DATA);

function toLoadResult(data: AppData | undefined) {
  return data ? { status: 'loaded', data } : { status: 'empty' };
}

/** Runs write once per storage call that it makes and per applied fraction, failing that call. */
async function runWithEachFault(
  oldData: AppData | undefined,
  isCrash: boolean,
  write: (repository: Repository) => Promise<void>,
) {
  const faultFreeRun = await openRepository(oldData);
  faultFreeRun.storage.setFault(null);
  await write(faultFreeRun.repository);

  const runs = [];
  for (let callIndex = 0; callIndex < faultFreeRun.storage.getCallCount(); callIndex += 1) {
    for (const appliedFraction of APPLIED_FRACTIONS) {
      const run = await openRepository(oldData);
      run.storage.setFault({ callIndex, appliedFraction, isCrash });
      const [{ status }] = await Promise.allSettled([write(run.repository)]);
      run.storage.setFault(null);
      runs.push({ ...run, isRejected: status === 'rejected' });
    }
  }
  return runs;
}

function listUnreferencedKeys(entries: Map<string, string>) {
  const chunkKeys = Object.values(
    parseManifest(entries.get(MANIFEST_KEY) ?? EMPTY_MANIFEST_TEXT),
  ).flat();
  return [...entries.keys()].filter((key) => key !== MANIFEST_KEY && !chunkKeys.includes(key));
}

beforeEach(() => expect.hasAssertions());

describe.each([
  ['the first save', undefined],
  ['a later save', OLD_DATA],
])('%s', (_, oldData) => {
  it('leaves the old data if it rejects and the new data if it resolves, whichever call fails', async () => {
    for (const run of await runWithEachFault(oldData, false, saveNewData)) {
      expect(await run.loadAfterRestart()).toEqual(
        toLoadResult(run.isRejected ? oldData : NEW_DATA),
      );
    }
  });

  it('leaves exactly the old or the new data, at whichever call the process ends', async () => {
    for (const run of await runWithEachFault(oldData, true, saveNewData)) {
      expect([oldData, NEW_DATA].map(toLoadResult)).toContainEqual(await run.loadAfterRestart());
    }
  });

  it('can be repeated without a load once storage works again', async () => {
    for (const run of await runWithEachFault(oldData, true, saveNewData)) {
      await saveNewData(run.repository);

      expect(await run.loadAfterRestart()).toEqual(toLoadResult(NEW_DATA));
    }
  });

  it('removes its own chunks when it rejects', async () => {
    const runs = await runWithEachFault(oldData, false, saveNewData);

    for (const { storage } of runs.filter((run) => run.isRejected)) {
      expect(listUnreferencedKeys(storage.entries)).toEqual([]);
    }
  });

  it('has its orphaned chunks collected by the first save after a crash', async () => {
    for (const { repository, storage } of await runWithEachFault(oldData, true, saveNewData)) {
      await repository.loadData();
      await repository.saveData(buildData());

      expect(listUnreferencedKeys(storage.entries)).toEqual([]);
    }
  });
});

describe('clearData', () => {
  it('leaves all data or none, at whichever call the process ends', async () => {
    const runs = await runWithEachFault(OLD_DATA, true, (repository) => repository.clearData());

    for (const run of runs) {
      expect([OLD_DATA, undefined].map(toLoadResult)).toContainEqual(await run.loadAfterRestart());
    }
  });

  it('disables saves after a failure, because stored chunks may be gone', async () => {
    const { repository, storage } = await openRepository(OLD_DATA);
    storage.setFault({ callIndex: 2, appliedFraction: 0.5, isCrash: false });

    await repository.clearData().catch(noop);

    await expect(saveNewData(repository)).rejects.toThrow('until loadData');
  });
});
