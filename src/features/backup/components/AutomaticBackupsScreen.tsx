import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { BackButton } from '@/features/navigation/components/BackButton';
import { useLocalizer } from '@/i18n/LocalizerContext';

import { AutomaticBackupGroup } from './AutomaticBackupGroup';
import { useAutomaticBackups } from '../hooks/useAutomaticBackups';
import { usePickImportFile } from '../hooks/usePickImportFile';
import { BACKUP_KINDS } from '../services/automaticBackups';

export function AutomaticBackupsScreen(): ReactElement {
  const { t } = useLocalizer();
  const { status, backups, loadBackups } = useAutomaticBackups();
  const pickImportFile = usePickImportFile();
  const importButton = (
    <Button
      variant="secondary"
      icon={Download}
      label={t('backup.import.fromFile')}
      onPress={pickImportFile}
    />
  );
  return (
    <Screen>
      <NavigationBar title={t('backup.automatic.title')} leading={<BackButton />} />
      <ScrollContent>
        {status === 'failed' && (
          <EmptyState
            icon={TriangleAlert}
            title={t('backup.automatic.failedTitle')}
            message={t('backup.automatic.failedMessage')}
          >
            <Button label={t('common.tryAgain')} onPress={loadBackups} />
          </EmptyState>
        )}
        {status === 'loaded' && backups.length === 0 && (
          <EmptyState
            icon={ArchiveRestore}
            title={t('backup.automatic.emptyTitle')}
            message={t('backup.automatic.emptyMessage')}
          >
            {importButton}
          </EmptyState>
        )}
        {backups.length > 0 && (
          <>
            <Banner icon={Smartphone} message={t('backup.automatic.deviceOnly')} />
            {BACKUP_KINDS.map((kind) => (
              <AutomaticBackupGroup
                key={kind}
                kind={kind}
                backups={backups.filter((backup) => backup.kind === kind)}
              />
            ))}
            {importButton}
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
