import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import range from 'lodash/range';

import { buildData, buildWish } from '@test/builders';
import { readJpegSource } from '@test/fakes/createFakePhotos';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { advanceTimers, enterText, getControl, pressControl } from '@test/interactions';
import { renderApp } from '@test/renderApp';

async function openEditor(services = createFakeServices()) {
  const app = await renderApp({ url: '/add-wish', services });
  await enterText('Title', 'Bike');

  async function pickPhotos(uris: string[]) {
    services.photos.urisToPick = uris;
    await pressControl('Library');
  }

  /** Saves, and returns the URI that each stored image was converted from. */
  async function saveAndListSources() {
    await pressControl('Save');
    return app
      .getData()
      .wishes[0].images.map((path) => readJpegSource(services.documentFiles.files.get(path)!));
  }

  return { services, pickPhotos, saveAndListSources };
}

describe('photos from the library', () => {
  it('stores the picked photos in order', async () => {
    const { pickPhotos, saveAndListSources } = await openEditor();
    await pickPhotos(['first', 'second']);

    expect(await saveAndListSources()).toEqual(['first', 'second']);
  });

  it('moves the chosen cover to the front', async () => {
    const { pickPhotos, saveAndListSources } = await openEditor();
    await pickPhotos(['first', 'second']);
    await pressControl('Photo 2 of 2');
    await pressControl('Use as cover');

    expect(await saveAndListSources()).toEqual(['second', 'first']);
  });

  it('does not store a removed photo', async () => {
    const { pickPhotos, saveAndListSources } = await openEditor();
    await pickPhotos(['first', 'second']);
    await pressControl('Photo 1 of 2');
    await pressControl('Remove photo');

    expect(await saveAndListSources()).toEqual(['second']);
  });

  it('disables both sources at nine photos', async () => {
    const { pickPhotos } = await openEditor();
    await pickPhotos(range(9).map(String));

    expect(getControl('Library')).toBeDisabled();
    expect(getControl('Camera')).toBeDisabled();
  });

  it('leaves no file behind when the editor is cancelled', async () => {
    const { services, pickPhotos } = await openEditor();
    await pickPhotos(['first']);
    await pressControl('Cancel');
    await advanceTimers();

    expect([
      ...services.cacheFiles.files.keys(),
      ...(await services.documentFiles.listFiles('images')),
    ]).toEqual([]);
  });

  it('adds the other photos when one fails to convert', async () => {
    const { services, pickPhotos, saveAndListSources } = await openEditor();
    services.photos.failures.failOnce('convertToJpeg');
    await pickPhotos(['first', 'second']);

    expect(screen.getByText(/A photo couldn't be added/)).toBeOnTheScreen();
    expect(await saveAndListSources()).toEqual(['second']);
  });

  it('recovers photos picked while Android had destroyed the activity', async () => {
    const services = createFakeServices();
    services.photos.pendingUris = ['pending'];
    const { saveAndListSources } = await openEditor(services);

    expect(await saveAndListSources()).toEqual(['pending']);
  });
});

describe('photos from the camera', () => {
  it('stores the photo that was taken', async () => {
    const { saveAndListSources } = await openEditor();
    await pressControl('Camera');
    await pressControl('Take photo');

    expect(await saveAndListSources()).toHaveLength(1);
  });

  it('explains when access is denied', async () => {
    const { services } = await openEditor();
    services.camera.isPermissionGranted = false;
    await pressControl('Camera');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });
});

describe('a missing photo file', () => {
  it('shows the placeholder', async () => {
    await renderApp({
      data: buildData({ wishes: [buildWish({ images: ['images/missing.jpg'] })] }),
      url: '/wish/wish-1',
    });
    const image = screen
      .UNSAFE_getAllByType(Image)
      .find(({ props }) => props.accessibilityLabel === 'Photo 1 of 1');
    act(() => image?.props.onError());

    expect(screen.getByText('Photo not found')).toBeOnTheScreen();
  });
});
