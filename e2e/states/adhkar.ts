import { getControl } from '../support/fixtures';
import type { ScreenState } from '../support/screenStates';

const path = 'adhkar';

export const states: ScreenState[] = [
  { name: 'morning', path, parameters: { sample: 'empty' } },
  {
    name: 'counting',
    path,
    prepare: (page) => page.getByTestId('dhikr-ikhlas').click(),
  },
  { name: 'evening', path, parameters: { now: '2027-01-11T15:30:00Z' }, height: 2600 },
  { name: 'supplications', path, parameters: { adhkarFinished: '5' }, height: 2600 },
  {
    name: 'finished',
    path,
    parameters: { adhkarFinished: '25' },
    prepare: (page) => page.getByTestId('dhikr-salawat').click({ clickCount: 10 }),
  },
  {
    name: 'skipped',
    path,
    parameters: { adhkarFinished: '24' },
    prepare: (page) => page.getByTestId('dhikr-salawat').click({ clickCount: 10 }),
  },
  {
    name: 'text-options',
    path,
    prepare: (page, t) => getControl(page, t('adhkar.display.title')).click(),
  },
  { name: 'today-link', parameters: { now: '2027-01-11T07:00:00Z' } },
];
