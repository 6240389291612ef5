import type { FileStore } from '@/device/interfaces/FileStore';
import type { Snapshot } from '@/domain/snapshot/Snapshot';
import type { ThumbnailUris } from '@/widgets/createWidgetContent';
import { listWidgetPhotoPaths } from '@/widgets/selectWidgetWishes';
import { useEffect, useState } from 'react';

async function findPhotoUris(snapshot: Snapshot, documentFiles: FileStore): Promise<ThumbnailUris> {
  const uris = new Map<string, string>();
  for (const path of listWidgetPhotoPaths(snapshot)) {
    if (await documentFiles.openFile(path)) uris.set(path, documentFiles.resolveUri(path));
  }
  return uris;
}

/** The photos themselves stand in for the thumbnails; the style sheet crops them. */
export function useThumbnailUris(snapshot: Snapshot, documentFiles: FileStore): ThumbnailUris {
  const [uris, setUris] = useState<ThumbnailUris>(new Map());
  useEffect(() => {
    void findPhotoUris(snapshot, documentFiles).then(setUris);
  }, [snapshot, documentFiles]);
  return uris;
}
