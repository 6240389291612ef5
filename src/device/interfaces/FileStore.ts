export interface ReadableFile {
  name: string;
  byteCount: number;
  /** Returns at most length bytes from offset; fewer only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export type AppendBytes = (bytes: Uint8Array) => void;

/** One root directory. Every path is relative to it and uses `/`. */
export interface FileStore {
  /** Returns a URI for an image view. Never store it: the root moves when iOS updates the app. */
  resolveUri(path: string): string;
  /** Returns null when path does not exist. */
  openFile(path: string): Promise<ReadableFile | null>;
  /** Creates parent directories. A failure leaves no partial file at path. */
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  /** Like writeFile, for content that writeChunks appends piece by piece. */
  streamFile(path: string, writeChunks: (appendBytes: AppendBytes) => Promise<void>): Promise<void>;
  /** Returns the names of the files directly in directoryPath; none when it does not exist. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
}
