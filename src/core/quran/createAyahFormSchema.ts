import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { parseWholeNumber } from '../text/parseNumber';
import { isValidReference } from './ayahReference';

/** The form that asks for an ayah number of `surah`. */
export function createAyahFormSchema(surah: number): z.ZodType<{ ayah: number }, { ayah: string }> {
  return z.object({
    ayah: z
      .string()
      .transform((text) => parseWholeNumber(text) ?? 0)
      .refine(
        (ayah) => isValidReference({ surah, ayah }),
        'quran.goTo.invalid' satisfies ParseKeys,
      ),
  });
}
