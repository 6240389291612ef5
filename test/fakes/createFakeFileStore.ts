import type { AppendBytes, FileStore, ReadableFile } from '@/device/interfaces/FileStore';

import { createFailureInjector } from './createFailureInjector';

export function toBytes(content: string | Uint8Array) {
  return new Uint8Array(Buffer.from(content));
}

export function createReadableFile(name: string, bytes: Uint8Array): ReadableFile {
  return {
    name,
    byteCount: bytes.length,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
  };
}

export function createFakeFileStore(rootUri = 'file:///documents') {
  const failures = createFailureInjector<keyof FileStore>();
  const files = new Map<string, Uint8Array>();

  const fileStore = {
    failures,
    /** The contents of each file, by path. */
    files,
    /** Assign it to move the root directory, as an iOS app update does. */
    rootUri,

    /** Returns the sorted paths of all files, or of those under directoryPath at any depth. */
    listPaths(directoryPath?: string) {
      const prefix = directoryPath ? `${directoryPath}/` : '';
      return [...files.keys()].filter((path) => path.startsWith(prefix)).sort();
    },
    readText(path: string) {
      const bytes = files.get(path);
      return bytes ? Buffer.from(bytes).toString() : null;
    },

    resolveUri: (path: string): string => `${fileStore.rootUri}/${path}`,
    async openFile(path: string) {
      failures.throwIfFailing('openFile', path);
      const bytes = files.get(path);
      return bytes ? createReadableFile(path.slice(path.lastIndexOf('/') + 1), bytes) : null;
    },
    async writeFile(path: string, content: string | Uint8Array) {
      failures.throwIfFailing('writeFile', path);
      files.set(path, toBytes(content));
    },
    async streamFile(path: string, writeChunks: (appendBytes: AppendBytes) => Promise<void>) {
      failures.throwIfFailing('streamFile', path);
      const chunks: Uint8Array[] = [];
      await writeChunks((bytes) => chunks.push(bytes.slice()));
      files.set(path, new Uint8Array(Buffer.concat(chunks)));
    },
    async listFiles(directoryPath: string): Promise<string[]> {
      failures.throwIfFailing('listFiles', directoryPath);
      return fileStore
        .listPaths(directoryPath)
        .map((path) => path.slice(directoryPath.length + 1))
        .filter((name) => !name.includes('/'));
    },
    async deletePath(path: string) {
      failures.throwIfFailing('deletePath', path);
      for (const filePath of [path, ...fileStore.listPaths(path)]) files.delete(filePath);
    },
  };
  return fileStore;
}
