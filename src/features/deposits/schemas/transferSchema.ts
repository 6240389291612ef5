import * as z from 'zod/mini';

import type { Wish } from '@/domain/model';
import type { CurrencyCode } from '@/domain/money/currency';
import type { SchemaContext } from '@/features/forms/schemas/fieldSchemas';

import { createNonzeroAmountSchema } from './depositSchema';

export interface TransferFormValues {
  amount: string;
  destination: Wish | null;
}

export interface TransferFormOutput {
  amount: number;
  destination: Wish;
}

export function createTransferSchema(
  context: SchemaContext,
  currency: CurrencyCode,
): z.ZodMiniType<TransferFormOutput, TransferFormValues> {
  const { t } = context.localizer;
  return z.object({
    amount: createNonzeroAmountSchema(context, currency).check(
      z.nonnegative(t('validation.negativeAmount')),
    ),
    destination: z.custom<Wish>((wish) => wish !== null, t('transfer.destinationRequired')),
  });
}
