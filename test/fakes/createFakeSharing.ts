import type { ExportFormat, PickedFile, SharingService } from '@/device/interfaces/SharingService';

import { createFailureInjector } from './createFailureInjector';
import { createReadableFile, toBytes } from './createFakeFileStore';

export function createFakeSharing(cacheFileContents: ReadonlyMap<string, Uint8Array>) {
  const failures = createFailureInjector<keyof SharingService>();

  const sharing = {
    failures,
    /** The file that the user picks; null cancels the picker. */
    fileToPick: null as { name: string; content: string | Uint8Array } | null,
    /** The number of picked files whose temporary copy still exists. */
    temporaryCopyCount: 0,
    sharedFiles: [] as { cachePath: string; format: ExportFormat; bytes: Uint8Array }[],
    /** The text that another app shared to this one. */
    sharedText: null as string | null,

    async pickFile(): Promise<PickedFile | null> {
      failures.throwIfFailing('pickFile');
      if (!sharing.fileToPick) return null;
      sharing.temporaryCopyCount += 1;
      let isDeleted = false;
      return {
        ...createReadableFile(sharing.fileToPick.name, toBytes(sharing.fileToPick.content)),
        async deleteCopy() {
          if (!isDeleted) sharing.temporaryCopyCount -= 1;
          isDeleted = true;
        },
      };
    },
    async shareFile(cachePath: string, format: ExportFormat) {
      failures.throwIfFailing('shareFile', cachePath);
      const bytes = cacheFileContents.get(cachePath);
      if (!bytes) throw new Error(`cachePath "${cachePath}" does not exist`);
      sharing.sharedFiles.push({ cachePath, format, bytes });
    },
    takeSharedText(): string | null {
      const { sharedText } = sharing;
      sharing.sharedText = null;
      return sharedText;
    },
  };
  return sharing;
}
