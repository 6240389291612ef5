import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';

import { ExportProgressRow } from './ExportProgressRow';
import { FORMAT_ICONS } from './formatIcons';
import { useExportTask } from '../hooks/useExportTask';
import { type AutomaticBackup, BACKUP_POLICIES } from '../services/automaticBackups';
import { exportAutomaticBackup } from '../services/exportFiles';
import type { ImportSource } from '../services/importSource';
import type { ImportContent } from '../services/readImport';

/** The only way to recover an automatic backup from a device whose storage rejects writes. */
function ExportBackupRow({ backup }: { backup: AutomaticBackup }): ReactElement {
  const services = useServices();
  const { t } = useLocalizer();
  const { percent, runExport, cancelExport } = useExportTask();
  const { format } = BACKUP_POLICIES[backup.kind];
  if (percent !== null)
    return <ExportProgressRow format={format} percent={percent} onCancel={cancelExport} />;
  return (
    <ListRow
      icon={Share}
      title={t('backup.automatic.export')}
      onPress={() =>
        runExport((reportProgress) => exportAutomaticBackup(services, backup, reportProgress))
      }
    />
  );
}

interface ImportSourceCardProps {
  source: ImportSource;
  content: ImportContent;
}

export function ImportSourceCard({ source, content }: ImportSourceCardProps): ReactElement {
  const { t, formatDateTime, formatFileSize } = useLocalizer();
  const now = useServices().getNow();
  const fileSize = formatFileSize(source.file.byteCount);
  const photoCount = t('backup.import.photoCount', { count: content.photos.length });
  return (
    <ListGroup>
      <ListRow
        icon={FORMAT_ICONS[content.format]}
        title={source.kind === 'picked' ? source.file.name : formatDateTime(source.createdAt, now)}
        subtitle={content.format === 'zip' ? `${fileSize} · ${photoCount}` : fileSize}
      />
      {source.kind !== 'picked' && <ExportBackupRow backup={source} />}
    </ListGroup>
  );
}
