import { Directory, File, FileMode, Paths } from 'expo-file-system';
import uniqueId from 'lodash/uniqueId';

import { deleteIfExists, toReadableFile } from './localFiles';
import type { FileStore } from '../interfaces/FileStore';

export function createFileStore(root: Directory): FileStore {
  // Any file here was left by a process that ended during a write.
  const temporaryDirectory = new Directory(root, 'tmp');
  deleteIfExists(temporaryDirectory);

  /** File.write is not atomic, so the content is moved to path only when it is complete. */
  async function writeThroughTemporaryFile(
    path: string,
    writeContent: (temporaryFile: File) => void | Promise<void>,
  ): Promise<void> {
    const temporaryFile = new File(temporaryDirectory, uniqueId());
    const destination = new File(root, path);
    try {
      temporaryFile.create({ intermediates: true });
      await writeContent(temporaryFile);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await temporaryFile.move(destination, { overwrite: true });
    } catch (error) {
      deleteIfExists(temporaryFile);
      throw error;
    }
  }

  return {
    resolveUri: (path) => Paths.join(root, path),
    async openFile(path) {
      const file = new File(root, path);
      return file.exists ? toReadableFile(file) : null;
    },
    writeFile: (path, content) => writeThroughTemporaryFile(path, (file) => file.write(content)),
    streamFile: (path, writeChunks) =>
      writeThroughTemporaryFile(path, async (file) => {
        const handle = file.open(FileMode.WriteOnly);
        try {
          await writeChunks((bytes) => handle.writeBytes(bytes));
        } finally {
          handle.close();
        }
      }),
    async listFiles(directoryPath) {
      const directory = new Directory(root, directoryPath);
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => file.name);
    },
    async deletePath(path) {
      deleteIfExists(new File(root, path));
      deleteIfExists(new Directory(root, path));
    },
  };
}
