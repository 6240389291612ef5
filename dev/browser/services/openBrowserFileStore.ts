import type { FileStore } from '@/device/interfaces/FileStore';
import { createStore, delMany, entries, keys, set } from 'idb-keyval';

import { toReadableFile } from './browserFiles';

const database = createStore('brimful-files', 'files');

export function listStoredFiles(): Promise<string[]> {
  return keys<string>(database);
}

/** Creates the object URL of every stored file in advance, because resolveUri is synchronous. */
export async function openBrowserFileStore(rootName: 'document' | 'cache'): Promise<FileStore> {
  const keyPrefix = `${rootName}/`;
  const filesByPath = new Map<string, { file: File; objectUrl: string }>();

  function unregisterFile(path: string): void {
    const entry = filesByPath.get(path);
    if (entry) URL.revokeObjectURL(entry.objectUrl);
    filesByPath.delete(path);
  }

  function registerFile(path: string, file: File): void {
    filesByPath.set(path, { file, objectUrl: URL.createObjectURL(file) });
  }

  async function saveFile(path: string, parts: BlobPart[]): Promise<void> {
    const file = new File(parts, path.slice(path.lastIndexOf('/') + 1));
    await set(keyPrefix + path, file, database);
    registerFile(path, file);
  }

  function listPathsUnder(directoryPath: string): string[] {
    return [...filesByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  for (const [key, file] of await entries<string, File>(database)) {
    if (key.startsWith(keyPrefix)) registerFile(key.slice(keyPrefix.length), file);
  }

  return {
    // An empty data URL fails to decode like a missing file, without a network error.
    resolveUri: (path) => filesByPath.get(path)?.objectUrl ?? 'data:,',
    async openFile(path) {
      const entry = filesByPath.get(path);
      return entry ? toReadableFile(entry.file) : null;
    },
    writeFile: (path, content) => saveFile(path, [content.slice()]),
    async streamFile(path, writeChunks) {
      const parts: Blob[] = [];
      await writeChunks((bytes) => parts.push(new Blob([bytes.slice()])));
      await saveFile(path, parts);
    },
    listFiles: async (directoryPath) =>
      listPathsUnder(directoryPath)
        .map((path) => path.slice(directoryPath.length + 1))
        .filter((name) => !name.includes('/')),
    async deletePath(path) {
      const deletedPaths = [path, ...listPathsUnder(path)];
      const deletedKeys = deletedPaths.map((deletedPath) => keyPrefix + deletedPath);
      await delMany(deletedKeys, database);
      deletedPaths.forEach(unregisterFile);
    },
  };
}
