import { type Directory, type File, FileMode } from 'expo-file-system';

import type { ReadableFile } from '../interfaces/FileStore';

/** delete() throws for a path that does not exist. */
export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function toReadableFile(file: File): ReadableFile {
  return {
    name: file.name,
    byteCount: file.size,
    async readBytes(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}
