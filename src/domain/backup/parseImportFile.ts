import { parseCsv } from './csv/parseCsv';
import { MAX_IMPORT_BYTE_COUNT, type ImportOptions, type ImportResult } from './importResult';
import { parseJsonBackup } from './json/parseJsonBackup';

function decodeText(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Reads a JSON backup or a CSV file, told apart by content. Invalid input never throws. */
export function parseImportFile(bytes: Uint8Array, options: ImportOptions): ImportResult {
  if (bytes.length > MAX_IMPORT_BYTE_COUNT) return { isValid: false, errorCode: 'fileTooLarge' };
  const text = decodeText(bytes);
  if (text === null) return { isValid: false, errorCode: 'invalidEncoding' };

  const isJson = text.trimStart().startsWith('{');
  const result = isJson ? parseJsonBackup(text, options) : parseCsv(text, options);
  // UTF-16 without a byte-order mark decodes as UTF-8, with a NUL beside each ASCII character.
  return (
    result ?? { isValid: false, errorCode: text.includes('\0') ? 'invalidEncoding' : 'invalidFile' }
  );
}
