import type { HabitIcon } from '../../../core/habits/habitSchema';

/** Records store the key, so that the icon font can change without a migration. */
export const HABIT_GLYPHS: Record<HabitIcon, string> = {
  PLANT: 'seedling',
  MOSQUE: 'mosque',
  QURAN: 'book-quran',
  WATER: 'droplet',
  WALK: 'person-walking',
  EXERCISE: 'dumbbell',
  BOOK: 'book-open',
  CHARITY: 'hand-holding-heart',
  FAMILY: 'house',
  SLEEP: 'bed',
  FOOD: 'apple-whole',
  WRITING: 'pen',
};
