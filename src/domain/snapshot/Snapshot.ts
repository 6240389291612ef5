import type { WishState } from '../model';
import type { CurrencyCode } from '../money/currency';
import type { AccentName, Appearance, Language, ThemeName } from '../settings';

export interface SnapshotWish {
  id: string;
  title: string;
  /** The cover image, relative to the document directory. */
  thumbUri: string | null;
  currency: CurrencyCode;
  targetMinor: number | null;
  savedMinor: number;
  percent: number;
  state: WishState;
  pinned: boolean;
}

/** The read-only data that widgets and the watch receive. */
export interface Snapshot {
  version: 1;
  /** In home order: pinned first, then by sortIndex. */
  wishes: SnapshotWish[];
  theme: ThemeName;
  accent: AccentName;
  appearance: Appearance;
  language: Language;
  /** The BCP 47 tag for number formats. */
  formatLocale: string;
  widgetJarWishId: string | null;
}
