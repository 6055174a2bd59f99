import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  MAX_SUHOOR_ALARM_MINUTES,
  MIN_SUHOOR_ALARM_MINUTES,
} from '../../../core/settings/settingsSchema';
import { setRamadanMode } from '../../../domain/ramadan/setRamadanMode';
import { updateSettings } from '../../../domain/settings/updateSettings';
import { ListCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Stepper } from '../../components/Stepper';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useSettings } from '../../hooks/useSettings';
import { useReminderNotices } from '../reminders/useReminderNotices';

const DEFAULT_ALARM_MINUTES = 45;
const ALARM_STEP_MINUTES = 5;

/** Names any permission without which the alarm would not ring. */
function PermissionNotices(): ReactElement[] {
  return useReminderNotices().map(({ id, ...notice }) => <Notice key={id} {...notice} />);
}

export function ModeSettings(): ReactElement {
  const { t } = useFormatters();
  const { ramadanMode, suhoorAlarmMinutes } = useSettings();
  const isCompact = useIsCompactLayout();
  const setMode = useDomainAction(setRamadanMode);
  const saveSettings = useDomainAction(updateSettings);
  const isAlarmOn = ramadanMode && suhoorAlarmMinutes !== null;
  return (
    <>
      <ListCard>
        <SwitchRow
          title={t('ramadan.mode.title')}
          subtitle={t('ramadan.mode.subtitle')}
          value={ramadanMode}
          onChange={setMode}
        />
        {ramadanMode && (
          <SwitchRow
            title={t('ramadan.alarm.title')}
            subtitle={t('ramadan.alarm.subtitle')}
            value={suhoorAlarmMinutes !== null}
            onChange={(isOn) =>
              saveSettings({ suhoorAlarmMinutes: isOn ? DEFAULT_ALARM_MINUTES : null })
            }
          />
        )}
        {isAlarmOn && (
          <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-2">
            <Text variant="rowTitle" className={isCompact ? 'shrink' : 'flex-1'}>
              {t('ramadan.alarm.minutes')}
            </Text>
            <Stepper
              label={t('ramadan.alarm.minutes')}
              value={suhoorAlarmMinutes}
              min={MIN_SUHOOR_ALARM_MINUTES}
              max={MAX_SUHOOR_ALARM_MINUTES}
              step={ALARM_STEP_MINUTES}
              onChange={(minutes) => saveSettings({ suhoorAlarmMinutes: minutes })}
            />
          </View>
        )}
      </ListCard>
      {isAlarmOn && <PermissionNotices />}
    </>
  );
}
