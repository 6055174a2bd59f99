import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { useFormatters } from '../../hooks/useFormatters';
import { BrowseList } from './BrowseList';
import { SearchResultList } from './SearchResultList';
import { useQuranPreload } from './useQuranPreload';

/** One Latin letter matches nothing, and "Nothing found" would flash at the start of a search. */
const INCOMPLETE_QUERY_PATTERN = /^[a-z]?$/i;

export function QuranScreen(): ReactElement {
  useQuranPreload('text');
  useQuranPreload('search');
  const { t } = useFormatters();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const trimmedQuery = query.trim();
  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t('common.tabs.Quran')}
          actions={
            <IconButton
              icon="bookmark"
              label={t('quran.bookmarks.title')}
              onPress={() => navigation.navigate('QuranBookmarks')}
            />
          }
        />
      }
    >
      <View className="px-4 pb-3">
        <SearchField
          label={t('quran.search.label')}
          placeholder={t('quran.search.placeholder')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {INCOMPLETE_QUERY_PATTERN.test(trimmedQuery) ? (
        <BrowseList />
      ) : (
        <SearchResultList query={trimmedQuery} />
      )}
    </Screen>
  );
}
