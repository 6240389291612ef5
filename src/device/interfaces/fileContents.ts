import type { FileStore, ReadableFile } from './FileStore';

export function readAllBytes(file: ReadableFile): Promise<Uint8Array> {
  return file.readBytes(0, file.byteCount);
}

/** Returns null when path does not exist. For files that the app wrote: Value is not validated. */
export async function readJsonFile<Value>(files: FileStore, path: string): Promise<Value | null> {
  const file = await files.openFile(path);
  return file ? JSON.parse(new TextDecoder().decode(await readAllBytes(file))) : null;
}
