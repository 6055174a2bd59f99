export type QuranRouteParams = {
  QuranReader: { surah: number; ayah?: number };
  QuranBookmarks: undefined;
};
