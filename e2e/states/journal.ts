import { getControl } from '../support/fixtures';
import type { ScreenState } from '../support/screenStates';

const openLatestEntry: NonNullable<ScreenState['prepare']> = (page, t) =>
  page
    .getByRole('button', { name: t('journal.prompts.gratitude') })
    .last()
    .click();

export const states: ScreenState[] = [
  { name: 'entries', path: 'journal' },
  { name: 'empty', path: 'journal', parameters: { sample: 'empty' } },
  {
    name: 'search',
    path: 'journal',
    prepare: (page, t) => page.getByRole('textbox').fill(t('common.hijriMonths.9')),
  },
  {
    name: 'no-results',
    path: 'journal',
    prepare: (page) => page.getByRole('textbox').fill('Samarkand'),
  },
  {
    name: 'intentions',
    path: 'journal',
    prepare: (page, t) => getControl(page, t('journal.intentions.tab'), 'radio').click(),
  },
  {
    name: 'notices',
    path: 'journal',
    parameters: {
      failRead: 'journalEntries/2027-01-10',
      journalLock: 'on',
      authentication: 'NO_PASSCODE',
    },
  },
  { name: 'new-entry', path: 'journal/entry' },
  { name: 'entry', path: 'journal', prepare: openLatestEntry },
  {
    name: 'prompts',
    path: 'journal/entry?promptId=presence',
    prepare: (page, t) =>
      page.getByRole('button', { name: t('journal.editor.changePrompt') }).click(),
  },
  {
    name: 'too-long',
    path: 'journal/entry',
    async prepare(page, t) {
      await getControl(page, t('journal.editor.addPrompt')).click();
      await getControl(page, t('journal.editor.writePrompt')).click();
      await getControl(page, t('journal.editor.customPrompt'), 'textbox').fill(
        t('journal.subtitle'),
      );
      await getControl(page, t('journal.editor.text'), 'textbox').fill(
        `${t('journal.entries.empty')} `.repeat(900),
      );
    },
  },
  {
    name: 'locked',
    path: 'journal',
    parameters: { journalLock: 'on', authentication: 'CANCELLED' },
  },
  {
    name: 'lock-explanation',
    path: 'settings',
    prepare: (page, t) => page.getByRole('switch', { name: t('journal.lock.title') }).click(),
  },
];
