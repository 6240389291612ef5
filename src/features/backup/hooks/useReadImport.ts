import { useEffect, useState } from 'react';

import { useRuntime } from '@/features/startup/hooks/useRuntime';

import type { ImportSource } from '../services/importSource';
import { createProgressReporter } from '../services/progress';
import type { ReadResult } from '../services/readImport';
import { readImportSource } from '../services/readImportSource';

/** result is null until source has been read. Unmounting stops the reading. */
export function useReadImport(source: ImportSource): {
  percent: number;
  result: ReadResult | null;
} {
  const runtime = useRuntime();
  const [percent, setPercent] = useState(0);
  const [result, setResult] = useState<ReadResult | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const reportProgress = createProgressReporter(controller.signal, setPercent);
    void readImportSource(runtime, source, reportProgress).then((readResult) => {
      if (!controller.signal.aborted) setResult(readResult);
    });
    return () => controller.abort();
  }, [runtime, source]);

  return { percent, result };
}
