import type { TFunction } from 'i18next';

import type { DhikrId } from '../../../core/adhkar/dhikrCountSchema';
import type { Dhikr, QuranPassage } from '../../../data/content/adhkar/Dhikr';

const NAMED_DHIKR_IDS = [
  'ayatAlKursi',
  'endOfBaqarah',
  'ikhlas',
  'falaq',
  'nas',
  'sayyidAlIstighfar',
] as const;

/** Returns undefined for a dhikr that has no customary name. */
export function findDhikrName(t: TFunction, dhikrId: DhikrId): string | undefined {
  const namedId = NAMED_DHIKR_IDS.find((id) => id === dhikrId);
  return namedId && t(`adhkar.names.${namedId}`);
}

function formatPassage(t: TFunction, { surah, firstAyah, lastAyah }: QuranPassage): string {
  const ayahRange = firstAyah === lastAyah ? firstAyah : `${firstAyah}–${lastAyah}`;
  // The left-to-right mark keeps the numbers in order inside Arabic text.
  return t('adhkar.quranSource', { reference: `\u200E${surah}:${ayahRange}\u200E` });
}

export function formatDhikrSources(t: TFunction, dhikr: Dhikr): string {
  const sources = dhikr.sources.map(({ book, number }) =>
    [t(`adhkar.books.${book}`), number].filter(Boolean).join('\u00A0'),
  );
  if ('passage' in dhikr) sources.unshift(formatPassage(t, dhikr.passage));
  return sources.join(t('common.listSeparator'));
}
