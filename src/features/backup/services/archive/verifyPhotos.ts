import type { ReadableFile } from '@/device/interfaces/FileStore';
import type { Wish } from '@/domain/model';
import { getWishesById } from '@/domain/wishes/wishIndex';

import type { ProgressReporter } from '../progress';
import { ArchiveError, MAX_PHOTO_BYTE_COUNT } from './archiveFormat';
import type { IndexedPhoto } from './openArchive';
import type { ZipEntry } from './readZipDirectory';
import { readZipEntry } from './readZipEntry';

interface ArchivePhoto {
  wishId: string;
  /** Reads from the ZIP on each call, so that no photo stays in memory. */
  readBytes(): Promise<Uint8Array>;
}

export interface VerifiedPhotos {
  /** The intact photos, cover first within each wish. */
  photos: ArchivePhoto[];
  /** The wishes with photos that are missing, damaged or over MAX_PHOTO_BYTE_COUNT. */
  photoErrors: { wishTitle: string; photoCount: number }[];
}

/** Returns null for a faulty entry. An I/O error rejects, since it says nothing about the photo. */
async function verifyPhoto(
  file: ReadableFile,
  wishId: string,
  entry: ZipEntry,
): Promise<ArchivePhoto | null> {
  const photo = { wishId, readBytes: () => readZipEntry(file, entry, MAX_PHOTO_BYTE_COUNT) };
  try {
    await photo.readBytes();
    return photo;
  } catch (error) {
    if (error instanceof ArchiveError) return null;
    throw error;
  }
}

/** Reads each photo of wishes once, so that the preview can name the ones that are lost. */
export async function verifyPhotos(
  file: ReadableFile,
  indexedPhotos: readonly IndexedPhoto[],
  wishes: readonly Wish[],
  reportProgress: ProgressReporter,
): Promise<VerifiedPhotos> {
  const wishesById = getWishesById(wishes);
  const photos: ArchivePhoto[] = [];
  const errorCountsByWish = new Map<Wish, number>();
  for (const [index, { wishId, entry }] of indexedPhotos.entries()) {
    await reportProgress(index / indexedPhotos.length);
    const wish = wishesById.get(wishId);
    if (!wish) continue;
    const photo = entry && (await verifyPhoto(file, wishId, entry));
    if (photo) photos.push(photo);
    else errorCountsByWish.set(wish, (errorCountsByWish.get(wish) ?? 0) + 1);
  }
  const photoErrors = Array.from(errorCountsByWish, ([wish, photoCount]) => ({
    wishTitle: wish.title,
    photoCount,
  }));
  return { photos, photoErrors };
}
