import type { Wish } from '@/domain/model';
import type { CurrencyCode } from '@/domain/money/currency';
import { formatAmountText } from '@/domain/money/formatAmountText';
import type { DecimalSeparator } from '@/domain/money/parseAmount';
import { splitCapturedText } from '@/domain/wishes/splitCapturedText';

import type { WishFormValues } from './wishSchema';

/** sharedText, which may be empty, fills the title and the link. */
export function createNewWishValues(currency: CurrencyCode, sharedText: string): WishFormValues {
  const { title, link } = splitCapturedText(sharedText) ?? {
    title: sharedText.replace(/\s+/g, ' ').trim(),
    link: '',
  };
  return {
    title,
    target: '',
    currency,
    openingAmount: '',
    categoryId: null,
    priority: 'medium',
    link,
    notes: '',
    reminderAt: null,
    repeatInterval: null,
    targetDate: null,
  };
}

export function convertWishToValues(
  wish: Wish,
  decimalSeparator: DecimalSeparator,
): WishFormValues {
  return {
    title: wish.title,
    target:
      wish.targetMinor === null
        ? ''
        : formatAmountText(wish.targetMinor, wish.currency, decimalSeparator),
    currency: wish.currency,
    openingAmount: '',
    categoryId: wish.categoryId,
    priority: wish.priority,
    link: wish.link ?? '',
    notes: wish.notes,
    reminderAt: wish.reminderAt,
    repeatInterval: wish.reminderRepeat?.interval ?? null,
    targetDate: wish.targetDate ?? null,
  };
}
