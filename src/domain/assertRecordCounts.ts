import { RuleViolationError } from './change';
import { MAX_DEPOSIT_COUNT, MAX_WISH_COUNT } from './limits';

export function assertWishCount(wishCount: number): void {
  if (wishCount > MAX_WISH_COUNT) {
    throw new RuleViolationError('wishLimit', `wishCount ${wishCount} exceeds ${MAX_WISH_COUNT}`);
  }
}

export function assertDepositCount(depositCount: number): void {
  if (depositCount > MAX_DEPOSIT_COUNT) {
    throw new RuleViolationError(
      'depositLimit',
      `depositCount ${depositCount} exceeds ${MAX_DEPOSIT_COUNT}`,
    );
  }
}
