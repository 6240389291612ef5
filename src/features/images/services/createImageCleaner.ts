import type { FileStore } from '@/device/interfaces/FileStore';
import type { AppData } from '@/domain/model';
import type { AppStore } from '@/store/createAppStore';

export interface ImageCleaner {
  /** Deletes files that were written for a change that was not saved. Never rejects. */
  deleteImages(paths: readonly string[]): Promise<void>;
}

function listImagePaths(data: AppData): string[] {
  return data.wishes.flatMap((wish) => wish.images);
}

/**
 * Deletes the image files that a saved change released, and retries a failure at the next event.
 * It never compares the directory with the data, because damaged storage can read as empty.
 */
export function createImageCleaner(documentFiles: FileStore, store: AppStore): ImageCleaner {
  const pendingPaths = new Set<string>();

  async function deleteImage(path: string): Promise<void> {
    pendingPaths.add(path);
    await documentFiles.deletePath(path);
    pendingPaths.delete(path);
  }

  async function deleteImages(paths: Iterable<string>): Promise<void> {
    await Promise.allSettled(Array.from(paths, deleteImage));
  }

  store.addSaveListener(async ({ data, previousData }) => {
    if (previousData && previousData.wishes !== data.wishes) {
      for (const path of listImagePaths(previousData)) pendingPaths.add(path);
    }
    if (pendingPaths.size === 0) return;
    for (const path of listImagePaths(data)) pendingPaths.delete(path);
    await deleteImages(pendingPaths);
  });

  return { deleteImages };
}
