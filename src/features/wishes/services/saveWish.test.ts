import { editWish, type WishInput } from '@/domain/wishes/wishChanges';
import { createDraftImage, resolveImageUri } from '@/features/images/services/draftImages';
import { SAVE_FAILED } from '@/store/createAppStore';
import { buildData, buildWish, buildWishInput, NOW } from '@test/builders';
import { buildJpegBytes } from '@test/fakes/createFakePhotos';
import type { FakeServices } from '@test/fakes/createFakeServices';
import { startRuntime } from '@test/fakes/startRuntime';

import { saveWish } from './saveWish';

const SAVED_PATH = 'images/saved.jpg';

/** The editor holds a draft, the saved image and another draft. */
async function openEditor() {
  const runtime = await startRuntime(buildData({ wishes: [buildWish({ images: [SAVED_PATH] })] }));
  const { services, store } = runtime;
  await services.documentFiles.writeFile(SAVED_PATH, buildJpegBytes('saved'));
  const editorImages = [
    await createDraftImage(services, 'first'),
    { path: SAVED_PATH, isDraft: false },
    await createDraftImage(services, 'last'),
  ];

  async function submitEditor(overrides: Partial<WishInput> = {}) {
    const result = await saveWish(
      runtime,
      editorImages,
      (images) => (data, context) =>
        editWish(data, 'wish-1', buildWishInput({ images, ...overrides }), context),
    );
    await store.waitUntilIdle();
    return result;
  }

  return { ...runtime, submitEditor };
}

describe('saveWish', () => {
  it('stores the images in the document directory, in the order of the editor', async () => {
    const { getData, services, submitEditor } = await openEditor();

    await submitEditor();

    const contents = getData().wishes[0]?.images.map((path) =>
      services.documentFiles.files.get(path),
    );
    expect(contents).toEqual(['first', 'saved', 'last'].map(buildJpegBytes));
  });

  it('stores paths that still resolve after the document directory moves', async () => {
    const { services, submitEditor } = await openEditor();
    await submitEditor();
    services.documentFiles.rootUri = 'file:///new-container';

    const { getData } = await startRuntime(null, services);

    const uris = getData().wishes[0]?.images.map((path) =>
      resolveImageUri(services, { path, isDraft: false }),
    );
    expect(uris?.sort()).toEqual(
      services.documentFiles.listPaths('images').map((path) => `file:///new-container/${path}`),
    );
  });

  it('deletes the copies when the change violates a rule', async () => {
    const { services, submitEditor } = await openEditor();

    await submitEditor({ reminderAt: NOW.toISOString() });

    expect(services.documentFiles.listPaths('images')).toEqual([SAVED_PATH]);
  });

  it('retries a failed deletion of a copy at the next event', async () => {
    const { enterForeground, services, submitEditor } = await openEditor();
    services.documentFiles.failures.failOnce('deletePath');
    await submitEditor({ reminderAt: NOW.toISOString() });

    await enterForeground();

    expect(services.documentFiles.listPaths('images')).toEqual([SAVED_PATH]);
  });
});

describe.each<[string, (services: FakeServices) => unknown]>([
  ['the save fails', ({ repository }) => repository.failures.failOnce('saveData')],
  ['the second copy fails', ({ documentFiles }) => documentFiles.failures.failOnce('writeFile', 1)],
  ['a draft cannot be read', ({ cacheFiles }) => cacheFiles.failures.failOnce('openFile', 1)],
])('saveWish when %s', (_, injectFailure) => {
  async function submitWithFailure() {
    const editor = await openEditor();
    injectFailure(editor.services);
    return { ...editor, result: await editor.submitEditor() };
  }

  it('reports saveFailed', async () => {
    expect((await submitWithFailure()).result).toEqual(SAVE_FAILED);
  });

  it('leaves exactly the file that the wish still uses', async () => {
    const { services } = await submitWithFailure();

    expect(services.documentFiles.listPaths('images')).toEqual([SAVED_PATH]);
  });

  it('succeeds on a second attempt with the same drafts', async () => {
    const { submitEditor } = await submitWithFailure();

    expect(await submitEditor()).toEqual({ isSaved: true });
  });
});
