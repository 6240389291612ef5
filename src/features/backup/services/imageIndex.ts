import { readJsonFile } from '@/device/interfaces/fileContents';
import type { FileStore } from '@/device/interfaces/FileStore';
import type { ParsedImport } from '@/domain/backup/importResult';
import type { AppData } from '@/domain/model';
import { getWishesById } from '@/domain/wishes/wishIndex';
import { IMAGE_DIRECTORY } from '@/features/images/services/imagePaths';

import { BACKUP_DIRECTORY } from './backupPaths';

type ImageIndex = [wishId: string, imagePaths: string[]][];

export function getImageIndexPath(backupPath: string): string {
  return `${backupPath}.images`;
}

/** A JSON backup names no images, but the image files outlive a loss of storage. */
export async function writeImageIndex(
  documentFiles: FileStore,
  backupPath: string,
  data: AppData,
): Promise<void> {
  const index: ImageIndex = data.wishes
    .filter(({ images }) => images.length > 0)
    .map(({ id, images }) => [id, images]);
  if (index.length > 0)
    await documentFiles.writeFile(getImageIndexPath(backupPath), JSON.stringify(index));
}

/** Gives each wish of a daily backup that currentData lacks the image files that still exist. */
export async function relinkImages(
  documentFiles: FileStore,
  backupName: string,
  parsed: ParsedImport,
  currentData: AppData,
): Promise<ParsedImport> {
  const indexPath = getImageIndexPath(`${BACKUP_DIRECTORY}/${backupName}`);
  const index = await readJsonFile<ImageIndex>(documentFiles, indexPath);
  if (!index) return parsed;

  const currentWishes = getWishesById(currentData.wishes);
  const pathsByWishId = new Map(index.filter(([wishId]) => !currentWishes.has(wishId)));
  const fileNames = await documentFiles.listFiles(IMAGE_DIRECTORY);
  const existingPaths = new Set(fileNames.map((name) => `${IMAGE_DIRECTORY}/${name}`));
  const wishes = parsed.wishes.map((wish) => ({
    ...wish,
    images: pathsByWishId.get(wish.id)?.filter((path) => existingPaths.has(path)) ?? [],
  }));
  return { ...parsed, wishes };
}
