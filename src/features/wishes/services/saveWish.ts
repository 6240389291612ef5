import type { Change } from '@/domain/change';
import { copyDraftImage, type EditorImage } from '@/features/images/services/draftImages';
import type { Runtime } from '@/features/startup/services/createRuntime';
import { type CommitResult, SAVE_FAILED } from '@/store/createAppStore';

/**
 * Copies the drafts among images to the document directory and commits the change. Unless it is
 * saved, the copies are deleted. The drafts stay, so that the editor can try again.
 */
export async function saveWish(
  { services, store, imageCleaner }: Runtime,
  images: readonly EditorImage[],
  createChange: (imagePaths: string[]) => Change,
): Promise<CommitResult> {
  const copiedPaths: string[] = [];

  async function copyDrafts(): Promise<string[]> {
    const imagePaths: string[] = [];
    for (const image of images) {
      const path = image.isDraft ? await copyDraftImage(services, image.path) : image.path;
      if (image.isDraft) copiedPaths.push(path);
      imagePaths.push(path);
    }
    return imagePaths;
  }

  let result = SAVE_FAILED;
  try {
    const imagePaths = await copyDrafts().catch(() => null);
    if (imagePaths) result = await store.commitChange(createChange(imagePaths));
    return result;
  } finally {
    if (!result.isSaved) await imageCleaner.deleteImages(copiedPaths);
  }
}
