import type { PhotoService } from '@/device/interfaces/PhotoService';
import { JPEG_QUALITY, limitPhotoSize } from '@/device/photoFormat';

import { chooseFiles } from './browserFiles';

async function convertToJpeg(temporaryUri: string): Promise<Uint8Array> {
  const image = new Image();
  image.src = temporaryUri;
  await image.decode().finally(() => URL.revokeObjectURL(temporaryUri));

  const { width, height } = limitPhotoSize(image);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

export function createBrowserPhotoService(): PhotoService {
  return {
    async pickPhotos(maxCount) {
      const files = await chooseFiles({ accept: 'image/*', multiple: true });
      return files.slice(0, maxCount).map((file) => URL.createObjectURL(file));
    },
    takePendingPhotos: async () => [],
    convertToJpeg,
  };
}
