import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getControl } from '../support/fixtures';
import type { ScreenState } from '../support/screenStates';

const path = 'tasbih';

function openPhrases(page: Page, t: TFunction) {
  return getControl(page, t('tasbih.phrases.title')).click();
}

async function selectPhrase(page: Page, t: TFunction, name: string) {
  await openPhrases(page, t);
  await page.getByRole('radio', { name }).click();
}

export const states: ScreenState[] = [
  { name: 'counting', path },
  { name: 'more-tile', path: 'more' },
  { name: 'phrases', path, height: 1100, prepare: openPhrases },
  {
    name: 'after-prayer',
    path,
    prepare: (page, t) => selectPhrase(page, t, t('tasbih.presets.afterPrayer')),
  },
  {
    name: 'sequence-finished',
    path,
    async prepare(page, t) {
      await selectPhrase(page, t, t('tasbih.presets.afterPrayer'));
      // The sample's sequence is at 45 of 100.
      await page.getByTestId('tasbih-tap-area').click({ clickCount: 55 });
    },
  },
  {
    name: 'past-target',
    path,
    prepare: (page, t) => selectPhrase(page, t, t('tasbih.presets.istighfar')),
  },
  {
    name: 'short-screen',
    path,
    height: 568,
    prepare: (page, t) => selectPhrase(page, t, t('tasbih.presets.hawqalah')),
  },
  { name: 'own-phrase', path, prepare: (page, t) => selectPhrase(page, t, 'Rabbi zidni') },
  {
    name: 'edit-phrase',
    path,
    async prepare(page, t) {
      await openPhrases(page, t);
      await page.getByRole('button', { name: 'Rabbi zidni' }).click();
    },
  },
  { name: 'reset', path, prepare: (page, t) => getControl(page, t('tasbih.reset')).click() },
  {
    name: 'invalid-target',
    path,
    async prepare(page, t) {
      await getControl(page, t('tasbih.target.custom'), 'radio').click();
      await page.getByRole('textbox').fill('10000');
      await getControl(page, t('common.actions.save')).click();
    },
  },
];
