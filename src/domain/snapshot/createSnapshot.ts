import { getSavedMinor } from '../deposits/savedTotals';
import type { AppData, Wish } from '../model';
import type { Snapshot, SnapshotWish } from './Snapshot';
import { calculatePercent } from '../money/progress';
import { sortInHomeOrder } from '../wishes/sortWishes';

const snapshotWishes = new WeakMap<Wish, SnapshotWish>();

/** Reuses the entry of an unchanged wish, since every save creates a snapshot. */
function getSnapshotWish(wish: Wish, savedMinor: number): SnapshotWish {
  const cachedWish = snapshotWishes.get(wish);
  if (cachedWish?.savedMinor === savedMinor) return cachedWish;
  const snapshotWish = {
    id: wish.id,
    title: wish.title,
    thumbUri: wish.images[0] ?? null,
    currency: wish.currency,
    targetMinor: wish.targetMinor,
    savedMinor,
    percent: calculatePercent(savedMinor, wish.targetMinor),
    state: wish.state,
    pinned: wish.pinned,
  };
  snapshotWishes.set(wish, snapshotWish);
  return snapshotWish;
}

export function createSnapshot(
  { wishes, deposits, settings }: AppData,
  { language, formatLocale }: Pick<Snapshot, 'language' | 'formatLocale'>,
): Snapshot {
  return {
    version: 1,
    wishes: sortInHomeOrder(wishes).map((wish) =>
      getSnapshotWish(wish, getSavedMinor(deposits, wish.id)),
    ),
    theme: settings.theme,
    accent: settings.accent,
    appearance: settings.appearance,
    language,
    formatLocale,
    widgetJarWishId: settings.widgetJarWishId,
  };
}
