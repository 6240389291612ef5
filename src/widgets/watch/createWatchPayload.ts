import type { Snapshot, SnapshotWish } from '@/domain/snapshot/Snapshot';
import { getLocalizer, type Localizer } from '@/i18n/localizer';
import { getColors } from '@/theme/colors';
import { getFillLevelY, JAR_HEIGHT, listSubmergedCoins } from '@/theme/jarGeometry';

import { describeWish } from '../describeWish';
import type { WatchPayload, WatchWish } from './WatchPayload';

/** With the longest ids, titles and amounts, this many wishes fit WatchConnectivity's 262 KB. */
const MAX_WATCH_WISH_COUNT = 100;

/** An imported title can hold one, and Swift's JSONDecoder would reject the whole payload. */
function replaceLoneSurrogates(text: string): string {
  return new TextDecoder().decode(new TextEncoder().encode(text));
}

function calculateLiquidOffset(percent: number): number {
  // The wave's crest rises above the fill level, so an empty jar moves the image out of view.
  if (percent === 0) return 1;
  return (getFillLevelY(percent) - getFillLevelY(100)) / JAR_HEIGHT;
}

function formatSavedOfTarget(wish: SnapshotWish, { t, formatMoney }: Localizer): string | null {
  if (wish.targetMinor === null) return null;
  return t('watch.savedOfTarget', {
    saved: formatMoney(wish.savedMinor, wish.currency),
    target: formatMoney(wish.targetMinor, wish.currency),
  });
}

function createWatchWish(wish: SnapshotWish, localizer: Localizer): WatchWish {
  const description = describeWish(
    { ...wish, title: replaceLoneSurrogates(wish.title) },
    localizer,
  );
  return {
    id: wish.id,
    title: description.title,
    progress: description.hasTarget ? description.percent / 100 : null,
    isComplete: description.isComplete,
    percentText: description.percentText,
    savedText: formatSavedOfTarget(wish, localizer),
    remainingText: description.remainingText,
    accessibilityLabel: description.accessibilityLabel,
    liquidOffset: calculateLiquidOffset(description.percent),
    coinCount: listSubmergedCoins(description.percent).length,
  };
}

/** Lists the first "want" wishes in home order. The watch has only a dark appearance. */
export function createWatchPayload(snapshot: Snapshot): WatchPayload {
  const localizer = getLocalizer(snapshot);
  const { t } = localizer;
  const { accent, success, surface } = getColors(snapshot.theme, snapshot.accent, 'dark');
  const eligibleWishes = snapshot.wishes.filter((wish) => wish.state === 'want');
  const listedWishes = eligibleWishes.slice(0, MAX_WATCH_WISH_COUNT);
  const omittedCount = eligibleWishes.length - listedWishes.length;
  return {
    title: t('tabs.wishes'),
    emptyTitle: t('widgets.emptyTitle'),
    emptyMessage: t('watch.emptyMessage'),
    omittedText: omittedCount > 0 ? t('watch.omittedCount', { count: omittedCount }) : null,
    colors: { accent, success, surface },
    wishes: listedWishes.map((wish) => createWatchWish(wish, localizer)),
  };
}
