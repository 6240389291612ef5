import type { Wish } from '../model';

/** Returns the wish with widgetJarWishId, or else the first "want" wish of orderedWishes. */
export function selectJarWish<Item extends Pick<Wish, 'id' | 'state'>>(
  orderedWishes: readonly Item[],
  widgetJarWishId: string | null,
): Item | undefined {
  return (
    orderedWishes.find((wish) => wish.id === widgetJarWishId) ??
    orderedWishes.find((wish) => wish.state === 'want')
  );
}
