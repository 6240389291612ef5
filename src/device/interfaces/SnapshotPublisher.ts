import type { Snapshot } from '@/domain/snapshot/Snapshot';

export interface SnapshotPublisher {
  publishSnapshot(snapshot: Snapshot): Promise<void>;
}
