import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { PRAYERS, TIME_NAME_BY_PRAYER } from '../../../core/prayer/prayerNames';
import type { ReminderPreference } from '../../../core/reminders/prayerReminderSchema';
import { reminderPreferencesDocument } from '../../../data/collections/reminders';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SheetRow } from '../../components/SheetRow';
import { TIME_ICONS } from '../../components/timeIcons';
import { useDocument } from '../../hooks/useDocument';
import { useFormatters } from '../../hooks/useFormatters';
import { AdhanSoundSettings } from './AdhanSoundSettings';
import { PlatformNote } from './PlatformNote';
import { PrayerReminderSheet } from './PrayerReminderSheet';
import { ReminderPauseNotice } from './ReminderPauseNotice';
import { useReminderNotices } from './useReminderNotices';

const MODE_TONES = { OFF: 'neutral', GENTLE: 'primary', ADHAN: 'accent' } as const;

function describePreference(t: TFunction, { mode, minutesBefore }: ReminderPreference): string {
  if (mode === 'OFF') return t('reminders.modes.OFF.title');
  const prefix = mode === 'ADHAN' ? 'adhan' : 'gentle';
  return minutesBefore > 0
    ? t(`reminders.summary.${prefix}Before`, { minutes: minutesBefore })
    : t(`reminders.summary.${prefix}OnTime`);
}

export function RemindersScreen(): ReactElement {
  const { t, formatTimeName } = useFormatters();
  const navigation = useNavigation();
  const preferences = useDocument(reminderPreferencesDocument);
  const notices = useReminderNotices();
  return (
    <Screen header={<ScreenHeader title={t('reminders.title')} />}>
      <ReminderPauseNotice />
      {notices.map(({ id, ...notice }) => (
        <Notice key={id} {...notice} />
      ))}
      <Section label={t('reminders.sections.prayers')}>
        <ListCard>
          {PRAYERS.map((prayer) => (
            <SheetRow
              key={prayer}
              icon={TIME_ICONS[TIME_NAME_BY_PRAYER[prayer]]}
              tone={MODE_TONES[preferences[prayer].mode]}
              title={formatTimeName(TIME_NAME_BY_PRAYER[prayer])}
              subtitle={describePreference(t, preferences[prayer])}
              renderSheet={(onClose) => <PrayerReminderSheet prayer={prayer} onClose={onClose} />}
            />
          ))}
        </ListCard>
      </Section>
      <Section label={t('reminders.sections.delivery')}>
        <ListCard>
          <ListRow
            icon="list-check"
            title={t('reminders.status.title')}
            subtitle={t('reminders.status.rowSubtitle')}
            onPress={() => navigation.navigate('ReminderStatus')}
          />
        </ListCard>
      </Section>
      <Section label={t('reminders.sections.sound')}>
        <AdhanSoundSettings />
        <PlatformNote />
      </Section>
    </Screen>
  );
}
