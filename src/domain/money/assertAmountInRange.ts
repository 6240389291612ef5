import { RuleViolationError } from '../change';
import { MAX_AMOUNT_MINOR } from '../limits';

export function assertAmountInRange(amountMinor: number, minimumMinor: number): void {
  const isInRange = amountMinor >= minimumMinor && amountMinor <= MAX_AMOUNT_MINOR;
  if (!isInRange || !Number.isInteger(amountMinor)) {
    throw new RuleViolationError(
      'amountLimit',
      `amountMinor ${amountMinor} is not an integer from ${minimumMinor} to ${MAX_AMOUNT_MINOR}`,
    );
  }
}
