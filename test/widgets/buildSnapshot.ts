import { calculatePercent } from '@/domain/money/progress';
import { createSnapshot } from '@/domain/snapshot/createSnapshot';
import type { Snapshot, SnapshotWish } from '@/domain/snapshot/Snapshot';
import { buildData } from '@test/builders';

export function buildSnapshotWish(overrides: Partial<SnapshotWish> = {}): SnapshotWish {
  const { savedMinor = 78_000, targetMinor = 120_000 } = overrides;
  return {
    id: 'camera',
    title: 'Camera',
    thumbUri: null,
    currency: 'USD',
    targetMinor,
    savedMinor,
    percent: calculatePercent(savedMinor, targetMinor),
    state: 'want',
    pinned: false,
    ...overrides,
  };
}

/** Returns a pinned wish whose photo is `images/<id>.jpg`. */
export function buildPhotoWish(id: string, overrides: Partial<SnapshotWish> = {}) {
  return buildSnapshotWish({ id, thumbUri: `images/${id}.jpg`, pinned: true, ...overrides });
}

export function buildSnapshot(wishes: SnapshotWish[], overrides: Partial<Snapshot> = {}): Snapshot {
  const emptySnapshot = createSnapshot(buildData(), { language: 'en', formatLocale: 'en-US' });
  return { ...emptySnapshot, wishes, ...overrides };
}
