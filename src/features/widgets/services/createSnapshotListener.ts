import type { Services } from '@/device/interfaces/Services';
import { createSnapshot } from '@/domain/snapshot/createSnapshot';
import { SNAPSHOT_PATH } from '@/domain/snapshot/snapshotPaths';
import { resolveLocale } from '@/i18n/resolveLocale';
import type { SaveListener } from '@/store/createAppStore';

/**
 * Every event sends a whole snapshot to the file, the widgets and the watch. A destination that
 * fails keeps its previous snapshot, does not stop the others, and is retried by the next event.
 */
export function createSnapshotListener(services: Services): SaveListener {
  const { documentFiles, system, widgets, watch } = services;
  return async ({ data }) => {
    const locale = resolveLocale(data.settings.language, system.getLocales());
    const snapshot = createSnapshot(data, locale);
    try {
      await documentFiles.writeFile(SNAPSHOT_PATH, JSON.stringify(snapshot));
    } finally {
      await Promise.allSettled([
        widgets.publishSnapshot(snapshot),
        watch?.publishSnapshot(snapshot),
      ]);
    }
  };
}
