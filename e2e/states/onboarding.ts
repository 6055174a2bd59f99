import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getControl } from '../support/fixtures';
import type { ScreenState } from '../support/screenStates';

const parameters = { sample: 'none' };

async function refuseLocation(page: Page, t: TFunction) {
  await getControl(page, t('location.useCurrent')).click();
}

async function searchCity(page: Page, t: TFunction, query: string) {
  await refuseLocation(page, t);
  await page.getByRole('textbox').fill(query);
}

async function openCoordinates(page: Page, t: TFunction) {
  await refuseLocation(page, t);
  await page.getByRole('button', { name: t('location.coordinates.title') }).click();
}

async function chooseLondon(page: Page, t: TFunction) {
  await searchCity(page, t, 'london');
  await getControl(page, /^(London, England|لندن)/).click();
}

export const states: ScreenState[] = [
  { name: 'welcome', parameters },
  { name: 'location-refused', parameters, prepare: refuseLocation },
  { name: 'city-results', parameters, prepare: (page, t) => searchCity(page, t, 'lond') },
  { name: 'arabic-query', parameters, prepare: (page, t) => searchCity(page, t, 'الم') },
  { name: 'no-city', parameters, prepare: (page, t) => searchCity(page, t, 'qqqq') },
  {
    name: 'invalid-coordinates',
    parameters,
    async prepare(page, t) {
      await openCoordinates(page, t);
      await getControl(page, t('location.coordinates.latitude'), 'textbox').fill('95');
      await getControl(page, t('location.coordinates.submit')).click();
    },
  },
  {
    name: 'timezones',
    parameters,
    async prepare(page, t) {
      await openCoordinates(page, t);
      await page.getByRole('button', { name: t('location.timezone.title') }).click();
    },
  },
  { name: 'method', parameters, prepare: chooseLondon },
  {
    name: 'method-without-location',
    parameters,
    prepare: (page, t) => getControl(page, t('onboarding.welcome.skip')).click(),
  },
  {
    name: 'reminders',
    parameters,
    async prepare(page, t) {
      await chooseLondon(page, t);
      await getControl(page, t('common.actions.continue')).click();
    },
  },
];
