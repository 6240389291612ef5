import type { AppData } from '@/domain/model';

const FORMAT_VERSION = 1;

/**
 * AsyncStorage on iOS keeps a value of more than 1,024 units in a file that it replaces atomically.
 * When a value shrinks below that, it deletes the file first, and a crash then loses the value.
 */
const MIN_MANIFEST_LENGTH = 1_025;

export type CollectionName = keyof AppData;
export type ByCollection<Value> = Record<CollectionName, Value>;

export class NewerFormatError extends Error {}

export function mapCollections<Value>(
  getValue: (collectionName: CollectionName) => Value,
): ByCollection<Value> {
  return {
    wishes: getValue('wishes'),
    deposits: getValue('deposits'),
    categories: getValue('categories'),
    settings: getValue('settings'),
  };
}

export function serializeManifest(chunkKeys: ByCollection<string[]>): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, chunkKeys }).padEnd(MIN_MANIFEST_LENGTH);
}

/**
 * Precedes the first chunk and outlasts the last one, so that chunks without a manifest always mean
 * a lost manifest and never an interrupted write.
 */
export const EMPTY_MANIFEST_TEXT = serializeManifest(mapCollections(() => []));

/** Returns the chunk keys of each collection. Throws when manifestText is not a valid manifest. */
export function parseManifest(manifestText: string): ByCollection<string[]> {
  const { formatVersion, chunkKeys } = JSON.parse(manifestText);
  if (formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(`formatVersion ${formatVersion} is newer than ${FORMAT_VERSION}`);
  }
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`formatVersion ${formatVersion} is invalid`);
  }
  return mapCollections((collectionName) => {
    const keys: unknown = chunkKeys[collectionName];
    if (!Array.isArray(keys) || !keys.every((key) => typeof key === 'string')) {
      throw new Error(`chunkKeys.${collectionName} is not an array of strings`);
    }
    return keys;
  });
}
