import * as z from 'zod/mini';

import type { DepositInput } from '@/domain/deposits/depositChanges';
import { MAX_DEPOSIT_NOTE_LENGTH } from '@/domain/limits';
import type { LocalDate } from '@/domain/model';
import type { CurrencyCode } from '@/domain/money/currency';
import {
  createAmountSchema,
  createTextSchema,
  type SchemaContext,
} from '@/features/forms/schemas/fieldSchemas';

export const DIRECTIONS = ['deposit', 'withdraw'] as const;

type Direction = (typeof DIRECTIONS)[number];

export interface DepositFormValues {
  direction: Direction;
  amount: string;
  note: string;
  date: LocalDate;
}

/** A typed minus sign means a withdrawal in either direction. */
export function applyDirection(amountMinor: number, direction: Direction): number {
  return direction === 'withdraw' ? -Math.abs(amountMinor) : amountMinor;
}

export function createNonzeroAmountSchema(
  context: SchemaContext,
  currency: CurrencyCode,
): z.ZodMiniType<number, string> {
  const message = context.localizer.t('validation.amountRequired');
  return z.pipe(
    createAmountSchema(context, currency),
    z.number(message).check(z.refine((amountMinor) => amountMinor !== 0, message)),
  );
}

export function createDepositSchema(
  context: SchemaContext,
  currency: CurrencyCode,
): z.ZodMiniType<DepositInput, DepositFormValues> {
  return z.pipe(
    z.object({
      direction: z.enum(DIRECTIONS),
      amount: createNonzeroAmountSchema(context, currency),
      note: createTextSchema(context, MAX_DEPOSIT_NOTE_LENGTH),
      date: z.string(),
    }),
    z.transform(({ direction, amount, note, date }) => ({
      amountMinor: applyDirection(amount, direction),
      note,
      date,
    })),
  );
}
