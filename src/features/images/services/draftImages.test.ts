import { buildJpegBytes } from '@test/fakes/createFakePhotos';
import { createFakeServices } from '@test/fakes/createFakeServices';

import { createDraftImage, deleteDraftImages, resolveImageUri } from './draftImages';

const PICKED_URI = 'file:///picker/photo.heic';

describe('createDraftImage', () => {
  it('stores the re-encoded photo in the cache', async () => {
    const services = createFakeServices();

    const { path } = await createDraftImage(services, PICKED_URI);

    expect(services.cacheFiles.files.get(path)).toEqual(buildJpegBytes(PICKED_URI));
  });
});

describe('deleteDraftImages', () => {
  it('leaves no file behind when the editor is cancelled', async () => {
    const services = createFakeServices();

    await deleteDraftImages(services, [await createDraftImage(services, PICKED_URI)]);

    expect([...services.cacheFiles.listPaths(), ...services.documentFiles.listPaths()]).toEqual([]);
  });

  it('keeps a saved image', async () => {
    const services = createFakeServices();
    await services.documentFiles.writeFile('images/a.jpg', 'jpeg');

    await deleteDraftImages(services, [{ path: 'images/a.jpg', isDraft: false }]);

    expect(services.documentFiles.listPaths()).toEqual(['images/a.jpg']);
  });

  it('resolves when a deletion fails', async () => {
    const services = createFakeServices();
    const draft = await createDraftImage(services, PICKED_URI);
    services.cacheFiles.failures.failOnce('deletePath');

    await expect(deleteDraftImages(services, [draft])).resolves.toBeUndefined();
  });
});

describe('resolveImageUri', () => {
  it('resolves a draft in the cache directory', () => {
    const uri = resolveImageUri(createFakeServices(), { path: 'drafts/a.jpg', isDraft: true });

    expect(uri).toBe('file:///cache/drafts/a.jpg');
  });
});
