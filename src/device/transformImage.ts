import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  type SaveFormat,
} from 'expo-image-manipulator';

import { deleteIfExists } from './files/localFiles';
import { JPEG_QUALITY } from './photoFormat';

/** Returns the encoded result. The manipulator keeps only pixels, so it has no EXIF or GPS data. */
export async function transformImage(
  sourceUri: string,
  format: SaveFormat,
  applyTransforms: (context: ImageManipulatorContext, originalImage: ImageRef) => void,
): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(sourceUri);
  // A decoded photo holds tens of megabytes, which must not wait for garbage collection.
  try {
    const originalImage = await context.renderAsync();
    applyTransforms(context, originalImage);
    originalImage.release();
    const image = await context.renderAsync();
    const { uri } = await image
      .saveAsync({ format, compress: JPEG_QUALITY })
      .finally(() => image.release());
    const file = new File(uri);
    return await file.bytes().finally(() => deleteIfExists(file));
  } finally {
    context.release();
  }
}
