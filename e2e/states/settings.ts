import type { ParseKeys } from 'i18next';

import { getControl } from '../support/fixtures';
import type { ScreenState } from '../support/screenStates';

const OFFSETS = { fajr: -10, sunrise: 0, dhuhr: 5, asr: 0, maghrib: 15, isha: 0 };

function createSheetState(name: string, titleKey: ParseKeys): ScreenState {
  return {
    name,
    path: 'settings',
    prepare: (page, t) => getControl(page, new RegExp(`^${t(titleKey)},`)).click(),
  };
}

export const states: ScreenState[] = [
  { name: 'more', path: 'more' },
  { name: 'list', path: 'settings', height: 1500 },
  { name: 'location', path: 'location' },
  {
    name: 'method-change',
    path: 'location',
    prepare: (page) => getControl(page, /^Makkah,/).click(),
  },
  createSheetState('method', 'settings.method.title'),
  {
    ...createSheetState('custom-method', 'settings.method.title'),
    parameters: { settings: '{"method":"CUSTOM"}' },
  },
  createSheetState('asr', 'settings.asr.title'),
  createSheetState('high-latitude', 'settings.highLatitude.title'),
  {
    ...createSheetState('offsets', 'settings.offsets.title'),
    parameters: { settings: JSON.stringify({ offsets: OFFSETS }) },
  },
  {
    name: 'offsets-confirmation',
    path: 'settings',
    async prepare(page, t) {
      await page.getByRole('button', { name: t('settings.offsets.title') }).click();
      const label = t('common.timeNames.fajr');
      await getControl(page, t('common.actions.increase', { label })).click();
      await getControl(page, t('common.actions.save')).click();
    },
  },
  createSheetState('hijri', 'settings.hijri.title'),
  createSheetState('theme', 'settings.theme.title'),
  createSheetState('language', 'settings.language.title'),
];
