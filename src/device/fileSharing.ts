import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteIfExists, toReadableFile } from './files/localFiles';
import type { ExportFormat, PickedFile } from './interfaces/SharingService';

/** Android needs the type. iOS derives it from the file extension. */
const MIME_TYPES: Record<ExportFormat, string> = {
  json: 'application/json',
  csv: 'text/csv',
  zip: 'application/zip',
};

export async function pickFile(): Promise<PickedFile | null> {
  // Android providers label CSV and JSON inconsistently, so a type filter would hide valid files.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  return {
    ...toReadableFile(copy),
    name: asset.name,
    deleteCopy: async () => deleteIfExists(copy),
  };
}

export function shareFile(cachePath: string, format: ExportFormat): Promise<void> {
  return shareAsync(Paths.join(Paths.cache, cachePath), { mimeType: MIME_TYPES[format] });
}
