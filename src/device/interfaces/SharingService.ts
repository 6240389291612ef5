import type { ReadableFile } from './FileStore';

export type ExportFormat = 'json' | 'csv' | 'zip';

export interface PickedFile extends ReadableFile {
  /** Deletes the app's temporary copy. The user's file is untouched. */
  deleteCopy(): Promise<void>;
}

export interface SharingService {
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the share sheet for a file of Services.cacheFiles. Cancellation is not reported. */
  shareFile(cachePath: string, format: ExportFormat): Promise<void>;
  /** Returns, once, the text that another app shared to this one. */
  takeSharedText(): string | null;
}
