import { getControl } from '../support/fixtures';
import type { ScreenState } from '../support/screenStates';

export const states: ScreenState[] = [
  { name: 'today', parameters: { pause: '2027-01-15' } },
  { name: 'habits', path: 'habits', parameters: { pause: 'open' } },
  {
    name: 'nothing-selected',
    path: 'habits',
    async prepare(page, t) {
      await getControl(page, t('pause.title')).click();
      for (const toggle of await page.getByRole('switch').all()) await toggle.click();
      await getControl(page, t('pause.start')).click();
    },
  },
  {
    name: 'edit',
    path: 'settings',
    parameters: { pause: '2027-01-15' },
    prepare: (page, t) => getControl(page, new RegExp(`^${t('pause.title')}`)).click(),
  },
];
