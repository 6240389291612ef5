import type { Runtime } from '@/features/startup/services/createRuntime';
import { Asset } from 'expo-asset';

import { replaceCollections } from '../replaceData';
import { createSampleData, getPicturePath } from './createSampleData';
import type { PictureName } from './sampleWishes';

/** renderPictures.ts renders these files from the SVG files beside them. */
const PICTURE_MODULES: Record<PictureName, number> = {
  armchair: require('./pictures/armchair.jpg'),
  bike: require('./pictures/bike.jpg'),
  'camera-back': require('./pictures/camera-back.jpg'),
  'camera-front': require('./pictures/camera-front.jpg'),
  'camera-lens': require('./pictures/camera-lens.jpg'),
  headphones: require('./pictures/headphones.jpg'),
  kyoto: require('./pictures/kyoto.jpg'),
  teapot: require('./pictures/teapot.jpg'),
  tent: require('./pictures/tent.jpg'),
  turntable: require('./pictures/turntable.jpg'),
};

/** Replaces the wishes, deposits and categories, and keeps the settings. One wish has a reminder. */
export async function loadSampleData({ services, store, reminders }: Runtime): Promise<void> {
  await Promise.all(
    Object.entries(PICTURE_MODULES).map(async ([pictureName, pictureModule]) => {
      const response = await fetch(Asset.fromModule(pictureModule).uri);
      if (!response.ok) throw new Error(`GET ${response.url} returned ${response.status}`);
      const bytes = new Uint8Array(await response.arrayBuffer());
      await services.documentFiles.writeFile(getPicturePath(pictureName), bytes);
    }),
  );
  await replaceCollections(store, createSampleData(services.getNow()));
  await reminders.requestPermission();
}
