import type { PhotoService } from '@/device/interfaces/PhotoService';
import { JPEG_QUALITY, limitPhotoSize } from '@/device/photoFormat';

import type { SimulatedDevice } from '../simulatedDevice';
import { chooseFiles } from './browserFiles';
import { requestPermission } from './permissions';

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

export function createBrowserPhotoService(device: SimulatedDevice): PhotoService {
  return {
    async pickPhotos(maxCount) {
      if ((await requestPermission(device, 'photos')) === 'denied') return { status: 'denied' };
      const files = await chooseFiles({ accept: 'image/*', multiple: true });
      const uris = files.slice(0, maxCount).map((file) => URL.createObjectURL(file));
      return { status: 'picked', uris };
    },
    takePendingPhotos: async () => [],
    convertToJpeg,
  };
}
