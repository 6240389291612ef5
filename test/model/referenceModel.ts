// The reference model imports only types from src/, so that it shares no logic with the app.
import type { RuleCode } from '@/domain/change';
import type { Deposit, Wish } from '@/domain/model';
import type { Settings } from '@/domain/settings';
import type { WishInput } from '@/domain/wishes/wishChanges';

/** createdAt identifies a deposit within its wish, and is equal on both sides of a transfer. */
export interface ModelDeposit extends Omit<Deposit, 'id' | 'wishId' | 'transferId'> {
  hasTransferId: boolean;
}

export interface ModelWishFields extends Omit<WishInput, 'images' | 'categoryId'> {
  /** The names of the picked photos, which the fake encoder embeds in each image file. */
  photoNames: string[];
  categoryName: string | null;
}

export interface ModelWish
  extends ModelWishFields, Pick<Wish, 'id' | 'state' | 'pinned' | 'createdAt'> {
  deposits: ModelDeposit[];
}

export interface Model {
  /** In home order. */
  wishes: ModelWish[];
  /** In display order. The ids are the model's own. */
  categories: { id: string; name: string }[];
  settings: Settings;
}

export class ModelViolation extends Error {
  readonly ruleCode: RuleCode;

  constructor(ruleCode: RuleCode) {
    super(ruleCode);
    this.ruleCode = ruleCode;
  }
}

export const MODEL_AMOUNT_LIMIT = 99_999_999_999;

export function createEmptyModel(): Model {
  return {
    wishes: [],
    categories: [],
    settings: {
      theme: 'sakura',
      accent: 'pink',
      appearance: 'system',
      language: 'system',
      defaultCurrency: 'USD',
      widgetJarWishId: null,
    },
  };
}

export function requireWish(model: Model, wishId: string) {
  const wish = model.wishes.find(({ id }) => id === wishId);
  if (!wish) throw new ModelViolation('recordNotFound');
  return wish;
}

/** Puts the pinned wishes first, and unsets the wish of the jar widget if it is gone. */
export function setWishes(model: Model, wishes: ModelWish[]) {
  model.wishes = [
    ...wishes.filter((wish) => wish.pinned),
    ...wishes.filter((wish) => !wish.pinned),
  ];
  if (!wishes.some(({ id }) => id === model.settings.widgetJarWishId)) {
    model.settings.widgetJarWishId = null;
  }
}

export function moveItem<Item>(items: Item[], item: Item, neighbor: Item, side: string) {
  if (item === neighbor) return items;
  const otherItems = items.filter((candidate) => candidate !== item);
  otherItems.splice(otherItems.indexOf(neighbor) + (side === 'after' ? 1 : 0), 0, item);
  return otherItems;
}

export function sumDeposits(wish: ModelWish) {
  return wish.deposits.reduce((sum, deposit) => sum + deposit.amountMinor, 0);
}

export function assertValidTotals(model: Model) {
  const totals = model.wishes.map(sumDeposits);
  if (totals.some((total) => total < 0)) throw new ModelViolation('savedBelowZero');
  if (totals.some((total) => total > MODEL_AMOUNT_LIMIT)) throw new ModelViolation('amountLimit');
}

/** Returns the other row of the transfer that created deposit, whatever its amount is now. */
export function findOtherSide(model: Model, deposit: ModelDeposit) {
  if (!deposit.hasTransferId) return undefined;
  return model.wishes
    .flatMap((wish) => wish.deposits)
    .find(
      (other) => other !== deposit && other.hasTransferId && other.createdAt === deposit.createdAt,
    );
}

export function createModelDeposit(
  amountMinor: number,
  createdAt: string,
  depositType?: Deposit['depositType'],
): ModelDeposit {
  const hasTransferId = depositType === 'transfer';
  const date = createdAt.slice(0, 10);
  return { amountMinor, note: '', date, createdAt, depositType, hasTransferId };
}
