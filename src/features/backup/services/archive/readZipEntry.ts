import { Inflate, ZipPassThrough } from 'fflate';
import noop from 'lodash/noop';

import type { ReadableFile } from '@/device/interfaces/FileStore';

import { ArchiveError, assertWithinLimit } from './archiveFormat';
import type { ZipEntry } from './readZipDirectory';
import { LOCAL_HEADER, readRange, toDataView } from './zipRecords';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

/** Deflate expands up to 1,032 times, so one chunk inflates to at most 17 MB. */
const INFLATE_CHUNK_LENGTH = 16_384;

/** Stops at the first chunk that exceeds the declared byteCount of entry. */
function inflateEntry(entry: ZipEntry, compressedBytes: Uint8Array): Uint8Array {
  const output = new Uint8Array(entry.byteCount);
  let outputLength = 0;
  const inflater = new Inflate((chunk) => {
    // Throws a RangeError past the end of output.
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });
  try {
    for (let offset = 0; offset < compressedBytes.length; offset += INFLATE_CHUNK_LENGTH) {
      const endOffset = offset + INFLATE_CHUNK_LENGTH;
      inflater.push(
        compressedBytes.subarray(offset, endOffset),
        endOffset >= compressedBytes.length,
      );
    }
  } catch {
    throw new ArchiveError(
      'damagedArchive',
      `Entry "${entry.name}" does not inflate to ${entry.byteCount} bytes`,
    );
  }
  return output.subarray(0, outputLength);
}

/** Returns the CRC-32 as a signed integer. fflate offers it only through its entry writers. */
function calculateCrc(bytes: Uint8Array): number {
  const entryWriter = new ZipPassThrough('');
  entryWriter.ondata = noop;
  entryWriter.push(bytes, true);
  return entryWriter.crc;
}

async function readCompressedBytes(file: ReadableFile, entry: ZipEntry): Promise<Uint8Array> {
  const { length, offsets } = LOCAL_HEADER;
  const header = toDataView(await readRange(file, entry.localHeaderOffset, length));
  const headerLength =
    length +
    header.getUint16(offsets.nameLength, true) +
    header.getUint16(offsets.extraLength, true);
  return readRange(file, entry.localHeaderOffset + headerLength, entry.compressedByteCount);
}

/** Returns the contents of entry after it has verified their size and checksum. */
export async function readZipEntry(
  file: ReadableFile,
  entry: ZipEntry,
  maxByteCount: number,
): Promise<Uint8Array> {
  const { name, compressionMethod, byteCount, compressedByteCount } = entry;
  if (entry.isEncrypted || ![STORED_METHOD, DEFLATE_METHOD].includes(compressionMethod)) {
    throw new ArchiveError(
      'unsupportedArchive',
      `Entry "${name}" is encrypted or has the unsupported compressionMethod ${compressionMethod}`,
    );
  }
  assertWithinLimit(
    `The size of "${name}"`,
    Math.max(byteCount, compressedByteCount),
    maxByteCount,
  );

  const compressedBytes = await readCompressedBytes(file, entry);
  const bytes =
    compressionMethod === STORED_METHOD ? compressedBytes : inflateEntry(entry, compressedBytes);
  if (bytes.length !== byteCount || calculateCrc(bytes) !== entry.crc) {
    throw new ArchiveError('damagedArchive', `Entry "${name}" has a wrong size or checksum`);
  }
  return bytes;
}
