import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useRuntime } from '@/features/startup/hooks/useRuntime';

import { type AutomaticBackup, BACKUP_KINDS, listBackups } from '../services/automaticBackups';

interface BackupList {
  status: 'loading' | 'loaded' | 'failed';
  backups: AutomaticBackup[];
}

/** Lists the automatic backups each time that the screen gains focus. */
export function useAutomaticBackups(): BackupList & { loadBackups: () => void } {
  const { services, store } = useRuntime();
  const [list, setList] = useState<BackupList>({ status: 'loading', backups: [] });
  const loadBackups = useCallback(() => {
    // The change that emptied the home screen may not have written its daily backup yet.
    store
      .waitUntilIdle()
      .then(() =>
        Promise.all(BACKUP_KINDS.map((kind) => listBackups(services.documentFiles, kind))),
      )
      .then(
        (backupGroups) => setList({ status: 'loaded', backups: backupGroups.flat() }),
        () => setList({ status: 'failed', backups: [] }),
      );
  }, [services, store]);
  useFocusEffect(loadBackups);
  return { ...list, loadBackups };
}
