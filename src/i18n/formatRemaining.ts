import type { CurrencyCode } from '@/domain/money/currency';
import { calculateProgress } from '@/domain/money/progress';

import type { Localizer } from './localizer';

interface Savings {
  currency: CurrencyCode;
  targetMinor: number | null;
  savedMinor: number;
}

/** Returns what is missing or over, or the saved amount when targetMinor is null. */
export function formatRemaining(
  { t, formatMoney }: Localizer,
  { currency, targetMinor, savedMinor }: Savings,
): string {
  if (targetMinor === null)
    return t('progress.saved', { amount: formatMoney(savedMinor, currency) });
  const { remainingMinor, overMinor, isComplete } = calculateProgress(savedMinor, targetMinor);
  if (overMinor > 0) return t('progress.over', { amount: formatMoney(overMinor, currency) });
  if (isComplete) return t('progress.complete');
  return t('progress.remaining', { amount: formatMoney(remainingMinor, currency) });
}
