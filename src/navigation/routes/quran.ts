import type { QuranRouteParams } from '../../presentation/screens/quran/routeParams';
import type { RouteTable } from '../RouteTable';

export const QURAN_ROUTES: RouteTable<QuranRouteParams> = {
  QuranReader: {
    path: 'quran/:surah/:ayah?',
    getComponent: () => require('../../presentation/screens/quran/ReaderScreen').ReaderScreen,
  },
  QuranBookmarks: {
    path: 'bookmarks',
    getComponent: () => require('../../presentation/screens/quran/BookmarksScreen').BookmarksScreen,
  },
};
