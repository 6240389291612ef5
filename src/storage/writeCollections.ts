import difference from 'lodash/difference';

import type { AppData } from '@/domain/model';

import type { KeyValueStorage } from './KeyValueStorage';
import {
  type ByCollection,
  EMPTY_MANIFEST_TEXT,
  mapCollections,
  serializeManifest,
} from './manifest';
import { type Chunk, splitIntoChunks } from './splitIntoChunks';
import { getChunkKey, type KeyInventory, MANIFEST_KEY } from './storageKeys';

/** What storage holds. writeCollections updates it in place, also when the write fails. */
export interface StorageState extends KeyInventory {
  manifestText: string | null;
  chunks: ByCollection<Chunk[]>;
}

function getChunkKeys(chunks: ByCollection<Chunk[]>): ByCollection<string[]> {
  return mapCollections((collectionName) => chunks[collectionName].map((chunk) => chunk.key));
}

async function removeUnreferencedChunks(
  storage: KeyValueStorage,
  state: StorageState,
): Promise<void> {
  const referencedKeys = Object.values(getChunkKeys(state.chunks)).flat();
  const unreferencedKeys = difference(state.collectableKeys, referencedKeys);
  if (unreferencedKeys.length === 0) return;
  try {
    await storage.multiRemove(unreferencedKeys);
    state.collectableKeys = difference(state.collectableKeys, unreferencedKeys);
  } catch {
    // The keys stay in collectableKeys, so the next write retries.
  }
}

/** Writes the changed chunks under new keys, then commits them with one write of the manifest. */
export async function writeCollections(
  storage: KeyValueStorage,
  state: StorageState,
  data: AppData,
): Promise<void> {
  if (state.manifestText === null) {
    await storage.setItem(MANIFEST_KEY, EMPTY_MANIFEST_TEXT);
    state.manifestText = EMPTY_MANIFEST_TEXT;
  }

  const newEntries: [string, string][] = [];
  function addChunkText(text: string): string {
    state.lastKeyNumber += 1;
    const key = getChunkKey(state.lastKeyNumber);
    state.collectableKeys.push(key);
    newEntries.push([key, text]);
    return key;
  }

  const records = { ...data, settings: [data.settings] };
  const chunks = mapCollections((collectionName) =>
    splitIntoChunks(records[collectionName], state.chunks[collectionName], addChunkText),
  );
  const manifestText = serializeManifest(getChunkKeys(chunks));

  try {
    // AsyncStorage.multiSet throws on an empty array.
    if (newEntries.length > 0) await storage.multiSet(newEntries);
    await storage.setItem(MANIFEST_KEY, manifestText);
  } catch (error) {
    // iOS keeps a failed write in memory, so the new chunks stay until the manifest is restored.
    await storage.setItem(MANIFEST_KEY, state.manifestText);
    await removeUnreferencedChunks(storage, state);
    throw error;
  }

  state.manifestText = manifestText;
  state.chunks = chunks;
  await removeUnreferencedChunks(storage, state);
}
