export const KEY_PREFIX = 'brimful/';
export const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
const CHUNK_PREFIX = `${KEY_PREFIX}chunk/`;
const BACKUP_PREFIX = `${KEY_PREFIX}unreadable-manifest/`;

/**
 * Chunk keys and backup keys take their numbers from one sequence. A backup protects every chunk
 * with a lower number, because a manifest that does not parse cannot name its chunks.
 */
export interface KeyInventory {
  lastKeyNumber: number;
  /** The chunks that no backup protects. */
  collectableKeys: string[];
}

export function getChunkKey(keyNumber: number): string {
  return `${CHUNK_PREFIX}${keyNumber}`;
}

export function getBackupKey(keyNumber: number): string {
  return `${BACKUP_PREFIX}${keyNumber}`;
}

function listKeyNumbers(keys: readonly string[], prefix: string): number[] {
  return keys
    .filter((key) => key.startsWith(prefix))
    .map((key) => Number(key.slice(prefix.length)));
}

export function createKeyInventory(keys: readonly string[]): KeyInventory {
  const chunkNumbers = listKeyNumbers(keys, CHUNK_PREFIX);
  const lastBackupNumber = Math.max(0, ...listKeyNumbers(keys, BACKUP_PREFIX));
  return {
    lastKeyNumber: Math.max(lastBackupNumber, ...chunkNumbers),
    collectableKeys: chunkNumbers
      .filter((chunkNumber) => chunkNumber > lastBackupNumber)
      .map(getChunkKey),
  };
}
