import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AmountField } from '../../src/core/zakat/zakatSchema';
import { getControl } from '../support/fixtures';
import type { ScreenState } from '../support/screenStates';

function fillAmounts(amounts: Partial<Record<AmountField, string>>) {
  return async (page: Page, t: TFunction) => {
    for (const [field, text] of Object.entries(amounts)) {
      await getControl(page, t(`zakat.fields.${field as AmountField}`), 'textbox').fill(text);
    }
  };
}

function openEstimates(page: Page, t: TFunction) {
  return getControl(page, t('zakat.estimates.title')).click();
}

const zakatStates: ScreenState[] = [
  { name: 'empty', parameters: { sample: 'empty' } },
  { name: 'due', height: 2000 },
  { name: 'below-nisab', height: 2000, prepare: fillAmounts({ debts: '20000' }) },
  {
    name: 'errors',
    height: 1150,
    prepare: fillAmounts({
      cash: '-5',
      gold: '12abc',
      silver: '1.2.3',
      investments: '99999999999999',
    }),
  },
  {
    name: 'largest-amounts',
    height: 2000,
    prepare: fillAmounts({ cash: '9,999,999,999,999.99', gold: '10000000000000' }),
  },
  {
    name: 'nisab',
    async prepare(page, t) {
      await getControl(page, t('zakat.nisab.open')).click();
      await getControl(page, t('zakat.nisab.price.gold'), 'textbox').fill('79.25');
    },
  },
  {
    name: 'currency',
    prepare: (page, t) => page.getByRole('button', { name: t('zakat.currency.title') }).click(),
  },
  { name: 'no-estimates', parameters: { sample: 'empty' }, prepare: openEstimates },
  { name: 'estimates', prepare: openEstimates },
  {
    name: 'estimate',
    async prepare(page, t) {
      await openEstimates(page, t);
      await page.getByRole('dialog').getByRole('button', { name: /GBP/ }).first().click();
    },
  },
];

export const states = zakatStates.map((state) => ({ ...state, path: 'zakat' }));
