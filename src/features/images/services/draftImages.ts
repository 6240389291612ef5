import { readAllBytes } from '@/device/interfaces/fileContents';
import type { Services } from '@/device/interfaces/Services';

import { createDraftPath, createImagePath } from './imagePaths';

/** A draft is in Services.cacheFiles; any other image is in Services.documentFiles. */
export interface EditorImage {
  path: string;
  isDraft: boolean;
}

/** Re-encodes the picked or captured photo at temporaryUri, and stores it as a draft. */
export async function createDraftImage(
  services: Services,
  temporaryUri: string,
): Promise<EditorImage> {
  const jpegBytes = await services.photos.convertToJpeg(temporaryUri);
  const path = createDraftPath(services.createId);
  await services.cacheFiles.writeFile(path, jpegBytes);
  return { path, isDraft: true };
}

/** Copies the draft at draftPath to the document directory, and returns the path of the copy. */
export async function copyDraftImage(services: Services, draftPath: string): Promise<string> {
  const draftFile = await services.cacheFiles.openFile(draftPath);
  if (!draftFile) throw new Error(`Draft image "${draftPath}" is missing`);
  const path = createImagePath(services.createId);
  await services.documentFiles.writeFile(path, await readAllBytes(draftFile));
  return path;
}

/** Deletes the drafts among images. Never rejects: the next start deletes any that remain. */
export async function deleteDraftImages(
  services: Services,
  images: readonly EditorImage[],
): Promise<void> {
  const drafts = images.filter((image) => image.isDraft);
  await Promise.allSettled(drafts.map((draft) => services.cacheFiles.deletePath(draft.path)));
}

export function resolveImageUri(services: Services, image: EditorImage): string {
  const fileStore = image.isDraft ? services.cacheFiles : services.documentFiles;
  return fileStore.resolveUri(image.path);
}
