import type { ScreenState } from '../support/screenStates';

export const states: ScreenState[] = [
  { name: 'credits', path: 'about', height: 2700 },
  {
    name: 'tanzil-notice',
    path: 'about',
    prepare: (page, t) => page.getByRole('button', { name: t('about.tanzilNotice.title') }).click(),
  },
];
