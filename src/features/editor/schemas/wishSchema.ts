import type { Control } from 'react-hook-form';
import * as z from 'zod/mini';

import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@/domain/limits';
import { PRIORITIES, REPEAT_INTERVALS } from '@/domain/model';
import { CURRENCY_CODES, type CurrencyCode } from '@/domain/money/currency';
import { normalizeLink } from '@/domain/wishes/link';
import type { WishInput } from '@/domain/wishes/wishChanges';
import {
  createAmountSchema,
  createTextSchema,
  type SchemaContext,
} from '@/features/forms/schemas/fieldSchemas';

export interface WishFormOutput extends Omit<WishInput, 'images' | 'targetMinor'> {
  target: number | null;
  openingAmount: number | null;
}

export interface WishFormValues extends Omit<WishFormOutput, 'target' | 'openingAmount' | 'link'> {
  target: string;
  openingAmount: string;
  link: string;
}

export type WishFormControl = Control<WishFormValues, unknown, WishFormOutput>;

export function createWishSchema(
  context: SchemaContext,
  currency: CurrencyCode,
): z.ZodMiniType<WishFormOutput, WishFormValues> {
  const { t } = context.localizer;
  const amountSchema = createAmountSchema(context, currency).check(
    z.refine(
      (amountMinor) => amountMinor === null || amountMinor >= 0,
      t('validation.negativeAmount'),
    ),
  );
  return z.object({
    title: createTextSchema(context, MAX_TITLE_LENGTH).check(
      z.minLength(1, t('validation.titleRequired')),
    ),
    target: amountSchema,
    currency: z.enum(CURRENCY_CODES),
    openingAmount: amountSchema,
    categoryId: z.nullable(z.string()),
    priority: z.enum(PRIORITIES),
    link: z.pipe(
      z.string().check(
        z.trim(),
        z.refine(
          (text) => text === '' || normalizeLink(text) !== null,
          t('validation.invalidLink'),
        ),
      ),
      z.transform(normalizeLink),
    ),
    notes: createTextSchema(context, MAX_NOTES_LENGTH),
    reminderAt: z.nullable(z.string()),
    repeatInterval: z.nullable(z.enum(REPEAT_INTERVALS)),
    targetDate: z.nullable(z.string()),
  });
}
