import * as fc from 'fast-check';

import { createIdGenerator } from '@test/builders';

import { type Chunk, MAX_CHUNK_LENGTH, splitIntoChunks } from './splitIntoChunks';

function buildRecords(recordCount: number, textLength = 1_000) {
  return Array.from({ length: recordCount }, (_, index) => ({
    index,
    text: 'x'.repeat(textLength),
  }));
}

/** Splits each version against the chunks of the one before it. */
function splitVersions(...versions: object[][]) {
  const createKey = createIdGenerator('chunk');
  const textsByKey = new Map<string, string>();
  let chunks: Chunk[] = [];
  let newChunkCount = 0;
  for (const records of versions) {
    newChunkCount = 0;
    chunks = splitIntoChunks(records, chunks, (text) => {
      const key = createKey();
      textsByKey.set(key, text);
      newChunkCount += 1;
      return key;
    });
  }
  return { texts: chunks.map((chunk) => textsByKey.get(chunk.key)!), newChunkCount };
}

const versionsArbitrary = fc
  .array(
    fc.record({
      index: fc.nat(200),
      deleteCount: fc.nat(20),
      insertCount: fc.nat(40),
      textLength: fc.nat(12_000),
    }),
    { minLength: 1, maxLength: 15, size: 'max' },
  )
  .map((splices) => {
    const records: object[] = [];
    return splices.map(({ index, deleteCount, insertCount, textLength }) => {
      const startIndex = index % (records.length + 1);
      records.splice(startIndex, deleteCount, ...buildRecords(insertCount, textLength));
      return [...records];
    });
  });

describe('splitIntoChunks', () => {
  const records = buildRecords(500);

  it('returns no chunk for no records', () => {
    expect(splitVersions(records, []).texts).toEqual([]);
  });

  it('reuses every chunk of unchanged records', () => {
    expect(splitVersions(records, [...records]).newChunkCount).toBe(0);
  });

  it.each([
    ['an appended record', [...records, { text: 'new' }]],
    ['an edited record', records.map((record) => (record.index === 250 ? { ...record } : record))],
    ['a deleted record', records.filter((record) => record.index !== 250)],
  ])('writes one chunk for %s', (_, changedRecords) => {
    expect(splitVersions(records, changedRecords).newChunkCount).toBe(1);
  });

  it('does not serialize the records of a reused chunk again', () => {
    const toJSON = jest.fn(() => ({}));
    const storedRecords = [{ toJSON }, ...records];

    splitVersions(storedRecords, [...storedRecords, { text: 'new' }]);

    expect(toJSON).toHaveBeenCalledTimes(1);
  });

  it('fills each chunk at least halfway when records are appended one at a time', () => {
    const { texts } = splitVersions(...records.map((_, index) => records.slice(0, index + 1)));

    const shortestLength = Math.min(...texts.slice(0, -1).map((text) => text.length));
    expect(shortestLength).toBeGreaterThanOrEqual(MAX_CHUNK_LENGTH / 2);
  });

  it('holds exactly the records, in order, after any edits', () => {
    fc.assert(
      fc.property(versionsArbitrary, (versions) => {
        const { texts } = splitVersions(...versions);
        expect(texts.flatMap((text) => JSON.parse(text))).toEqual(versions.at(-1));
      }),
    );
  });

  it('keeps every chunk within MAX_CHUNK_LENGTH after any edits', () => {
    fc.assert(
      fc.property(versionsArbitrary, (versions) =>
        splitVersions(...versions).texts.every((text) => text.length <= MAX_CHUNK_LENGTH),
      ),
    );
  });

  it('leaves no two short chunks adjacent after any edits', () => {
    fc.assert(
      fc.property(versionsArbitrary, (versions) => {
        const lengths = splitVersions(...versions).texts.map((text) => text.length);
        return lengths
          .slice(1)
          .every((length, index) => Math.max(length, lengths[index]!) >= MAX_CHUNK_LENGTH / 2);
      }),
    );
  });
});
