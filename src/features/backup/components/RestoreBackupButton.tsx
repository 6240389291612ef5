import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useLocalizer } from '@/i18n/LocalizerContext';

import { useAutomaticBackups } from '../hooks/useAutomaticBackups';

/** For the empty home, since damaged storage can read as empty. Renders nothing without backups. */
export function RestoreBackupButton(): ReactElement | null {
  const { t } = useLocalizer();
  const { backups } = useAutomaticBackups();
  if (backups.length === 0) return null;
  return (
    <Button
      variant="secondary"
      icon={ArchiveRestore}
      label={t('loadError.restore')}
      onPress={() => router.navigate('/backups')}
    />
  );
}
