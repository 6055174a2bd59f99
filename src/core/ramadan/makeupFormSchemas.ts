import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { parseWholeNumber } from '../text/parseNumber';
import { isoDateSchema, type IsoDate } from '../time/isoDate';
import { calculateLogBalance, findMakeupDateError } from './makeupRules';
import type { RamadanRecords } from './ramadanPeriod';
import { MAX_EARLIER_OWED_DAYS } from './ramadanSchemas';

export interface MakeupInput {
  date: IsoDate;
  /** The days owed before this fast. Given only if the makeup count is 0. */
  owedDayCount?: number;
}

function createDayCountSchema(min: number, tooFewMessage: ParseKeys): z.ZodType<number, string> {
  return z
    .string()
    .transform(parseWholeNumber)
    .pipe(
      z
        .number('ramadan.makeup.errors.notANumber' satisfies ParseKeys)
        .min(min, tooFewMessage)
        .max(MAX_EARLIER_OWED_DAYS, 'ramadan.makeup.errors.tooMany' satisfies ParseKeys),
    );
}

export function createMakeupFormSchema(
  today: IsoDate,
  records: RamadanRecords,
  requiresOwedDays: boolean,
): z.ZodType<MakeupInput, { date: string; owedDayCount: string }> {
  return z.object({
    date: isoDateSchema.superRefine((date, context) => {
      const message = findMakeupDateError(date, today, records);
      if (message) context.addIssue({ code: 'custom', message });
    }),
    owedDayCount: requiresOwedDays
      ? createDayCountSchema(1, 'ramadan.makeup.errors.atLeastOne')
      : z.string().transform(() => undefined),
  });
}

/** Rejects a count that leaves logged makeup fasts over, which would cancel a later missed day. */
export function createEarlierDaysFormSchema({
  fastLogs,
}: RamadanRecords): z.ZodType<{ dayCount: number }, { dayCount: string }> {
  const min = Math.max(0, -calculateLogBalance(fastLogs));
  return z.object({ dayCount: createDayCountSchema(min, 'ramadan.makeup.errors.belowMadeUp') });
}
