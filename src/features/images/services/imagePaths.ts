/** In Services.documentFiles. */
export const IMAGE_DIRECTORY = 'images';

/** In Services.cacheFiles. */
export const DRAFT_DIRECTORY = 'drafts';

export function createImagePath(createId: () => string): string {
  return `${IMAGE_DIRECTORY}/${createId()}.jpg`;
}

export function createDraftPath(createId: () => string): string {
  return `${DRAFT_DIRECTORY}/${createId()}.jpg`;
}
