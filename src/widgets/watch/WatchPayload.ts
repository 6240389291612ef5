// targets/watch/WatchPayload.swift declares the same fields; `npm run check:native` compares them.

/** Everything that the watch shows, already selected, translated and formatted. */
export interface WatchPayload {
  title: string;
  emptyTitle: string;
  emptyMessage: string;
  /** Counts the wishes that are not in `wishes`; null when none is left out. */
  omittedText: string | null;
  colors: WatchColors;
  wishes: WatchWish[];
}

/** Each color is `#RRGGBB`. */
interface WatchColors {
  accent: string;
  success: string;
  surface: string;
}

export interface WatchWish {
  id: string;
  title: string;
  /** From 0 to 1; null without a target. */
  progress: number | null;
  isComplete: boolean;
  percentText: string;
  /** "$780.00 of $1,200.00"; null without a target. */
  savedText: string | null;
  remainingText: string;
  accessibilityLabel: string;
  /** How far the image of the full liquid moves down, as a fraction of the jar's height. */
  liquidOffset: number;
  /** Selects the image `JarCoins<coinCount>`. */
  coinCount: number;
}
