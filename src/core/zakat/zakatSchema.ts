import { z } from 'zod';

import { dateTimeSchema, SUPPORTED_DATE_RANGE } from '../time/isoDate';

export const ASSET_FIELDS = ['cash', 'gold', 'silver', 'investments', 'receivables'] as const;
export const AMOUNT_FIELDS = [...ASSET_FIELDS, 'debts', 'nisab'] as const;

export type AmountField = (typeof AMOUNT_FIELDS)[number];

export function mapAmountFields<Value>(
  getValue: (field: AmountField) => Value,
): Record<AmountField, Value> {
  const entries = AMOUNT_FIELDS.map((field) => [field, getValue(field)]);
  return Object.fromEntries(entries) as Record<AmountField, Value>;
}

const currencySchema = z.string().regex(/^[A-Z]{3}$/);
const decimalSchema = z.string().regex(/^(0|[1-9]\d{0,13})(\.\d{1,3})?$/);
/** An estimate is listed with its Hijri date, and `convertToHijri` throws outside its table. */
const createdAtSchema = dateTimeSchema.refine(
  (createdAt) => createdAt >= '1970' && createdAt.slice(0, 10) <= SUPPORTED_DATE_RANGE.end,
  `createdAt is outside 1970-01-01..${SUPPORTED_DATE_RANGE.end}`,
);

export const zakatEstimateSchema = z.object({
  id: z.uuid(),
  createdAt: createdAtSchema,
  ...mapAmountFields(() => decimalSchema),
  currency: currencySchema,
  result: decimalSchema,
});

/** The form's text as typed. A null `currency` follows the device. */
export const zakatDraftSchema = z.object({
  ...mapAmountFields(() => z.string()),
  currency: currencySchema.nullable(),
});

export type ZakatDraft = z.infer<typeof zakatDraftSchema>;
export type ZakatEstimate = z.infer<typeof zakatEstimateSchema>;
export type ZakatInput = Pick<ZakatEstimate, AmountField | 'currency'>;
