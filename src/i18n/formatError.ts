import type { CommitErrorCode } from '@/domain/change';
import { MAX_AMOUNT_MINOR, MAX_DEPOSIT_COUNT, MAX_WISH_COUNT } from '@/domain/limits';
import type { CurrencyCode } from '@/domain/money/currency';
import type { AmountErrorCode } from '@/domain/money/parseAmount';

import type { Localizer } from './localizer';

/** Returns the user's message for errorCode. The amount limit is shown in currency. */
export function formatError(
  { t, formatMoney, formatCount }: Localizer,
  errorCode: CommitErrorCode | AmountErrorCode,
  currency: CurrencyCode,
): string {
  switch (errorCode) {
    case 'amountLimit':
      return t('error.amountLimit', { limit: formatMoney(MAX_AMOUNT_MINOR, currency) });
    case 'wishLimit':
      return t('error.wishLimit', { limit: formatCount(MAX_WISH_COUNT) });
    case 'depositLimit':
      return t('error.depositLimit', { limit: formatCount(MAX_DEPOSIT_COUNT) });
    default:
      return t(`error.${errorCode}`);
  }
}
