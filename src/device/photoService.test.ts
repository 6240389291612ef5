import { Paths } from 'expo-file-system';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { createFile, listFilePaths, resetFileSystem } from '@test/expoMocks/fileSystem';
import { retainedObjects } from '@test/expoMocks/imageManipulator';

import { photoService } from './photoService';

jest.mock('expo-image-picker');
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('@test/expoMocks/imageManipulator').imageManipulatorMock,
);

const PICKER_RESULT = { canceled: false, assets: [{ uri: 'file:///b' }, { uri: 'file:///a' }] };

async function convertPhoto(fields = {}) {
  const photo = { format: 'heic', width: 4032, height: 3024, exif: { GPSLatitude: 35 }, ...fields };
  const { uri } = createFile(Paths.cache, 'ImagePicker/a.heic', JSON.stringify(photo));
  return JSON.parse(new TextDecoder().decode(await photoService.convertToJpeg(uri)));
}

beforeEach(resetFileSystem);

describe('convertToJpeg', () => {
  it('encodes HEIC as a compressed JPEG', async () => {
    expect(await convertPhoto({ format: 'heic' })).toMatchObject({ format: 'jpeg', compress: 0.8 });
  });

  it('encodes a small JPEG again, which removes its metadata', async () => {
    expect(await convertPhoto({ format: 'jpeg', width: 64, height: 48 })).not.toHaveProperty(
      'exif',
    );
  });

  it.each([
    [4032, 3024, { width: 1600, height: 1200 }],
    [3024, 4032, { width: 1200, height: 1600 }],
    [640, 480, { width: 640, height: 480 }],
    [9000, 1, { width: 1600, height: 1 }],
  ])('sizes %i by %i pixels as %j', async (width, height, expectedSize) => {
    expect(await convertPhoto({ width, height })).toMatchObject(expectedSize);
  });

  it('leaves no file in the cache', async () => {
    await convertPhoto();

    expect(listFilePaths(Paths.cache)).toEqual([]);
  });

  it('releases the decoded images', async () => {
    await convertPhoto();

    expect(retainedObjects.size).toBe(0);
  });

  it('deletes a source that cannot be decoded', async () => {
    const { uri } = createFile(Paths.cache, 'ImagePicker/a.jpg', 'not an image');

    await expect(photoService.convertToJpeg(uri)).rejects.toThrow();

    expect(listFilePaths(Paths.cache)).toEqual([]);
  });
});

describe('pickPhotos', () => {
  beforeEach(() => launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT));

  it('returns the uris in selection order', async () => {
    expect(await photoService.pickPhotos(9)).toEqual(['file:///b', 'file:///a']);
  });

  it('limits the selection to maxCount', async () => {
    await photoService.pickPhotos(4);

    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 4 }),
    );
  });

  it('rejects a maxCount of 0', async () => {
    await expect(photoService.pickPhotos(0)).rejects.toThrow('maxCount must be at least 1');
  });

  it('returns no uris when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoService.pickPhotos(9)).toEqual([]);
  });
});

describe('takePendingPhotos', () => {
  it('returns the uris picked while the activity was destroyed', async () => {
    getPendingResultAsync.mockResolvedValue(PICKER_RESULT);

    expect(await photoService.takePendingPhotos()).toEqual(['file:///b', 'file:///a']);
  });

  it.each([null, { code: 'ERR_FAILED_TO_READ_FILE' }])(
    'returns no uris for the result %j',
    async (result) => {
      getPendingResultAsync.mockResolvedValue(result);

      expect(await photoService.takePendingPhotos()).toEqual([]);
    },
  );
});
