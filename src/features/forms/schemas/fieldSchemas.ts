import * as z from 'zod/mini';

import { countCharacters } from '@/domain/limits';
import type { CurrencyCode } from '@/domain/money/currency';
import { type DecimalSeparator, parseAmountResult } from '@/domain/money/parseAmount';
import { formatError } from '@/i18n/formatError';
import type { Localizer } from '@/i18n/localizer';

export interface SchemaContext {
  localizer: Localizer;
  decimalSeparator: DecimalSeparator;
}

/** Trims the text and limits it to characterLimit. */
export function createTextSchema(
  { localizer }: SchemaContext,
  characterLimit: number,
): z.ZodMiniString<string> {
  return z.string().check(
    z.trim(),
    z.refine(
      (text) => countCharacters(text) <= characterLimit,
      localizer.t('validation.tooLong', { limit: characterLimit }),
    ),
  );
}

/** Converts the text to minor units of currency, and blank text to null. */
export function createAmountSchema(
  { localizer, decimalSeparator }: SchemaContext,
  currency: CurrencyCode,
): z.ZodMiniType<number | null, string> {
  return z.pipe(
    z.string(),
    z.transform((text, { issues }) => {
      if (text.trim() === '') return null;
      const result = parseAmountResult(text, currency, decimalSeparator);
      if (result.isValid) return result.amountMinor;
      issues.push({
        code: 'custom',
        input: text,
        message: formatError(localizer, result.errorCode, currency),
      });
      return z.NEVER;
    }),
  );
}
