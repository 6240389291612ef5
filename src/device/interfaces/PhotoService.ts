export interface PhotoService {
  /** Returns at most maxCount temporary URIs; none when the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** Returns, once, the photos picked while Android had destroyed the activity. */
  takePendingPhotos(): Promise<string[]>;
  /** Returns a resized JPEG without metadata, and deletes the temporary file at temporaryUri. */
  convertToJpeg(temporaryUri: string): Promise<Uint8Array>;
}
