import uniqBy from 'lodash/uniqBy';
import * as z from 'zod/mini';

import { MAX_IMAGE_COUNT } from '@/domain/limits';

export const BACKUP_ENTRY_NAME = 'backup.json';
export const PHOTO_INDEX_ENTRY_NAME = 'photos.json';

// The entry count and the total size stay below the values at which a ZIP needs Zip64 records.
export const MAX_ARCHIVE_ENTRY_COUNT = 60_000;
/** Applies to the file, and to the sum of the inflated sizes of its photos. */
export const MAX_ARCHIVE_BYTE_COUNT = 4_000_000_000;
export const MAX_PHOTO_BYTE_COUNT = 20_000_000;

/** Lists the photo entries of each wish once, cover first. */
export const photoIndexSchema = z
  .array(
    z.object({
      wishId: z.string(),
      entryNames: z.array(z.string()).check(z.maxLength(MAX_IMAGE_COUNT)),
    }),
  )
  .check(z.refine((items) => uniqBy(items, 'wishId').length === items.length));

export type PhotoIndex = z.infer<typeof photoIndexSchema>;

export type ArchiveErrorCode =
  /** The file is truncated, or a record or a checksum is wrong. */
  | 'damagedArchive'
  /** An entry is encrypted, or compressed with a method other than Deflate. */
  | 'unsupportedArchive'
  /** A ZIP without BACKUP_ENTRY_NAME, such as an .xlsx workbook. */
  | 'unrelatedArchive'
  /** The file or one of its entries exceeds a limit. */
  | 'archiveTooLarge';

/** A ZIP that can't be read or written. The UI translates errorCode. */
export class ArchiveError extends Error {
  readonly errorCode: ArchiveErrorCode;

  constructor(errorCode: ArchiveErrorCode, message: string) {
    super(message);
    this.errorCode = errorCode;
  }
}

export function assertWithinLimit(valueName: string, value: number, limit: number): void {
  if (value > limit) {
    throw new ArchiveError('archiveTooLarge', `${valueName} is ${value}; the limit is ${limit}`);
  }
}
