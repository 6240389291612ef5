import { strFromU8 } from 'fflate';

import type { ReadableFile } from '@/device/interfaces/FileStore';

import {
  ArchiveError,
  assertWithinLimit,
  MAX_ARCHIVE_BYTE_COUNT,
  MAX_ARCHIVE_ENTRY_COUNT,
} from './archiveFormat';
import { CENTRAL_HEADER, END_RECORD, LOCAL_HEADER, readRange, toDataView } from './zipRecords';

const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_BYTE_COUNT = 20_000_000;
const ENCRYPTED_FLAG = 1;

export interface ZipEntry {
  /** A lookup key only. It is never used as a file path. */
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc: number;
  compressedByteCount: number;
  byteCount: number;
  localHeaderOffset: number;
}

export async function isZipFile(file: ReadableFile): Promise<boolean> {
  const view = toDataView(await file.readBytes(0, 4));
  return view.byteLength === 4 && view.getUint32(0, true) === LOCAL_HEADER.signature;
}

/** Searches backwards, because a comment of any length may follow the record. */
async function readEndRecord(file: ReadableFile): Promise<DataView> {
  const tailLength = Math.min(file.byteCount, END_RECORD.length + MAX_COMMENT_LENGTH);
  const tailBytes = await readRange(file, file.byteCount - tailLength, tailLength);
  const tail = toDataView(tailBytes);
  for (let offset = tailLength - END_RECORD.length; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) === END_RECORD.signature) {
      return toDataView(tailBytes.subarray(offset));
    }
  }
  throw new ArchiveError('damagedArchive', 'The end of central directory record is missing');
}

function parseCentralHeader(bytes: Uint8Array): { entry: ZipEntry; headerLength: number } {
  const { signature, length, offsets } = CENTRAL_HEADER;
  const header = toDataView(bytes);
  if (bytes.length < length || header.getUint32(0, true) !== signature) {
    throw new ArchiveError('damagedArchive', 'A central directory header is invalid');
  }
  const nameEnd = length + header.getUint16(offsets.nameLength, true);
  // The format's own names are ASCII, and Latin-1 keeps a parent directory in any encoding distinct.
  const name = strFromU8(bytes.subarray(length, nameEnd), true);
  return {
    entry: {
      // Windows PowerShell separates directories with backslashes.
      name: name.replaceAll('\\', '/'),
      isEncrypted: (header.getUint16(offsets.flags, true) & ENCRYPTED_FLAG) !== 0,
      compressionMethod: header.getUint16(offsets.compressionMethod, true),
      crc: header.getInt32(offsets.crc, true),
      compressedByteCount: header.getUint32(offsets.compressedByteCount, true),
      byteCount: header.getUint32(offsets.byteCount, true),
      localHeaderOffset: header.getUint32(offsets.localHeaderOffset, true),
    },
    headerLength:
      nameEnd +
      header.getUint16(offsets.extraLength, true) +
      header.getUint16(offsets.commentLength, true),
  };
}

/**
 * Lists the entries from the central directory. fflate's readers don't fit: unzipSync needs the
 * whole file in memory, and Unzip ends an entry at the first signature in its bytes, which a photo
 * can contain.
 */
export async function readZipDirectory(file: ReadableFile): Promise<ZipEntry[]> {
  assertWithinLimit('The file size', file.byteCount, MAX_ARCHIVE_BYTE_COUNT);
  const endRecord = await readEndRecord(file);
  const entryCount = endRecord.getUint16(END_RECORD.offsets.entryCount, true);
  const directoryByteCount = endRecord.getUint32(END_RECORD.offsets.directoryByteCount, true);
  const directoryOffset = endRecord.getUint32(END_RECORD.offsets.directoryOffset, true);
  assertWithinLimit('entryCount', entryCount, MAX_ARCHIVE_ENTRY_COUNT);
  assertWithinLimit('directoryByteCount', directoryByteCount, MAX_DIRECTORY_BYTE_COUNT);

  const entries: ZipEntry[] = [];
  let remainingBytes = await readRange(file, directoryOffset, directoryByteCount);
  while (entries.length < entryCount) {
    const { entry, headerLength } = parseCentralHeader(remainingBytes);
    entries.push(entry);
    remainingBytes = remainingBytes.subarray(headerLength);
  }
  return entries;
}
