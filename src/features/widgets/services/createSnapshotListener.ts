import type { Services } from '@/device/interfaces/Services';
import { createSnapshot } from '@/domain/snapshot/createSnapshot';
import { SNAPSHOT_PATH } from '@/domain/snapshot/snapshotPaths';
import { resolveLocale } from '@/i18n/resolveLocale';
import type { SaveListener } from '@/store/createAppStore';
import { waitForAllTasks } from '@/store/waitForAllTasks';

/**
 * Every event sends a whole snapshot to the file, then to the widgets and the watch, so the next
 * event retries a failure. The listener rejects with the first failure after trying all three.
 */
export function createSnapshotListener(services: Services): SaveListener {
  const { documentFiles, system, widgets, watch } = services;
  return async ({ data }) => {
    const locale = resolveLocale(data.settings.language, system.getLocales());
    const snapshot = createSnapshot(data, locale);
    const fileWrite = documentFiles.writeFile(SNAPSHOT_PATH, JSON.stringify(snapshot));
    await Promise.allSettled([fileWrite]);
    await waitForAllTasks([
      fileWrite,
      widgets.publishSnapshot(snapshot),
      watch?.publishSnapshot(snapshot),
    ]);
  };
}
