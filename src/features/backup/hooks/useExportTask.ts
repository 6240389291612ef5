import { useShowToast } from '@/components/toast/ToastProvider';
import { useExclusiveAction } from '@/features/forms/hooks/useExclusiveAction';
import { useLocalizer } from '@/i18n/LocalizerContext';

import { useProgressTask } from './useProgressTask';
import { ArchiveError } from '../services/archive/archiveFormat';
import { formatArchiveLimits } from '../services/importMessages';
import type { ProgressReporter } from '../services/progress';

type ExportFile = (reportProgress: ProgressReporter) => Promise<void>;

interface ExportTask {
  /** Null while no export runs. */
  percent: number | null;
  runExport: (exportFile: ExportFile) => Promise<void>;
  cancelExport: () => void;
}

/** Runs one export at a time, and reports a failure in a toast. */
export function useExportTask(): ExportTask {
  const localizer = useLocalizer();
  const showToast = useShowToast();
  const { percent, runTask, cancelTask } = useProgressTask();

  const runExport = useExclusiveAction((exportFile: ExportFile) =>
    runTask(async (reportProgress, signal) => {
      try {
        await exportFile(reportProgress);
      } catch (error) {
        if (signal.aborted) return;
        const message =
          error instanceof ArchiveError
            ? localizer.t('backup.export.tooLarge', formatArchiveLimits(localizer))
            : localizer.t('backup.export.failed');
        showToast({ message, isError: true });
      }
    }),
  );

  return { percent, runExport, cancelExport: cancelTask };
}
