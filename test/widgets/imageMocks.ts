import { Paths } from 'expo-file-system';
import uniqueId from 'lodash/uniqueId';

import { createFile } from '../expoMocks/fileSystem';
import { imageManipulatorMock } from '../expoMocks/imageManipulator';

export const cropImage = jest.fn();

/** Replaces expo-image-manipulator, and records each crop in cropImage. */
export const croppingManipulatorMock = {
  ...imageManipulatorMock,
  ImageManipulator: {
    manipulate: (sourceUri: string) =>
      Object.assign(imageManipulatorMock.ImageManipulator.manipulate(sourceUri), {
        crop: cropImage,
      }),
  },
};

async function downloadAsync() {
  const content = JSON.stringify({ width: 1170, height: 660 });
  return { localUri: createFile(Paths.document, `bundle/${uniqueId()}.png`, content).uri };
}

/** Replaces expo-asset. */
export const assetMock = { Asset: { fromModule: () => ({ hash: 'hash', downloadAsync }) } };

/** Creates the photo of buildPhotoWish(wishId). */
export function createPhotoFile(wishId: string) {
  createFile(Paths.document, `images/${wishId}.jpg`, JSON.stringify({ width: 1600, height: 1200 }));
}
