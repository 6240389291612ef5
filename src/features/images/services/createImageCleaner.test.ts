import type { Change } from '@/domain/change';
import { deleteWishes, editWish } from '@/domain/wishes/wishChanges';
import { buildData, buildWish, buildWishInput } from '@test/builders';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { startRuntime } from '@test/fakes/startRuntime';

const IMAGE_PATHS = ['images/a.jpg', 'images/b.jpg', 'images/c.jpg'];
const DATA = buildData({
  wishes: [
    buildWish({ id: 'wish-1', images: ['images/a.jpg', 'images/b.jpg'] }),
    buildWish({ id: 'wish-2', images: ['images/c.jpg'] }),
  ],
});

const deleteFirstWish: Change = (data) => deleteWishes(data, ['wish-1']);

async function startWithImageFiles(data: typeof DATA | null = DATA) {
  const services = createFakeServices();
  const { documentFiles } = services;
  for (const path of IMAGE_PATHS) await documentFiles.writeFile(path, 'jpeg');
  return { ...(await startRuntime(data, services)), documentFiles };
}

describe('createImageCleaner', () => {
  it('deletes the files of a deleted wish', async () => {
    const { commitAndWait, documentFiles } = await startWithImageFiles();

    await commitAndWait(deleteFirstWish);

    expect(documentFiles.listPaths('images')).toEqual(['images/c.jpg']);
  });

  it('deletes the file of a photo removed by an edit', async () => {
    const { commitAndWait, documentFiles } = await startWithImageFiles();
    const input = buildWishInput({ images: ['images/b.jpg'] });

    await commitAndWait((data, context) => editWish(data, 'wish-1', input, context));

    expect(documentFiles.listPaths('images')).toEqual(['images/b.jpg', 'images/c.jpg']);
  });

  it('deletes nothing when the save fails', async () => {
    const { commitAndWait, documentFiles, services } = await startWithImageFiles();
    services.repository.failures.failOnce('saveData');

    await commitAndWait(deleteFirstWish);

    expect(documentFiles.listPaths('images')).toEqual(IMAGE_PATHS);
  });

  it('deletes nothing because storage reads as empty', async () => {
    const { commitAndWait, documentFiles } = await startWithImageFiles(null);

    await commitAndWait((data) => ({ ...data, wishes: [buildWish()] }));

    expect(documentFiles.listPaths('images')).toEqual(IMAGE_PATHS);
  });

  it('deletes the other files when one deletion fails', async () => {
    const { commitAndWait, documentFiles } = await startWithImageFiles();
    documentFiles.failures.failAlways('deletePath', (path) => path === 'images/a.jpg');

    await commitAndWait(deleteFirstWish);

    expect(documentFiles.listPaths('images')).toEqual(['images/a.jpg', 'images/c.jpg']);
  });

  it('retries a failed deletion at the next event', async () => {
    const { commitAndWait, documentFiles, enterForeground } = await startWithImageFiles();
    documentFiles.failures.failAlways('deletePath');
    await commitAndWait(deleteFirstWish);
    documentFiles.failures.clearFailures();

    await enterForeground();

    expect(documentFiles.listPaths('images')).toEqual(['images/c.jpg']);
  });
});
