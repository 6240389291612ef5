import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Change, type CommitErrorCode, RuleViolationError } from '@/domain/change';
import { type AppData, createEmptyData } from '@/domain/model';
import type { CurrencyCode } from '@/domain/money/currency';
import type { LoadErrorCode, Repository } from '@/storage/Repository';

import { createDeferredEmitter } from './createDeferredEmitter';
import { createSerialQueue } from './createSerialQueue';

export interface AppState {
  /** Includes the changes that are still being saved. */
  data: AppData;
  /** True once the first load has finished, also when it failed. */
  isLoaded: boolean;
  /** Cleared by a successful load or save. */
  loadErrorCode: LoadErrorCode | null;
}

export type CommitResult = { isSaved: true } | { isSaved: false; errorCode: CommitErrorCode };

export interface SaveEvent {
  data: AppData;
  /** The data that a saved change replaced. Null after a load, a clear and a replay. */
  previousData: AppData | null;
}

export type SaveListener = (event: SaveEvent) => Promise<void>;

export interface AppStore {
  state: StoreApi<AppState>;
  loadData(): Promise<void>;
  /** Shows the change at once and saves it. A failed save rolls back it and every later change. */
  commitChange(change: Change): Promise<CommitResult>;
  /** Empties the repository and resets the settings. Rejects when the repository does. */
  clearData(): Promise<void>;
  /**
   * Calls listener in a later macrotask after each successful load, save and clear. Its calls never
   * overlap, and a rejection is ignored. Returns the unsubscribe function.
   */
  addSaveListener(listener: SaveListener): () => void;
  /** Replays the last saved data to the listeners, unless the load failed. */
  notifySaveListeners(): void;
  /** Resolves when the queued repository calls and their listeners have finished. */
  waitUntilIdle(): Promise<void>;
}

interface AppStoreDependencies {
  repository: Repository;
  getNow: () => Date;
  createId: () => string;
  /** Returns the default currency of a fresh install. */
  getInitialCurrency: () => CurrencyCode;
}

export const SAVE_FAILED: CommitResult = { isSaved: false, errorCode: 'saveFailed' };

/** Whether the repository rejects writes after a load that ended with loadErrorCode. */
export function isStoreReadOnly(
  loadErrorCode: LoadErrorCode | null,
): loadErrorCode is Exclude<LoadErrorCode, 'corrupt'> {
  return loadErrorCode === 'readFailed' || loadErrorCode === 'newerVersion';
}

export function createAppStore(dependencies: AppStoreDependencies): AppStore {
  const { repository, getNow, createId, getInitialCurrency } = dependencies;
  const repositoryQueue = createSerialQueue();
  const saveEmitter = createDeferredEmitter<SaveEvent>();
  let savedData = createEmptyData(getInitialCurrency());
  let rollbackCount = 0;
  // A reset is a load or a clear: it replaces the data instead of building on it.
  let pendingResetCount = 0;
  const state = createStore<AppState>(() => ({
    data: savedData,
    isLoaded: false,
    loadErrorCode: null,
  }));

  function notifySaveListeners(): void {
    const { isLoaded, loadErrorCode } = state.getState();
    if (isLoaded && !loadErrorCode) saveEmitter.emitEvent({ data: savedData, previousData: null });
  }

  function resetState(storedData: AppData | null, loadErrorCode: LoadErrorCode | null): void {
    savedData = storedData ?? createEmptyData(getInitialCurrency());
    state.setState({ data: savedData, isLoaded: true, loadErrorCode });
    notifySaveListeners();
  }

  async function loadRepository(): Promise<void> {
    const result = await repository.loadData();
    resetState(
      result.status === 'loaded' ? result.data : null,
      result.status === 'failed' ? result.errorCode : null,
    );
  }

  async function clearRepository(): Promise<void> {
    try {
      await repository.clearData();
    } catch (error) {
      // The data may or may not be gone; only a load can tell.
      await loadRepository();
      throw error;
    }
    resetState(null, null);
  }

  function enqueueReset(resetData: () => Promise<void>): Promise<void> {
    pendingResetCount += 1;
    return repositoryQueue.enqueueTask(() =>
      resetData().finally(() => {
        pendingResetCount -= 1;
      }),
    );
  }

  async function saveOrRollBack(data: AppData): Promise<CommitResult> {
    if (data === savedData) return { isSaved: true };
    try {
      await repository.saveData(data);
    } catch {
      rollbackCount += 1;
      state.setState({ data: savedData });
      return SAVE_FAILED;
    }
    saveEmitter.emitEvent({ data, previousData: savedData });
    savedData = data;
    if (state.getState().loadErrorCode) state.setState({ loadErrorCode: null });
    return { isSaved: true };
  }

  async function commitChange(change: Change): Promise<CommitResult> {
    // A change computed before a pending reset would overwrite the result of that load or clear.
    while (pendingResetCount > 0) await repositoryQueue.waitForTasks();

    let data: AppData;
    try {
      data = change(state.getState().data, { now: getNow(), createId });
    } catch (error) {
      if (error instanceof RuleViolationError) return { isSaved: false, errorCode: error.ruleCode };
      throw error;
    }

    const initialRollbackCount = rollbackCount;
    const result = repositoryQueue.enqueueTask(async () =>
      rollbackCount === initialRollbackCount ? saveOrRollBack(data) : SAVE_FAILED,
    );
    state.setState({ data });
    return result;
  }

  async function waitUntilIdle(): Promise<void> {
    while (pendingResetCount > 0) await repositoryQueue.waitForTasks();
    await repositoryQueue.waitForTasks();
    await saveEmitter.flushEvents();
  }

  return {
    state,
    loadData: () => enqueueReset(loadRepository),
    commitChange,
    clearData: () => enqueueReset(clearRepository),
    addSaveListener: saveEmitter.addListener,
    notifySaveListeners,
    waitUntilIdle,
  };
}
