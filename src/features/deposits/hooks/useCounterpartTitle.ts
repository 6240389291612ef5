import { findTransferCounterpart } from '@/domain/deposits/depositHistory';
import type { Deposit } from '@/domain/model';
import { getWishesById } from '@/domain/wishes/wishIndex';
import { useAppData } from '@/features/startup/hooks/useRuntime';

/** Returns the title of the wish on the other side of a transfer, while that side exists. */
export function useCounterpartTitle(deposit: Deposit | undefined): string | undefined {
  return useAppData(({ wishes, deposits }) => {
    const counterpart = deposit && findTransferCounterpart(deposits, deposit);
    return counterpart && getWishesById(wishes).get(counterpart.wishId)?.title;
  });
}
