import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { getMinorUnitDigits } from './currencies';
import { countFractionDigits, multiplyDecimals, type Decimal } from './decimal';
import { isAboveMaxAmount, parseAmount } from './parseAmount';
import { mapAmountFields, type AmountField, type ZakatInput } from './zakatSchema';

export const NISAB_GRAMS = { gold: ['85', '87.48'], silver: ['595', '612.36'] } as const;

export type ZakatFormValues = Record<AmountField | 'currency', string>;

export interface NisabFormValues {
  grams: Decimal;
  pricePerGram: string;
}

function addIssue(context: z.RefinementCtx, field: string, message: ParseKeys): never {
  context.addIssue({ code: 'custom', path: [field], message });
  return z.NEVER;
}

export function createZakatFormSchema(
  decimalSeparator: string,
): z.ZodType<ZakatInput, ZakatFormValues> {
  return z
    .object({ ...mapAmountFields(() => z.string()), currency: z.string() })
    .transform(({ currency, ...texts }, context) => ({
      currency,
      ...mapAmountFields((field) => {
        const parsed = parseAmount(texts[field], decimalSeparator);
        if (!parsed.isValid) return addIssue(context, field, `zakat.errors.${parsed.errorCode}`);
        if (countFractionDigits(parsed.decimal) > getMinorUnitDigits(currency)) {
          return addIssue(context, field, 'zakat.errors.TOO_PRECISE');
        }
        if (field === 'nisab' && parsed.decimal === '0') {
          return addIssue(context, field, 'zakat.errors.NISAB_REQUIRED');
        }
        return parsed.decimal;
      }),
    }));
}

/** Outputs the nisab. The price may have more decimals than `currency`, as silver prices do. */
export function createNisabFormSchema(
  currency: string,
  decimalSeparator: string,
): z.ZodType<{ nisab: Decimal }, NisabFormValues> {
  return z
    .object({ grams: z.string(), pricePerGram: z.string() })
    .transform(({ grams, pricePerGram }, context) => {
      const reject = (message: ParseKeys): never => addIssue(context, 'pricePerGram', message);
      const price = parseAmount(pricePerGram, decimalSeparator);
      if (!price.isValid) return reject(`zakat.errors.${price.errorCode}`);
      const nisab = multiplyDecimals(price.decimal, grams, getMinorUnitDigits(currency));
      if (Number(nisab) === 0) return reject('zakat.errors.PRICE_REQUIRED');
      return isAboveMaxAmount(nisab) ? reject('zakat.errors.TOO_LARGE') : { nisab };
    });
}
