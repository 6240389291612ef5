import type { PhotoService } from '@/device/interfaces/PhotoService';

import { createFailureInjector } from './createFailureInjector';
import { toBytes } from './createFakeFileStore';

/** Returns what the fake convertToJpeg makes of temporaryUri: JPEG markers around the URI. */
export function buildJpegBytes(temporaryUri: string) {
  return new Uint8Array([0xff, 0xd8, 0xff, ...toBytes(temporaryUri), 0xff, 0xd9]);
}

/** The inverse of buildJpegBytes. */
export function readJpegSource(jpegBytes: Uint8Array) {
  return Buffer.from(jpegBytes.slice(3, -2)).toString();
}

export function createFakePhotos() {
  const failures = createFailureInjector<keyof PhotoService>();

  const photos = {
    failures,
    /** The photos that the user picks; none cancels the picker. */
    urisToPick: [] as string[],
    /** The photos picked while Android had destroyed the activity. */
    pendingUris: [] as string[],

    async pickPhotos(maxCount: number): Promise<string[]> {
      failures.throwIfFailing('pickPhotos');
      return photos.urisToPick.slice(0, maxCount);
    },
    takePendingPhotos: async (): Promise<string[]> => photos.pendingUris.splice(0),
    async convertToJpeg(temporaryUri: string) {
      failures.throwIfFailing('convertToJpeg', temporaryUri);
      return buildJpegBytes(temporaryUri);
    },
  };
  return photos;
}
