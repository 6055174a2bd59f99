export const quran = {};
