import type { ReactElement } from 'react';

import { ListCard } from '../../components/Card';
import { Deferred } from '../../components/Deferred';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SheetRow } from '../../components/SheetRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { AboutRow } from '../about/AboutRow';
import { BackupRow } from '../backup/BackupRow';
import { JournalLockRow } from '../journal/JournalLockRow';
import { PauseRow } from '../pause/PauseRow';
import { PrivacyRow } from '../privacy/PrivacyRow';
import { TranslationRow } from '../quran/TranslationRow';
import { RemindersRow } from '../reminders/RemindersRow';
import { SupportRow } from '../support/SupportRow';
import { WidgetsRow } from '../widgets/WidgetsRow';
import { LanguageSheet, ThemeSheet } from './AppearanceSheets';
import { PrayerTimeSettings } from './PrayerTimeSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useFormatters();
  const { theme, language } = useSettings();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <Section label={t('settings.sections.prayerTimes')}>
        <PrayerTimeSettings />
      </Section>
      <Section label={t('settings.sections.reminders')}>
        <ListCard>
          <RemindersRow />
          <PauseRow />
        </ListCard>
      </Section>
      <Deferred>
        <Section label={t('settings.sections.display')}>
          <ListCard>
            <SheetRow
              icon="circle-half-stroke"
              title={t('settings.theme.title')}
              subtitle={t(`settings.theme.names.${theme}`)}
              renderSheet={(onClose) => <ThemeSheet onClose={onClose} />}
            />
            <SheetRow
              icon="language"
              title={t('settings.language.title')}
              subtitle={t(`settings.language.names.${language}`)}
              renderSheet={(onClose) => <LanguageSheet onClose={onClose} />}
            />
            <TranslationRow />
            <WidgetsRow />
          </ListCard>
        </Section>
        <Section label={t('settings.sections.data')}>
          <ListCard>
            <BackupRow />
            <JournalLockRow />
            <PrivacyRow />
          </ListCard>
        </Section>
        <Section label={t('settings.sections.app')}>
          <ListCard>
            <SupportRow />
            <AboutRow />
          </ListCard>
        </Section>
      </Deferred>
    </Screen>
  );
}
