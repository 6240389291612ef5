import type { Wish } from '../model';
import { calculateProgress } from '../money/progress';
import { sortInHomeOrder } from '../wishes/sortWishes';

/** Returns the other wishes in the "want" state and the currency of sourceWish, in home order. */
export function listTransferDestinations(wishes: readonly Wish[], sourceWish: Wish): Wish[] {
  return sortInHomeOrder(wishes).filter(
    (wish) =>
      wish.id !== sourceWish.id && wish.state === 'want' && wish.currency === sourceWish.currency,
  );
}

/** Returns the savings that wish does not need: all of them once let go, otherwise the surplus. */
export function getTransferOfferMinor(wish: Wish, savedMinor: number): number {
  if (wish.state === 'letGo') return savedMinor;
  return calculateProgress(savedMinor, wish.targetMinor).overMinor;
}
