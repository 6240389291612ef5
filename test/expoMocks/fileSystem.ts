// Helpers for the in-memory native module that expo-file-system provides to jest-expo.
import { type Directory, File, Paths } from 'expo-file-system';

export function resetFileSystem() {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
}

export function createFile(root: Directory, path: string, content: string | Uint8Array = '') {
  const file = new File(root, path);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

/** Returns the path of every file under directory, at any depth. */
export function listFilePaths(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof File
        ? entry.name
        : listFilePaths(entry).map((path) => `${entry.name}/${path}`),
    );
}
