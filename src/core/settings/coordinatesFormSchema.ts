import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { parseDecimalNumber } from '../text/parseNumber';

function createDegreesSchema(limit: number, error: ParseKeys): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => parseDecimalNumber(text.replace('°', '')))
    .pipe(z.number(error).min(-limit, error).max(limit, error));
}

export const coordinatesFormSchema = z.object({
  latitude: createDegreesSchema(90, 'location.coordinates.invalidLatitude'),
  longitude: createDegreesSchema(180, 'location.coordinates.invalidLongitude'),
});
