/** In UTF-16 units: far below the 2 MB that Android can read, and cheap to rewrite. */
export const MAX_CHUNK_LENGTH = 64_000;

/** A shorter chunk merges with the changed records beside it, which bounds the chunk count. */
const MIN_CHUNK_LENGTH = MAX_CHUNK_LENGTH / 2;

/** Consecutive records of one collection, stored as a JSON array under key. */
export interface Chunk {
  key: string;
  records: readonly object[];
  textLength: number;
}

/** Consecutive records, with the stored chunk that holds exactly them, if there is one. */
interface Segment {
  startIndex: number;
  endIndex: number;
  storedChunk: Chunk | null;
}

/** Accepts the JSON text of a new chunk and returns the key allocated to it. */
type AddChunkText = (text: string) => string;

/** Each save runs this over every record; without a JIT, a loop is faster than a callback. */
function isChunkAtIndex(chunk: Chunk, records: readonly object[], startIndex: number): boolean {
  const chunkRecords = chunk.records;
  for (let offset = chunkRecords.length - 1; offset >= 0; offset -= 1) {
    if (chunkRecords[offset] !== records[startIndex + offset]) return false;
  }
  return true;
}

/** A record that belongs to no intact chunk is a segment of its own. */
function findSegments(records: readonly object[], storedChunks: readonly Chunk[]): Segment[] {
  const chunksByFirstRecord = new Map(storedChunks.map((chunk) => [chunk.records[0], chunk]));
  const segments: Segment[] = [];
  let startIndex = 0;
  while (startIndex < records.length) {
    const chunk = chunksByFirstRecord.get(records[startIndex]);
    const storedChunk = chunk && isChunkAtIndex(chunk, records, startIndex) ? chunk : null;
    const endIndex = startIndex + (storedChunk?.records.length ?? 1);
    segments.push({ startIndex, endIndex, storedChunk });
    startIndex = endIndex;
  }
  return segments;
}

function isMergeable({ storedChunk }: Segment): boolean {
  return storedChunk === null || storedChunk.textLength < MIN_CHUNK_LENGTH;
}

function mergeSegments(segments: Segment[]): Segment[] {
  const mergedSegments: Segment[] = [];
  for (const segment of segments) {
    const previousSegment = mergedSegments.at(-1);
    if (previousSegment && isMergeable(previousSegment) && isMergeable(segment)) {
      previousSegment.endIndex = segment.endIndex;
      previousSegment.storedChunk = null;
    } else {
      mergedSegments.push({ ...segment });
    }
  }
  return mergedSegments;
}

function serializeRecords(records: readonly object[], addChunkText: AddChunkText): Chunk[] {
  const groups: { records: object[]; recordTexts: string[]; textLength: number }[] = [];
  for (const record of records) {
    const recordText = JSON.stringify(record);
    // A comma or the closing bracket follows each record.
    const addedLength = recordText.length + 1;
    let group = groups.at(-1);
    if (!group || group.textLength + addedLength > MAX_CHUNK_LENGTH) {
      group = { records: [], recordTexts: [], textLength: '['.length };
      groups.push(group);
    }
    group.records.push(record);
    group.recordTexts.push(recordText);
    group.textLength += addedLength;
  }
  return groups.map((group) => ({
    key: addChunkText(`[${group.recordTexts.join(',')}]`),
    records: group.records,
    textLength: group.textLength,
  }));
}

/**
 * Returns the chunks that hold records. A stored chunk whose records are identical by reference is
 * reused without serializing them; the text of every other chunk is passed to addChunkText.
 */
export function splitIntoChunks(
  records: readonly object[],
  storedChunks: readonly Chunk[],
  addChunkText: AddChunkText,
): Chunk[] {
  return mergeSegments(findSegments(records, storedChunks)).flatMap(
    ({ startIndex, endIndex, storedChunk }) =>
      storedChunk ?? serializeRecords(records.slice(startIndex, endIndex), addChunkText),
  );
}
