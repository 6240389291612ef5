import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { deleteIfExists } from './files/localFiles';
import type { PhotoService } from './interfaces/PhotoService';
import { JPEG_QUALITY, limitPhotoSize } from './photoFormat';

function listUris(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

/** The manipulator keeps only pixels, so the result has no EXIF or GPS data. */
async function renderJpeg(sourceUri: string): Promise<File> {
  const context = ImageManipulator.manipulate(sourceUri);
  // A decoded photo holds tens of megabytes, which must not wait for garbage collection.
  try {
    const originalImage = await context.renderAsync();
    context.resize(limitPhotoSize(originalImage));
    originalImage.release();
    const resizedImage = await context.renderAsync();
    const { uri } = await resizedImage
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => resizedImage.release());
    return new File(uri);
  } finally {
    context.release();
  }
}

export const photoService: PhotoService = {
  // The system picker runs outside the app and needs no permission on either platform.
  async pickPhotos(maxCount) {
    // A selectionLimit of 0 would mean unlimited.
    if (maxCount < 1) throw new RangeError(`maxCount must be at least 1, but is ${maxCount}`);
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return { status: 'picked', uris: listUris(result) };
  },
  async takePendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? listUris(result) : [];
  },
  async convertToJpeg(temporaryUri) {
    const jpegFile = await renderJpeg(temporaryUri).finally(() =>
      deleteIfExists(new File(temporaryUri)),
    );
    return jpegFile.bytes().finally(() => deleteIfExists(jpegFile));
  },
};
