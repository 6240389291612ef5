import noop from 'lodash/noop';

import { WIDGET_DIRECTORY } from '@/domain/snapshot/snapshotPaths';

import type { FileStore } from '../interfaces/FileStore';

const IMAGE_DIRECTORY = `${WIDGET_DIRECTORY}/images`;

/** A small copy of a photo or a scene. One fileName always has the same content. */
export interface WidgetImage<Key = string> {
  key: Key;
  fileName: string;
  renderBytes(): Promise<Uint8Array>;
}

function getImagePath(fileName: string): string {
  return `${IMAGE_DIRECTORY}/${fileName}`;
}

/** An image that fails is skipped: the widget shows a placeholder, and the next call retries. */
export async function writeMissingImages(files: FileStore, images: WidgetImage[]): Promise<void> {
  const fileNames = await files.listFiles(IMAGE_DIRECTORY);
  for (const image of images.filter(({ fileName }) => !fileNames.includes(fileName))) {
    await image
      .renderBytes()
      .then((bytes) => files.writeFile(getImagePath(image.fileName), bytes))
      .catch(noop);
  }
}

/** Returns, by key, the URI of each of images that has a file. */
export async function findImageUris<Key>(
  files: FileStore,
  images: WidgetImage<Key>[],
): Promise<Map<Key, string>> {
  const fileNames = await files.listFiles(IMAGE_DIRECTORY);
  return new Map(
    images
      .filter(({ fileName }) => fileNames.includes(fileName))
      .map(({ key, fileName }) => [key, files.resolveUri(getImagePath(fileName))]),
  );
}

export async function deleteUnusedImages(
  files: FileStore,
  usedImages: WidgetImage[],
): Promise<void> {
  for (const fileName of await files.listFiles(IMAGE_DIRECTORY)) {
    const isUsed = usedImages.some((image) => image.fileName === fileName);
    if (!isUsed) await files.deletePath(getImagePath(fileName));
  }
}
