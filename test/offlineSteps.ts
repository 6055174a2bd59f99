/** Presses the control with this name and role, enters text in it, or expects visible text. */
export type OfflineStep =
  | { press: string | RegExp; role?: 'button' | 'tab' | 'radio' | 'checkbox' }
  | { field: string; enter: string }
  | { expectText: string | RegExp };

const back: OfflineStep = { press: 'Back' };

/** Uses every tab and More screen on the `week` sample. Jest and Playwright both run it. */
export const OFFLINE_STEPS: OfflineStep[] = [
  { expectText: 'Listen fully before I answer.' },
  { press: 'Mark Dhuhr as prayed' },
  { expectText: 'Dhuhr prayed' },

  { press: 'Planner', role: 'tab' },
  { press: /^Dhuhr – Asr, / },
  { field: 'Title', enter: 'Call Yusuf' },
  { press: 'Save' },
  { expectText: 'Call Yusuf' },

  { press: 'Habits', role: 'tab' },
  { press: 'Increase Water' },
  { expectText: '6 of 8' },

  { press: 'Quran', role: 'tab' },
  { press: /Al-Fatihah/ },
  { press: 'Mark read to here, 1:1' },
  { expectText: 'Marked read to 1:1.' },
  back,

  { press: 'More', role: 'tab' },
  { press: /^Qibla/ },
  { expectText: '119°' },
  back,
  { press: /^Adhkar/ },
  { expectText: /\d+ of \d+ said/ },
  back,
  { press: /^Tasbih/ },
  { press: 'Reset' },
  { expectText: '0' },
  back,
  { press: /^Journal/ },
  { expectText: /The walk back from Fajr/ },
  back,
  { press: /^Hijri calendar/ },
  { press: 'Events', role: 'radio' },
  { expectText: 'Eid al-Fitr' },
  back,
  { press: /^Ramadan/ },
  { expectText: 'Ramadan mode' },
  back,
  { press: /^Zakat/ },
  { expectText: 'Estimated zakat' },
  back,

  { press: /^Settings/ },
  { press: /^Privacy/ },
  { press: 'Export or erase your data' },
  { press: 'Export a backup' },
  { expectText: 'Last export: 11 January 2027' },
];
