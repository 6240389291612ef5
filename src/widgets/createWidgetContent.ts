import type { Snapshot, SnapshotWish } from '@/domain/snapshot/Snapshot';
import { getLocalizer, type Localizer } from '@/i18n/localizer';

import { describeWish, type WishDescription } from './describeWish';
import { selectWidgetWishes, SLOT_COUNTS, type WidgetName } from './selectWidgetWishes';
import { createDepositUrl, HOME_URL, NEW_WISH_URL } from './widgetLinks';

/** The URI of each square thumbnail, by thumbUri. A photo whose file is missing has no entry. */
export type ThumbnailUris = ReadonlyMap<string, string>;

type WidgetPhoto =
  { status: 'available'; uri: string } | { status: 'missing' } | { status: 'none' };

export interface WidgetLink {
  url: string;
  accessibilityLabel: string;
}

export interface WidgetWish extends WishDescription, WidgetLink {
  photo: WidgetPhoto;
}

export interface WidgetEmptyState extends WidgetLink {
  title: string;
  message: string;
}

/** What one widget shows on either platform, translated and formatted. No value is null. */
export interface WidgetContent {
  wishes: WidgetWish[];
  hasFreeSlot: boolean;
  /** Shown when wishes is empty. */
  emptyState: WidgetEmptyState;
}

function resolvePhoto({ thumbUri }: SnapshotWish, thumbnailUris: ThumbnailUris): WidgetPhoto {
  if (thumbUri === null) return { status: 'none' };
  const uri = thumbnailUris.get(thumbUri);
  return uri ? { status: 'available', uri } : { status: 'missing' };
}

function createEmptyState(widgetName: WidgetName, { t }: Localizer): WidgetEmptyState {
  const { title, message, url } =
    widgetName === 'PhotoWallWidget'
      ? { title: t('widgets.noPhotosTitle'), message: t('widgets.noPhotosMessage'), url: HOME_URL }
      : { title: t('widgets.emptyTitle'), message: t('widgets.emptyMessage'), url: NEW_WISH_URL };
  return { title, message, url, accessibilityLabel: title + t('common.listSeparator') + message };
}

export function createWidgetContent(
  widgetName: WidgetName,
  snapshot: Snapshot,
  thumbnailUris: ThumbnailUris,
): WidgetContent {
  const localizer = getLocalizer(snapshot);
  const wishes = selectWidgetWishes(widgetName, snapshot);
  return {
    wishes: wishes.map((wish) => ({
      ...describeWish(wish, localizer),
      url: createDepositUrl(wish.id),
      photo: resolvePhoto(wish, thumbnailUris),
    })),
    hasFreeSlot: wishes.length < SLOT_COUNTS[widgetName],
    emptyState: createEmptyState(widgetName, localizer),
  };
}
