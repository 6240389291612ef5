import type { ReadableFile } from '@/device/interfaces/FileStore';

import { ArchiveError } from './archiveFormat';

// The fixed part of each ZIP record, and the offsets of its little-endian fields.

export const LOCAL_HEADER = {
  signature: 0x04034b50,
  length: 30,
  offsets: { nameLength: 26, extraLength: 28 },
} as const;

export const CENTRAL_HEADER = {
  signature: 0x02014b50,
  length: 46,
  offsets: {
    flags: 8,
    compressionMethod: 10,
    crc: 16,
    compressedByteCount: 20,
    byteCount: 24,
    nameLength: 28,
    extraLength: 30,
    commentLength: 32,
    localHeaderOffset: 42,
  },
} as const;

export const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  offsets: { entryCount: 10, directoryByteCount: 12, directoryOffset: 16 },
} as const;

export function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Reads a range that a record declares, and rejects when it is not inside the file. */
export async function readRange(
  file: ReadableFile,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (offset + length > file.byteCount) {
    throw new ArchiveError(
      'damagedArchive',
      `${length} bytes at offset ${offset} exceed the file size ${file.byteCount}`,
    );
  }
  return file.readBytes(offset, length);
}
