import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';

import { getAyahCount, isValidReference } from '../../../core/quran/ayahReference';
import { findJuz } from '../../../data/content/quranMetadata';
import type { Formatters } from '../../../domain/i18n/createFormatters';
import { formatSurahName } from '../../../domain/quran/formatSurahName';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { AyahList } from './AyahList';
import { DisplaySheet } from './DisplaySheet';
import { GoToSheet } from './GoToSheet';
import type { QuranRouteParams } from './routeParams';
import { useOpenSurahList } from './useOpenSurahList';

function formatSubtitle(t: Formatters['t'], surah: number): string {
  const count = getAyahCount(surah);
  const first = findJuz({ surah, ayah: 1 });
  const last = findJuz({ surah, ayah: count });
  const juzText =
    first === last ? t('quran.juzNumber', { juz: first }) : t('quran.juzRange', { first, last });
  return (
    [t('quran.surahNumber', { surah }), t('quran.ayahCount', { count }), juzText]
      // A narrow header wraps between the parts, never between a word and its number.
      .map((part) => part.replace(/ /g, '\u00a0'))
      .join(' · ')
  );
}

function Reader({ surah, ayah }: QuranRouteParams['QuranReader']): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t, language } = useFormatters();
  const navigation = useNavigation<NativeStackNavigationProp<QuranRouteParams, 'QuranReader'>>();
  const [openSheet, setOpenSheet] = useState<'goTo' | 'display' | null>(null);
  // Part of the list's key, so that going to the same ayah again scrolls back to it.
  const [jumpCount, setJumpCount] = useState(0);

  function goToPosition(nextSurah: number, nextAyah?: number): void {
    navigation.setParams({ surah: nextSurah, ayah: nextAyah });
    setJumpCount(jumpCount + 1);
    setOpenSheet(null);
  }

  return (
    <Screen
      isScrollable={false}
      background="surface"
      header={
        <ScreenHeader
          title={formatSurahName(surah, language)}
          subtitle={formatSubtitle(t, surah)}
          actions={
            <>
              <IconButton
                icon="list-ol"
                label={t('quran.goTo.title')}
                onPress={() => setOpenSheet('goTo')}
              />
              <IconButton
                icon="font"
                label={t('quran.reader.display')}
                onPress={() => setOpenSheet('display')}
              />
            </>
          }
        />
      }
    >
      <AyahList
        key={`${surah}/${ayah}/${jumpCount}`}
        surah={surah}
        targetAyah={ayah}
        onOpenSurah={goToPosition}
      />
      {openSheet === 'goTo' && (
        <GoToSheet surah={surah} onGoTo={goToPosition} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'display' && <DisplaySheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}

export function ReaderScreen(): ReactElement {
  const { t } = useFormatters();
  const openSurahList = useOpenSurahList();
  const { params } = useRoute<RouteProp<QuranRouteParams, 'QuranReader'>>();
  // A deep link supplies arbitrary strings.
  const surah = Number(params.surah);
  const ayah = params.ayah === undefined ? undefined : Number(params.ayah);
  if (isValidReference({ surah, ayah: ayah ?? 1 })) return <Reader surah={surah} ayah={ayah} />;

  return (
    <Screen header={<ScreenHeader title={t('common.tabs.Quran')} />}>
      <EmptyState
        icon="book-quran"
        message={t('quran.reader.notFound')}
        action={{ label: t('quran.reader.browse'), onPress: openSurahList }}
      />
    </Screen>
  );
}
