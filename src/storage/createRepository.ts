import type { AppData } from '@/domain/model';

import type { KeyValueStorage } from './KeyValueStorage';
import { EMPTY_MANIFEST_TEXT, mapCollections, NewerFormatError } from './manifest';
import { readCollections } from './readCollections';
import type { LoadResult, Repository } from './Repository';
import { createKeyInventory, getBackupKey, KEY_PREFIX, MANIFEST_KEY } from './storageKeys';
import { type StorageState, writeCollections } from './writeCollections';

/** Stands for a manifest that storage has lost, as iOS does after one failed read of a key. */
const LOST_MANIFEST_TEXT = 'null';

function createStorageState(keys: readonly string[], manifestText: string | null): StorageState {
  return { ...createKeyInventory(keys), manifestText, chunks: mapCollections(() => []) };
}

/** Copies manifestText to a backup key that protects every existing chunk, and returns that key. */
async function preserveManifest(
  storage: KeyValueStorage,
  keys: readonly string[],
  manifestText: string,
): Promise<string> {
  const { lastKeyNumber } = createKeyInventory(keys);
  const lastBackupKey = getBackupKey(lastKeyNumber);
  if ((await storage.getItem(lastBackupKey)) === manifestText) return lastBackupKey;
  const backupKey = getBackupKey(lastKeyNumber + 1);
  await storage.setItem(backupKey, manifestText);
  return backupKey;
}

export function createRepository(storage: KeyValueStorage): Repository {
  // Null while the contents of storage are unknown, when a write could destroy them.
  let state: StorageState | null = null;

  async function readStorage(): Promise<LoadResult> {
    const [storedText, keys] = await Promise.all([
      storage.getItem(MANIFEST_KEY),
      storage.getAllKeys(),
    ]);
    const inventory = createKeyInventory(keys);
    const isFreshInstall = storedText === null && inventory.lastKeyNumber === 0;
    if (isFreshInstall || storedText === EMPTY_MANIFEST_TEXT) {
      state = createStorageState(keys, storedText);
      return { status: 'empty' };
    }

    const manifestText = storedText ?? LOST_MANIFEST_TEXT;
    try {
      const { data, chunks } = await readCollections(storage, manifestText);
      state = { ...inventory, manifestText, chunks };
      return { status: 'loaded', data };
    } catch (error) {
      if (error instanceof NewerFormatError) return { status: 'failed', errorCode: 'newerVersion' };
      const backupKey = await preserveManifest(storage, keys, manifestText);
      state = createStorageState([...keys, backupKey], manifestText);
      return { status: 'failed', errorCode: 'corrupt' };
    }
  }

  async function loadData(): Promise<LoadResult> {
    state = null;
    try {
      return await readStorage();
    } catch {
      return { status: 'failed', errorCode: 'readFailed' };
    }
  }

  async function saveData(data: AppData): Promise<void> {
    if (!state) throw new Error('saveData is disabled until loadData has read the storage');
    await writeCollections(storage, state, data);
  }

  async function clearData(): Promise<void> {
    state = null;
    const keys = (await storage.getAllKeys()).filter(
      (key) => key.startsWith(KEY_PREFIX) && key !== MANIFEST_KEY,
    );
    // This write is the commit: after an interruption, the next load finds all data or none.
    await storage.setItem(MANIFEST_KEY, EMPTY_MANIFEST_TEXT);
    if (keys.length > 0) await storage.multiRemove(keys);
    await storage.multiRemove([MANIFEST_KEY]);
    state = createStorageState([], null);
  }

  return { loadData, saveData, clearData };
}
