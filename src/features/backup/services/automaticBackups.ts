import orderBy from 'lodash/orderBy';

import type { FileStore, ReadableFile } from '@/device/interfaces/FileStore';
import type { Services } from '@/device/interfaces/Services';
import type { AppData } from '@/domain/model';

import { BACKUP_DIRECTORY } from './backupPaths';
import { getImageIndexPath } from './imageIndex';

export const BACKUP_KINDS = ['beforeReplace', 'daily'] as const;

export type BackupKind = (typeof BACKUP_KINDS)[number];

export const BACKUP_POLICIES = {
  daily: { format: 'json', retainedCount: 7 },
  beforeReplace: { format: 'zip', retainedCount: 2 },
} as const;

/** `<kind>-<sequenceNumber>-<createdAt in epoch milliseconds>-<wishCount>.<format>` */
const FILE_NAME_PATTERN = /^(\w+)-(\d+)-(\d+)-(\d+)\.(?:json|zip)$/;

export interface AutomaticBackup {
  kind: BackupKind;
  /** Orders the backups of one kind, also after the device's clock was set back. */
  sequenceNumber: number;
  createdAt: Date;
  wishCount: number;
  file: ReadableFile;
}

/** Returns the backups of kind, newest first, without reading their contents. */
export async function listBackups(
  documentFiles: FileStore,
  kind: BackupKind,
): Promise<AutomaticBackup[]> {
  const backups: AutomaticBackup[] = [];
  for (const fileName of await documentFiles.listFiles(BACKUP_DIRECTORY)) {
    const [, fileKind, sequenceNumber, epochMs, wishCount] = FILE_NAME_PATTERN.exec(fileName) ?? [];
    if (fileKind !== kind) continue;
    const file = await documentFiles.openFile(`${BACKUP_DIRECTORY}/${fileName}`);
    if (!file) continue;
    backups.push({
      kind,
      sequenceNumber: Number(sequenceNumber),
      createdAt: new Date(Number(epochMs)),
      wishCount: Number(wishCount),
      file,
    });
  }
  return orderBy(backups, 'sequenceNumber', 'desc');
}

/** Returns the path, in Services.documentFiles, for the next backup of kind. */
export async function createBackupPath(
  { documentFiles, getNow }: Services,
  kind: BackupKind,
  data: AppData,
): Promise<string> {
  const [newestBackup] = await listBackups(documentFiles, kind);
  const sequenceNumber = (newestBackup?.sequenceNumber ?? 0) + 1;
  const baseName = [kind, sequenceNumber, getNow().getTime(), data.wishes.length].join('-');
  return `${BACKUP_DIRECTORY}/${baseName}.${BACKUP_POLICIES[kind].format}`;
}

/** Deletes the oldest backups of kind beyond its retainedCount. */
export async function pruneBackups(documentFiles: FileStore, kind: BackupKind): Promise<void> {
  const backups = await listBackups(documentFiles, kind);
  for (const { file } of backups.slice(BACKUP_POLICIES[kind].retainedCount)) {
    const path = `${BACKUP_DIRECTORY}/${file.name}`;
    await documentFiles.deletePath(getImageIndexPath(path));
    await documentFiles.deletePath(path);
  }
}
