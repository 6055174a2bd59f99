import { getControl } from '../support/fixtures';
import type { ScreenState } from '../support/screenStates';

function createSearchState(name: string, query: string): ScreenState {
  return {
    name,
    path: 'quran',
    prepare: (page, t) => getControl(page, t('quran.search.label'), 'textbox').fill(query),
  };
}

export const states: ScreenState[] = [
  { name: 'surahs', path: 'quran' },
  {
    name: 'juz-without-progress',
    path: 'quran',
    parameters: { sample: 'empty' },
    prepare: (page, t) => getControl(page, t('quran.list.juz'), 'radio').click(),
  },
  createSearchState('search-english', 'light'),
  createSearchState('search-arabic', 'الرحمن'),
  createSearchState('search-out-of-range', '2:300'),
  createSearchState('search-empty', 'xyzzy'),
  { name: 'reader-1', path: 'quran/1', height: 1500 },
  { name: 'reader-2-1', path: 'quran/2' },
  { name: 'reader-2-72', path: 'quran/2/72' },
  { name: 'reader-2-255', path: 'quran/2/255' },
  { name: 'reader-2-282', path: 'quran/2/282', height: 1800 },
  { name: 'reader-9-1-largest', path: 'quran/9', parameters: { quranTextScale: '180' } },
  {
    name: 'reader-sajdah-urdu',
    path: 'quran/96/19',
    parameters: { settings: '{"translationId":"ur-kanzuliman"}' },
  },
  { name: 'reader-invalid-link', path: 'quran/115' },
  {
    name: 'display',
    path: 'quran/94',
    prepare: (page, t) => getControl(page, t('quran.reader.display')).click(),
  },
  {
    name: 'go-to-error',
    path: 'quran/94',
    async prepare(page, t) {
      await getControl(page, t('quran.goTo.title')).click();
      await page.getByRole('textbox').fill('9');
      await getControl(page, t('quran.goTo.submit')).click();
    },
  },
  { name: 'bookmarks', path: 'bookmarks' },
  { name: 'bookmarks-empty', path: 'bookmarks', parameters: { sample: 'empty' } },
  {
    name: 'note',
    path: 'bookmarks',
    prepare: (page, t) => getControl(page, `${t('quran.bookmarks.editNote')}, 2:255`).click(),
  },
];
