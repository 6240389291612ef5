// An image file is modelled as JSON: { format, width, height, exif? }.
import { File, Paths } from 'expo-file-system';
import uniqueId from 'lodash/uniqueId';

import { createFile } from './fileSystem';

/** The contexts and images that hold native memory because they have not been released. */
export const retainedObjects = new Set();

/** Like a native shared object, it throws when it is used after release(). */
function createSharedObject(members) {
  retainedObjects.add(members);
  return new Proxy(members, {
    get(target, key) {
      if (!retainedObjects.has(target))
        throw new Error(`"${String(key)}" was read after release()`);
      return key === 'release' ? () => retainedObjects.delete(target) : target[key];
    },
  });
}

function createImage({ width, height }) {
  return createSharedObject({
    width,
    height,
    async saveAsync({ format, compress = 1 }) {
      const content = JSON.stringify({ format, compress, width, height });
      const { uri } = createFile(Paths.cache, `ImageManipulator/${uniqueId()}.jpg`, content);
      return { uri, width, height };
    },
  });
}

function createContext(sourceUri) {
  let outputSize = null;
  const context = createSharedObject({
    resize(size) {
      outputSize = size;
      return context;
    },
    renderAsync: async () =>
      createImage(outputSize ?? JSON.parse(await new File(sourceUri).text())),
  });
  return context;
}

/** Replaces expo-image-manipulator. */
export const imageManipulatorMock = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
  ImageManipulator: { manipulate: createContext },
};
