import { File } from 'expo-file-system';
import { SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { deleteIfExists } from './files/localFiles';
import type { PhotoService } from './interfaces/PhotoService';
import { limitPhotoSize } from './photoFormat';
import { transformImage } from './transformImage';

function listUris(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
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
    return listUris(result);
  },
  async takePendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? listUris(result) : [];
  },
  convertToJpeg: (temporaryUri) =>
    transformImage(temporaryUri, SaveFormat.JPEG, (context, image) =>
      context.resize(limitPhotoSize(image)),
    ).finally(() => deleteIfExists(new File(temporaryUri))),
};
