import type { AppData } from '@/domain/model';

import type { KeyValueStorage } from './KeyValueStorage';
import { type ByCollection, type CollectionName, mapCollections, parseManifest } from './manifest';
import { RECORD_GUARDS } from './recordGuards';
import type { Chunk } from './splitIntoChunks';

function parseChunk(collectionName: CollectionName, key: string, text?: string | null): Chunk {
  if (!text) throw new Error(`Chunk "${key}" of collection "${collectionName}" is missing`);
  const records: unknown = JSON.parse(text);
  const isValidRecord = RECORD_GUARDS[collectionName];
  if (!Array.isArray(records) || records.length === 0 || !records.every(isValidRecord)) {
    throw new Error(`Chunk "${key}" of collection "${collectionName}" is malformed`);
  }
  return { key, records, textLength: text.length };
}

function joinRecords(chunks: Chunk[]): object[] {
  // Unlike flatMap, concat copies whole arrays at once.
  return ([] as object[]).concat(...chunks.map((chunk) => chunk.records));
}

/** Reads the chunks that manifestText names. Throws unless all of them are present and valid. */
export async function readCollections(
  storage: KeyValueStorage,
  manifestText: string,
): Promise<{ data: AppData; chunks: ByCollection<Chunk[]> }> {
  const chunkKeys = parseManifest(manifestText);
  const textsByKey = new Map(await storage.multiGet(Object.values(chunkKeys).flat()));
  const chunks = mapCollections((collectionName) =>
    chunkKeys[collectionName].map((key) => parseChunk(collectionName, key, textsByKey.get(key))),
  );
  const records = mapCollections((collectionName) => joinRecords(chunks[collectionName]));
  if (records.settings.length !== 1) {
    throw new Error(`Collection "settings" has ${records.settings.length} records; expected 1`);
  }
  return { data: { ...records, settings: records.settings[0] } as AppData, chunks };
}
