import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useServices } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';

import { FORMAT_ICONS } from './formatIcons';
import { SectionFootnote } from './SectionFootnote';
import {
  type AutomaticBackup,
  BACKUP_POLICIES,
  type BackupKind,
} from '../services/automaticBackups';
import { setImportSource } from '../services/importSource';

interface AutomaticBackupGroupProps {
  kind: BackupKind;
  backups: readonly AutomaticBackup[];
}

function openPreview(backup: AutomaticBackup): void {
  setImportSource(backup);
  router.navigate('/import');
}

export function AutomaticBackupGroup({
  kind,
  backups,
}: AutomaticBackupGroupProps): ReactElement | null {
  const { t, formatDateTime, formatFileSize } = useLocalizer();
  const now = useServices().getNow();
  if (backups.length === 0) return null;
  return (
    <>
      <SectionHeading title={t(`backup.automatic.kinds.${kind}`)} />
      <ListGroup>
        {backups.map((backup) => (
          <ListRow
            key={backup.file.name}
            icon={FORMAT_ICONS[BACKUP_POLICIES[kind].format]}
            title={formatDateTime(backup.createdAt, now)}
            subtitle={[
              t('categories.wishCount', { count: backup.wishCount }),
              formatFileSize(backup.file.byteCount),
            ].join(' · ')}
            onPress={() => openPreview(backup)}
          />
        ))}
      </ListGroup>
      <SectionFootnote text={t(`backup.automatic.hints.${kind}`)} />
    </>
  );
}
