import { requireNativeModule } from 'expo';

import { createWatchPayload } from '@/widgets/watch/createWatchPayload';

import type { SnapshotPublisher } from '../interfaces/SnapshotPublisher';

/** Implemented in modules/watch-sync. */
interface WatchSyncModule {
  /** Resolves without a watch too: the module keeps payloadJson and sends it when one appears. */
  sendPayload(payloadJson: string): Promise<void>;
}

/** iOS only: throws where the native module is missing. */
export function createWatchPublisher(): SnapshotPublisher {
  const watchSync = requireNativeModule<WatchSyncModule>('WatchSync');
  return {
    async publishSnapshot(snapshot) {
      await watchSync.sendPayload(JSON.stringify(createWatchPayload(snapshot)));
    },
  };
}
