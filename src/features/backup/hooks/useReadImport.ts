import { useEffect, useState } from 'react';

import type { ReadableFile } from '@/device/interfaces/FileStore';
import { useRuntime } from '@/features/startup/hooks/useRuntime';
import { getDecimalSeparator } from '@/i18n/resolveLocale';

import { createProgressReporter } from '../services/progress';
import { readImport, type ReadResult } from '../services/readImport';

/** result is null until file has been read. Unmounting stops the reading. */
export function useReadImport(file: ReadableFile): { percent: number; result: ReadResult | null } {
  const { services, store } = useRuntime();
  const [percent, setPercent] = useState(0);
  const [result, setResult] = useState<ReadResult | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const options = {
      defaultCurrency: store.state.getState().data.settings.defaultCurrency,
      decimalSeparator: getDecimalSeparator(services.system.getLocales()),
      now: services.getNow(),
      createId: services.createId,
    };
    const reportProgress = createProgressReporter(controller.signal, setPercent);
    void readImport(file, options, reportProgress).then((readResult) => {
      if (!controller.signal.aborted) setResult(readResult);
    });
    return () => controller.abort();
  }, [file, services, store]);

  return { percent, result };
}
