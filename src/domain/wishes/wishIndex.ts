import { memoizeByIdentity } from '../memoizeByIdentity';
import type { Wish } from '../model';

export const getWishesById = memoizeByIdentity(
  (wishes: readonly Wish[]): ReadonlyMap<string, Wish> => {
    const wishesById = new Map<string, Wish>();
    for (const wish of wishes) wishesById.set(wish.id, wish);
    return wishesById;
  },
);
