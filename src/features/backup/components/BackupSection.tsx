import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useEffect, useState } from 'react';

import { useShowToast } from '@/components/toast/ToastProvider';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { ExportFormat } from '@/device/interfaces/SharingService';
import { useAppData, useRuntime } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';

import { ExportProgressRow } from './ExportProgressRow';
import { FORMAT_ICONS } from './formatIcons';
import { SectionFootnote } from './SectionFootnote';
import { useExportTask } from '../hooks/useExportTask';
import { usePickImportFile } from '../hooks/usePickImportFile';
import { exportData } from '../services/exportFiles';

const EXPORT_FORMATS: readonly ExportFormat[] = ['json', 'csv', 'zip'];

export function BackupSection(): ReactElement {
  const { services, store } = useRuntime();
  const { t } = useLocalizer();
  const showToast = useShowToast();
  const pickImportFile = usePickImportFile();
  const { percent, runExport, cancelExport } = useExportTask();
  const [activeFormat, setActiveFormat] = useState<ExportFormat | null>(null);
  const hasWishes = useAppData((data) => data.wishes.length > 0);

  // An export that outlived Delete all data would leave a copy of that data in the cache.
  useEffect(() => {
    if (!hasWishes) cancelExport();
  }, [hasWishes, cancelExport]);

  function startExport(format: ExportFormat): void {
    // An empty export has the same name as an earlier one of the day, and could overwrite it.
    if (!hasWishes) return showToast({ message: t('backup.export.empty'), isError: true });
    const { data } = store.state.getState();
    void runExport(async (reportProgress) => {
      setActiveFormat(format);
      const { missingPhotoCount: count } = await exportData(services, data, format, reportProgress);
      if (count > 0)
        showToast({ message: t('backup.export.missingPhotos', { count }), isError: true });
    });
  }

  return (
    <>
      <SectionHeading title={t('backup.title')} />
      <ListGroup>
        {EXPORT_FORMATS.map((format) =>
          percent !== null && format === activeFormat ? (
            <ExportProgressRow
              key={format}
              format={format}
              percent={percent}
              onCancel={cancelExport}
            />
          ) : (
            <ListRow
              key={format}
              icon={FORMAT_ICONS[format]}
              title={t(`backup.export.${format}`)}
              disabled={percent !== null}
              onPress={() => startExport(format)}
            />
          ),
        )}
        <ListRow
          icon={Download}
          title={t('backup.import.start')}
          disabled={percent !== null}
          onPress={pickImportFile}
        />
        <ListRow
          icon={ArchiveRestore}
          title={t('backup.automatic.title')}
          disabled={percent !== null}
          onPress={() => router.navigate('/backups')}
        />
      </ListGroup>
      <SectionFootnote text={t('backup.export.hint')} />
    </>
  );
}
