export type PhotoPickResult = { status: 'picked'; uris: string[] } | { status: 'denied' };

export interface PhotoService {
  /** maxCount is at least 1. Cancelling returns no uris. */
  pickPhotos(maxCount: number): Promise<PhotoPickResult>;
  /** Returns, once, the photos picked while Android had destroyed the activity. */
  takePendingPhotos(): Promise<string[]>;
  /** Returns a resized JPEG without metadata, and deletes the temporary file at temporaryUri. */
  convertToJpeg(temporaryUri: string): Promise<Uint8Array>;
}
