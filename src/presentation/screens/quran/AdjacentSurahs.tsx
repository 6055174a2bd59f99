import type { ReactElement } from 'react';

import { SURAH_COUNT } from '../../../core/quran/ayahReference';
import { formatSurahName } from '../../../domain/quran/formatSurahName';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';

const LINKS = [
  { offset: 1, icon: 'arrow-right', titleKey: 'quran.reader.nextSurah' },
  { offset: -1, icon: 'arrow-left', titleKey: 'quran.reader.previousSurah' },
] as const;

interface AdjacentSurahsProps {
  surah: number;
  onOpenSurah: (surah: number) => void;
}

export function AdjacentSurahs({ surah, onOpenSurah }: AdjacentSurahsProps): ReactElement {
  const { t, language } = useFormatters();
  const links = LINKS.filter(({ offset }) => surah + offset >= 1 && surah + offset <= SURAH_COUNT);
  return (
    <ListCard>
      {links.map(({ offset, icon, titleKey }) => (
        <ListRow
          key={offset}
          icon={icon}
          title={t(titleKey)}
          subtitle={formatSurahName(surah + offset, language)}
          trailing={null}
          onPress={() => onOpenSurah(surah + offset)}
        />
      ))}
    </ListCard>
  );
}
