import groupBy from 'lodash/groupBy';
import noop from 'lodash/noop';

import {
  mergeImport,
  planMerge,
  replaceWithImport,
  summarizeReplacement,
} from '@/domain/backup/importChanges';
import type { ParsedImport } from '@/domain/backup/importResult';
import type { CommitErrorCode } from '@/domain/change';
import type { AppData } from '@/domain/model';
import { createImagePath } from '@/features/images/services/imagePaths';
import type { Runtime } from '@/features/startup/services/createRuntime';

import { writeArchive } from './archive/writeArchive';
import { createBackupPath, pruneBackups } from './automaticBackups';
import { type ProgressReporter, scaleProgress } from './progress';
import type { ImportContent } from './readImport';

export type ImportMode = 'merge' | 'replace';

export type ApplyErrorCode = CommitErrorCode | 'photosFailed' | 'backupFailed' | 'dataChanged';

type ApplyResult = { isSaved: true } | { isSaved: false; errorCode: ApplyErrorCode };

interface WishImage {
  wishId: string;
  path: string;
}

function attachImages(parsed: ParsedImport, images: readonly WishImage[]): ParsedImport {
  const imagesByWishId = new Map(Object.entries(groupBy(images, 'wishId')));
  const wishes = parsed.wishes.map((wish) => ({
    ...wish,
    images: imagesByWishId.get(wish.id)?.map(({ path }) => path) ?? wish.images,
  }));
  return { ...parsed, wishes };
}

function selectPhotos(
  data: AppData,
  content: ImportContent,
  mode: ImportMode,
): ImportContent['photos'] {
  if (mode === 'replace') return content.photos;
  const newWishIds = new Set(planMerge(data, content.parsed).newWishIds);
  return content.photos.filter(({ wishId }) => newWishIds.has(wishId));
}

/** Counts the wishes, deposits and photos of data that Replace all removes. */
export function countReplacedRecords(
  data: AppData,
  { parsed, photos }: ImportContent,
): ReturnType<typeof summarizeReplacement> {
  // The photos have no paths yet; only which wishes have some matters here.
  const images = photos.map(({ wishId }) => ({ wishId, path: '' }));
  return summarizeReplacement(data, attachImages(parsed, images));
}

/**
 * Copies the photos to new paths, backs up the data that Replace all removes, and then commits one
 * change. No existing file is touched before that commit, and a failure deletes the new files.
 */
export async function applyImport(
  { services, store, imageCleaner }: Runtime,
  content: ImportContent,
  mode: ImportMode,
  reportProgress: ProgressReporter,
): Promise<ApplyResult> {
  const { documentFiles, createId } = services;
  const { data } = store.state.getState();
  const needsBackup = mode === 'replace' && data.wishes.length > 0;
  const backupStartFraction = needsBackup ? 0.5 : 1;
  const copiedImages: WishImage[] = [];
  let backupPath: string | undefined;

  async function copyPhotos(): Promise<void> {
    const photos = selectPhotos(data, content, mode);
    for (const [index, { wishId, readBytes }] of photos.entries()) {
      await reportProgress((index / photos.length) * backupStartFraction);
      const path = createImagePath(createId);
      await documentFiles.writeFile(path, await readBytes());
      copiedImages.push({ wishId, path });
    }
  }

  async function writeBackup(): Promise<void> {
    await reportProgress(backupStartFraction);
    const reportBackupProgress = scaleProgress(reportProgress, backupStartFraction, 1);
    backupPath = await createBackupPath(services, 'beforeReplace', data);
    await documentFiles.streamFile(backupPath, async (appendBytes) => {
      await writeArchive(services, data, appendBytes, reportBackupProgress);
    });
  }

  async function commitRecords(): Promise<ApplyResult> {
    await reportProgress(1);
    // A widget can open the deposit sheet during an import, and the backup would lack that deposit.
    if (store.state.getState().data !== data) return { isSaved: false, errorCode: 'dataChanged' };
    const parsed = attachImages(content.parsed, copiedImages);
    const importRecords = mode === 'merge' ? mergeImport : replaceWithImport;
    return store.commitChange((currentData, context) =>
      importRecords(currentData, parsed, context),
    );
  }

  async function runSteps(): Promise<ApplyResult> {
    let stepErrorCode: ApplyErrorCode = 'photosFailed';
    try {
      await copyPhotos();
      stepErrorCode = 'backupFailed';
      if (needsBackup) await writeBackup();
      stepErrorCode = 'saveFailed';
      return await commitRecords();
    } catch {
      return { isSaved: false, errorCode: stepErrorCode };
    }
  }

  const result = await runSteps();
  if (!result.isSaved) {
    await imageCleaner.deleteImages(copiedImages.map(({ path }) => path));
    if (backupPath) await documentFiles.deletePath(backupPath).catch(noop);
  } else if (backupPath) {
    // Pruning comes last, because the oldest backup may be the source of this import.
    await pruneBackups(documentFiles, 'beforeReplace').catch(noop);
  }
  return result;
}
