import { addCategory } from '@/domain/categories/categoryChanges';
import type { Change } from '@/domain/change';
import { createEmptyData } from '@/domain/model';
import type { LoadErrorCode } from '@/storage/Repository';
import { buildCategory, buildData, createIdGenerator, NOW } from '@test/builders';
import { createFakeRepository } from '@test/fakes/createFakeRepository';

import { createAppStore, SAVE_FAILED, type SaveEvent } from './createAppStore';

const STORED_DATA = buildData({ categories: [buildCategory({ name: 'Tech' })] });
const EMPTY_DATA = createEmptyData('JPY');

function createCategoryChange(name: string): Change {
  return (data, context) => addCategory(data, context.createId(), name);
}

/** The returned events omit those of the initial load. */
async function loadStore(loadErrorCode: LoadErrorCode | null = null) {
  const repository = createFakeRepository(STORED_DATA);
  const store = createAppStore({
    repository,
    getNow: () => NOW,
    createId: createIdGenerator(),
    getInitialCurrency: () => 'JPY',
  });
  repository.loadErrorCode = loadErrorCode;
  await store.loadData();
  await store.waitUntilIdle();

  const events: SaveEvent[] = [];
  store.addSaveListener(async (event) => void events.push(event));
  return {
    repository,
    store,
    getState: store.state.getState,
    getNames: () => store.state.getState().data.categories.map((category) => category.name),
    collectEvents: () => store.waitUntilIdle().then(() => events),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('loadData', () => {
  it('shows the stored data', async () => {
    const { getState } = await loadStore();

    expect(getState()).toEqual({ data: STORED_DATA, isLoaded: true, loadErrorCode: null });
  });

  it('starts empty with the error code when the load fails', async () => {
    const { getState } = await loadStore('corrupt');

    expect(getState()).toEqual({ data: EMPTY_DATA, isLoaded: true, loadErrorCode: 'corrupt' });
  });

  it('recovers on a retry', async () => {
    const { store, repository, getState } = await loadStore('readFailed');
    repository.loadErrorCode = null;

    await store.loadData();

    expect(getState()).toEqual({ data: STORED_DATA, isLoaded: true, loadErrorCode: null });
  });

  it('keeps a change that was queued before it', async () => {
    const { store, getNames } = await loadStore();

    await Promise.all([store.commitChange(createCategoryChange('Home')), store.loadData()]);

    expect(getNames()).toEqual(['Tech', 'Home']);
  });

  it('applies a change made during a retry to the loaded data', async () => {
    const { store, repository, getNames } = await loadStore('readFailed');
    repository.loadErrorCode = null;

    await Promise.all([store.loadData(), store.commitChange(createCategoryChange('Home'))]);

    expect(getNames()).toEqual(['Tech', 'Home']);
  });
});

describe('commitChange', () => {
  it('shows the change before it is saved', async () => {
    const { store, getNames } = await loadStore();

    void store.commitChange(createCategoryChange('Home'));

    expect(getNames()).toEqual(['Tech', 'Home']);
  });

  it('resolves once the repository holds the change', async () => {
    const { store, repository } = await loadStore();

    expect(await store.commitChange(createCategoryChange('Home'))).toEqual({ isSaved: true });
    expect(repository.data?.categories).toHaveLength(2);
  });

  it('skips the write when nothing changes', async () => {
    const { store, repository } = await loadStore();

    await store.commitChange((data) => data);

    expect(repository.saveCount).toBe(0);
  });

  it('returns the code of a violated rule', async () => {
    const { store } = await loadStore();

    const result = await store.commitChange(createCategoryChange('tech'));

    expect(result).toEqual({ isSaved: false, errorCode: 'duplicateCategoryName' });
  });

  it('rejects with any other error that the change throws', async () => {
    const { store } = await loadStore();

    await expect(store.commitChange(() => JSON.parse('{'))).rejects.toThrow('JSON');
  });

  it('clears a load error once it is saved', async () => {
    const { store, getState } = await loadStore('corrupt');

    await store.commitChange(createCategoryChange('Home'));

    expect(getState().loadErrorCode).toBeNull();
  });
});

describe('overlapping changes', () => {
  async function commitThreeChanges(failingIndex: number) {
    const context = await loadStore();
    context.repository.failures.failOnce('saveData', failingIndex);
    const changes = ['Home', 'Travel', 'Gifts'].map(createCategoryChange);
    return { ...context, results: await Promise.all(changes.map(context.store.commitChange)) };
  }

  it.each([0, 1, 2])('leave memory equal to storage when write %d fails', async (failingIndex) => {
    const { getState, repository } = await commitThreeChanges(failingIndex);

    expect(getState().data).toBe(repository.data);
  });

  it('fail from the failed write onward', async () => {
    const { results } = await commitThreeChanges(1);

    expect(results).toEqual([{ isSaved: true }, SAVE_FAILED, SAVE_FAILED]);
  });

  it('do not come back with a change made after the rollback', async () => {
    const { store, getNames } = await commitThreeChanges(0);

    await store.commitChange(createCategoryChange('Books'));

    expect(getNames()).toEqual(['Tech', 'Books']);
  });
});

describe('clearData', () => {
  it('resets the data and the settings', async () => {
    const { store, getState } = await loadStore();

    await store.clearData();

    expect(getState().data).toEqual(EMPTY_DATA);
  });

  it('also removes a change that was queued before it', async () => {
    const { store, repository } = await loadStore();

    await Promise.all([store.commitChange(createCategoryChange('Home')), store.clearData()]);

    expect(repository.data).toBeNull();
  });

  it('applies a change made meanwhile to the empty data', async () => {
    const { store, getNames } = await loadStore();

    await Promise.all([store.clearData(), store.commitChange(createCategoryChange('Home'))]);

    expect(getNames()).toEqual(['Home']);
  });

  it('rejects and shows what storage still holds when the repository fails', async () => {
    const { store, repository, getState } = await loadStore();
    repository.failures.failOnce('clearData');

    await expect(store.clearData()).rejects.toThrow('Injected failure');
    expect(getState().data).toBe(STORED_DATA);
  });
});

describe('save events', () => {
  it('carry the previous data after a save', async () => {
    const { store, getState, collectEvents } = await loadStore();

    await store.commitChange(createCategoryChange('Home'));

    expect(await collectEvents()).toEqual([{ data: getState().data, previousData: STORED_DATA }]);
  });

  it.each([
    ['loadData', STORED_DATA],
    ['notifySaveListeners', STORED_DATA],
    ['clearData', EMPTY_DATA],
  ] as const)('carry no previous data after %s', async (methodName, data) => {
    const { store, collectEvents } = await loadStore();

    await store[methodName]();

    expect(await collectEvents()).toEqual([{ data, previousData: null }]);
  });

  it('never carry a change that failed to save', async () => {
    const { store, repository, collectEvents } = await loadStore();
    repository.failures.failOnce('saveData');

    void store.commitChange(createCategoryChange('Home'));
    store.notifySaveListeners();

    expect(await collectEvents()).toEqual([{ data: STORED_DATA, previousData: null }]);
  });

  it('are withheld while the load fails', async () => {
    const { store, collectEvents } = await loadStore('corrupt');

    await store.loadData();
    store.notifySaveListeners();

    expect(await collectEvents()).toEqual([]);
  });
});
