import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { WIDGET_NAMES } from '@/widgets/selectWidgetWishes';
import { listFilePaths, resetFileSystem } from '@test/expoMocks/fileSystem';
import { retainedObjects } from '@test/expoMocks/imageManipulator';
import { getDrawnWidget } from '@test/widgets/androidLauncher';
import { buildPhotoWish, buildSnapshot } from '@test/widgets/buildSnapshot';
import { APP_GROUP_DIRECTORY, storedWidgets } from '@test/widgets/expoWidgetsMock';
import { createPhotoFile, cropImage } from '@test/widgets/imageMocks';

import { createWidgetPublisher } from './createWidgetPublisher';
import { createFileStore } from '../files/createFileStore';

jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('@test/widgets/imageMocks').croppingManipulatorMock,
);
jest.mock('expo-asset', () => jest.requireActual('@test/widgets/imageMocks').assetMock);
jest.mock(
  'expo-widgets',
  () => jest.requireActual('@test/widgets/expoWidgetsMock').expoWidgetsMock,
);

const isIos = Platform.OS === 'ios';
const imageDirectory = new Directory(
  isIos ? APP_GROUP_DIRECTORY : Paths.document,
  'widgets/images',
);

function publishWishes(wishes) {
  return createWidgetPublisher(createFileStore(Paths.document)).publishSnapshot(
    buildSnapshot(wishes),
  );
}

function listThumbnailNames() {
  return listFilePaths(imageDirectory).filter((name) => name.endsWith('.jpg'));
}

/** Returns what the native side holds of a widget, as JSON. */
function serializeWidget(name) {
  return JSON.stringify(
    isIos ? storedWidgets.get(name) : [getDrawnWidget(name), getDrawnWidget(name, 'dark')],
  );
}

beforeEach(() => {
  resetFileSystem();
  cropImage.mockClear();
  ['a', 'b'].forEach(createPhotoFile);
});

it.each(WIDGET_NAMES)('sends the new snapshot to %s', async (name) => {
  await publishWishes([buildPhotoWish('a', { title: 'Telescope' })]);
  expect(serializeWidget(name)).toContain('Telescope');
});

it.each(WIDGET_NAMES)('leaves no title in %s after an empty snapshot', async (name) => {
  await publishWishes([buildPhotoWish('a', { title: 'Telescope' })]);
  await publishWishes([]);
  expect(serializeWidget(name)).not.toContain('Telescope');
});

describe('thumbnails', () => {
  it('crops the center square of the photo', async () => {
    await publishWishes([buildPhotoWish('a')]);
    expect(cropImage).toHaveBeenCalledWith({ originX: 200, originY: 0, width: 1200, height: 1200 });
  });

  it('stores a small JPEG', async () => {
    await publishWishes([buildPhotoWish('a')]);
    const thumbnail = JSON.parse(await new File(imageDirectory, 'a.jpg').text());
    expect(thumbnail).toMatchObject({ format: 'jpeg', width: 384, height: 384 });
  });

  it('renders each photo once', async () => {
    await publishWishes([buildPhotoWish('a')]);
    await publishWishes([buildPhotoWish('a', { savedMinor: 1 })]);
    expect(cropImage).toHaveBeenCalledTimes(1);
  });

  it('leaves no temporary file', async () => {
    await publishWishes([buildPhotoWish('a')]);
    expect(listFilePaths(Paths.cache)).toEqual([]);
  });

  it('releases native images, also when a photo is missing', async () => {
    await publishWishes([buildPhotoWish('a'), buildPhotoWish('missing')]);
    expect(retainedObjects.size).toBe(0);
  });

  it('deletes the thumbnail of a photo that no widget shows', async () => {
    await publishWishes([buildPhotoWish('a'), buildPhotoWish('b')]);
    await publishWishes([
      buildPhotoWish('a'),
      buildPhotoWish('b', { pinned: false, state: 'owned' }),
    ]);
    expect(listThumbnailNames()).toEqual(['a.jpg']);
  });

  it('deletes every thumbnail after an empty snapshot', async () => {
    await publishWishes([buildPhotoWish('a'), buildPhotoWish('b')]);
    await publishWishes([]);
    expect(listThumbnailNames()).toEqual([]);
  });

  it('renders the other photos when one is missing', async () => {
    await publishWishes([buildPhotoWish('missing'), buildPhotoWish('b')]);
    expect(listThumbnailNames()).toEqual(['b.jpg']);
  });

  it('retries a failed photo with the next snapshot', async () => {
    await publishWishes([buildPhotoWish('restored')]);
    createPhotoFile('restored');
    await publishWishes([buildPhotoWish('restored')]);
    expect(listThumbnailNames()).toEqual(['restored.jpg']);
  });
});
