import type { FileStore } from '@/device/interfaces/FileStore';
import type { AppData } from '@/domain/model';
import type { SaveListener } from '@/store/createAppStore';

function listImagePaths(data: AppData): string[] {
  return data.wishes.flatMap((wish) => wish.images);
}

/**
 * Deletes the image files that a saved change released, and retries a failure at the next event.
 * It never compares the directory with the data, because damaged storage can read as empty.
 */
export function createImageCleanupListener(documentFiles: FileStore): SaveListener {
  const releasedPaths = new Set<string>();

  async function deleteImage(path: string): Promise<void> {
    await documentFiles.deletePath(path);
    releasedPaths.delete(path);
  }

  return async ({ data, previousData }) => {
    if (previousData && previousData.wishes !== data.wishes) {
      for (const path of listImagePaths(previousData)) releasedPaths.add(path);
    }
    if (releasedPaths.size === 0) return;
    for (const path of listImagePaths(data)) releasedPaths.delete(path);
    await Promise.allSettled(Array.from(releasedPaths, deleteImage));
  };
}
