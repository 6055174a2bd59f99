import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findPausePeriod } from '../../../core/pause/findPausePeriod';
import type { PrayerEvent } from '../../../core/prayer/prayerTimeline';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import { pausePeriodCollection } from '../../../data/collections/pause';
import { Button } from '../../components/Button';
import { PrayerTimeStrip } from '../../components/PrayerTimeStrip';
import { useToday } from '../../hooks/useClockValue';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { useTheme } from '../../theme/ThemeProvider';
import { Countdown } from './Countdown';
import { SettingChips } from './SettingChips';
import { usePrayerMarks } from './usePrayerMarks';

interface MarkPrayerButtonProps {
  event: PrayerEvent;
  settings: LocatedSettings;
}

/** Absent from sunrise to Dhuhr, when no prayer is current, and during a pause. */
function MarkPrayerButton({ event, settings }: MarkPrayerButtonProps): ReactElement | null {
  const { t, formatTimeName } = useFormatters();
  const mark = usePrayerMarks(event.date, settings)(event.timeName);
  const pausePeriods = useRecords(pausePeriodCollection);
  if (!mark || !pausePeriods || findPausePeriod(pausePeriods, event.date)) return null;
  const name = formatTimeName(event.timeName, event.date);
  return (
    <Button
      variant={mark.isMarked ? 'tonal' : 'primary'}
      icon={mark.isMarked ? 'circle-check' : 'check'}
      label={t(mark.isMarked ? 'today.markedPrayed' : 'today.markPrayed', { name })}
      onPress={mark.onToggle}
      className="mx-2 mb-1 mt-3"
    />
  );
}

export function CountdownCard({ settings }: { settings: LocatedSettings }): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const currentEvent = useCurrentEvent(settings);
  const getMark = usePrayerMarks(today, settings);
  const isCurrentInStrip = currentEvent.date === today && currentEvent.timeName !== 'sunrise';
  return (
    <View className="overflow-hidden rounded-sheet border border-border bg-surface px-2 pb-3 pt-1.5">
      <LinearGradient
        colors={[colors.primaryContainer, colors.surface]}
        locations={[0, 0.6]}
        style={StyleSheet.absoluteFill}
      />
      <SettingChips settings={settings} />
      <Countdown today={today} settings={settings} />
      <PrayerTimeStrip
        date={today}
        settings={settings}
        currentTimeName={isCurrentInStrip ? currentEvent.timeName : undefined}
        getMark={getMark}
      />
      <MarkPrayerButton event={currentEvent} settings={settings} />
    </View>
  );
}
