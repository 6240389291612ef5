import { getSavedMinor } from '../deposits/savedTotals';
import type { AppData } from '../model';
import type { Snapshot, SnapshotWish } from './Snapshot';
import { calculatePercent } from '../money/progress';
import { sortInHomeOrder } from '../wishes/sortWishes';

export function createSnapshot(
  { wishes, deposits, settings }: AppData,
  { language, formatLocale }: Pick<Snapshot, 'language' | 'formatLocale'>,
): Snapshot {
  return {
    version: 1,
    wishes: sortInHomeOrder(wishes).map((wish): SnapshotWish => {
      const savedMinor = getSavedMinor(deposits, wish.id);
      return {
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
    }),
    theme: settings.theme,
    accent: settings.accent,
    appearance: settings.appearance,
    language,
    formatLocale,
    widgetJarWishId: settings.widgetJarWishId,
  };
}
