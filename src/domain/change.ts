import type { AppData } from './model';

export interface ChangeContext {
  now: Date;
  createId: () => string;
}

/** Computes the next data, or throws a RuleViolationError. */
export type Change = (data: AppData, context: ChangeContext) => AppData;

export type RuleCode =
  | 'savedBelowZero'
  | 'amountLimit'
  | 'wishLimit'
  | 'depositLimit'
  | 'currencyLocked'
  | 'invalidTransfer'
  | 'reminderInPast'
  | 'duplicateCategoryName'
  | 'recordNotFound';

/** Why a change was not saved. */
export type CommitErrorCode = RuleCode | 'saveFailed';

/** A change that the stored data does not allow. The UI translates ruleCode. */
export class RuleViolationError extends Error {
  readonly ruleCode: RuleCode;

  constructor(ruleCode: RuleCode, message: string) {
    super(message);
    this.ruleCode = ruleCode;
  }
}
