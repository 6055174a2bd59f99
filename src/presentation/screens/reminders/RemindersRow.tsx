import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { PRAYERS } from '../../../core/prayer/prayerNames';
import type { ReminderPreferences } from '../../../core/reminders/prayerReminderSchema';
import { reminderPreferencesDocument } from '../../../data/collections/reminders';
import { ListRow } from '../../components/ListRow';
import { useDocument } from '../../hooks/useDocument';
import { useFormatters } from '../../hooks/useFormatters';

const UNIFORM_SUMMARY_KEYS = { OFF: 'allOff', GENTLE: 'allGentle', ADHAN: 'allAdhan' } as const;

function summarizePreferences(t: TFunction, preferences: ReminderPreferences): string {
  const modes = PRAYERS.map((prayer) => preferences[prayer].mode);
  if (new Set(modes).size === 1) {
    return t(`reminders.summary.${UNIFORM_SUMMARY_KEYS[preferences.FAJR.mode]}`);
  }
  return (['ADHAN', 'GENTLE', 'OFF'] as const)
    .filter((mode) => modes.includes(mode))
    .map((mode) =>
      t('reminders.summary.modeCount', {
        mode: t(`reminders.modes.${mode}.title`),
        number: modes.filter((other) => other === mode).length,
      }),
    )
    .join(' · ');
}

export function RemindersRow(): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="bell"
      title={t('reminders.title')}
      subtitle={summarizePreferences(t, useDocument(reminderPreferencesDocument))}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
