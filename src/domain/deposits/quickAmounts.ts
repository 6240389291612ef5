import type { Deposit } from '../model';
import { isRegularDeposit } from './depositHistory';

interface QuickAmount {
  kind: 'plan' | 'recent' | 'rest';
  amountMinor: number;
}

interface QuickAmountSources {
  /** Newest first. */
  history: readonly Deposit[];
  remainingMinor: number;
  planMinor: number | null;
}

const MAX_QUICK_AMOUNT_COUNT = 4;

/** Returns distinct amounts in this order: the plan's, recent deposits, the remaining amount. */
export function listQuickAmounts({
  history,
  remainingMinor,
  planMinor,
}: QuickAmountSources): QuickAmount[] {
  const plan: QuickAmount[] = planMinor === null ? [] : [{ kind: 'plan', amountMinor: planMinor }];
  const hasRest = remainingMinor > 0 && remainingMinor !== planMinor;
  const rest: QuickAmount[] = hasRest ? [{ kind: 'rest', amountMinor: remainingMinor }] : [];

  const amounts = new Set(history.filter(isRegularDeposit).map((deposit) => deposit.amountMinor));
  const recent = [...amounts]
    .filter((amount) => amount > 0 && amount !== planMinor && amount !== remainingMinor)
    .slice(0, MAX_QUICK_AMOUNT_COUNT - plan.length - rest.length)
    .map((amountMinor): QuickAmount => ({ kind: 'recent', amountMinor }));
  return [...plan, ...recent, ...rest];
}
