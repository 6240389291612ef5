import type { Runtime } from '@/features/startup/services/createRuntime';
import { getDecimalSeparator } from '@/i18n/resolveLocale';

import { relinkImages } from './imageIndex';
import type { ImportSource } from './importSource';
import type { ProgressReporter } from './progress';
import { readImport, type ReadResult } from './readImport';

/** Reads a picked file or an automatic backup with the app's settings. It never rejects. */
export async function readImportSource(
  { services, store }: Runtime,
  { kind, file }: ImportSource,
  reportProgress: ProgressReporter,
): Promise<ReadResult> {
  const { data } = store.state.getState();
  const options = {
    defaultCurrency: data.settings.defaultCurrency,
    decimalSeparator: getDecimalSeparator(services.system.getLocales()),
    now: services.getNow(),
    createId: services.createId,
  };
  const result = await readImport(file, options, reportProgress);
  if (!result.isValid || kind !== 'daily') return result;

  const { content } = result;
  // A damaged image index must not prevent restoring the records.
  const parsed = await relinkImages(services.documentFiles, file.name, content.parsed, data).catch(
    () => content.parsed,
  );
  return { isValid: true, content: { ...content, parsed } };
}
