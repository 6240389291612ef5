import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ImportOptions, ParsedImport } from '@/domain/backup/importResult';
import { parseImportFile } from '@/domain/backup/parseImportFile';
import { serializeJsonBackup } from '@/domain/backup/serializeJsonBackup';
import type { AppData } from '@/domain/model';

import { buildData, createIdGenerator, NOW } from '../builders';

export function readImportFixture(fileName: string) {
  return readFileSync(join(__dirname, '../fixtures/import', fileName));
}

export function parseFile(content: string | Uint8Array, options: Partial<ImportOptions> = {}) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const createId = createIdGenerator('parsed');
  return parseImportFile(bytes, { defaultCurrency: 'USD', now: NOW, createId, ...options });
}

export function parseValidFile(
  content: string | Uint8Array,
  options: Partial<ImportOptions> = {},
): ParsedImport {
  const result = parseFile(content, options);
  if (!result.isValid) throw new Error(`The file was rejected with "${result.errorCode}"`);
  return result;
}

export function exportJson(data: AppData) {
  return serializeJsonBackup(data, { now: NOW, appVersion: '1.0.0' });
}

/** Returns an empty JSON backup with overrides, which may be invalid. */
export function buildBackupText(overrides: Record<string, unknown>) {
  return JSON.stringify({ ...JSON.parse(exportJson(buildData())), ...overrides });
}

export function parseBackup(overrides: Record<string, unknown>) {
  return parseValidFile(buildBackupText(overrides));
}

export function listTitles({ wishes }: Pick<AppData, 'wishes'>) {
  return wishes.map(({ title }) => title);
}
