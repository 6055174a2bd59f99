import { findCurrentEvent } from '../../../core/prayer/prayerTimeline';
import { getFastDate } from '../../../core/ramadan/fastingDay';
import { findEndedRamadanYear, findSuggestionYear } from '../../../core/ramadan/modePrompts';
import { findRamadanPeriod } from '../../../core/ramadan/ramadanPeriod';
import { hasLocation } from '../../../core/settings/settingsSchema';
import { ramadanStateDocument } from '../../../data/collections/ramadan';
import { setRamadanMode } from '../../../domain/ramadan/setRamadanMode';
import { updateRamadanState } from '../../../domain/ramadan/updateRamadanState';
import type { NoticeItem } from '../../components/Notice';
import { useClockValue, useToday } from '../../hooks/useClockValue';
import { useDocument } from '../../hooks/useDocument';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { useRamadanRecords } from './useRamadanRecords';

/** Suggests the mode in Ramadan, and offers to turn it off after Eid. */
export function useRamadanNotices(): NoticeItem[] {
  const { t } = useFormatters();
  const settings = useSettings();
  const records = useRamadanRecords();
  const { dismissedSuggestionYear, dismissedTurnOffYear } = useDocument(ramadanStateDocument);
  const today = useToday();
  const fastDate = useClockValue((nowMs) =>
    hasLocation(settings) ? getFastDate(findCurrentEvent(nowMs, settings)) : today,
  );
  const setMode = useDomainAction(setRamadanMode);
  const updateState = useDomainAction(updateRamadanState);
  if (!records) return [];
  const notice = { id: 'ramadan', icon: 'moon', tone: 'accent' } as const;

  if (settings.ramadanMode) {
    const year = findEndedRamadanYear(today, records);
    if (year === undefined || year === dismissedTurnOffYear) return [];
    return [
      {
        ...notice,
        message: t('ramadan.mode.endedNotice'),
        action: { label: t('ramadan.mode.turnOff'), onPress: () => setMode(false) },
        onDismiss: () => updateState({ dismissedTurnOffYear: year }),
      },
    ];
  }

  const year = findSuggestionYear(today, fastDate, records);
  if (year === undefined || year === dismissedSuggestionYear) return [];
  const hasBegun = today >= findRamadanPeriod(today, records).start;
  return [
    {
      ...notice,
      message: t(hasBegun ? 'ramadan.mode.suggestion' : 'ramadan.mode.earlySuggestion'),
      action: { label: t('ramadan.mode.turnOn'), onPress: () => setMode(true) },
      onDismiss: () => updateState({ dismissedSuggestionYear: year }),
    },
  ];
}
