import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { hasLocation, type LocatedSettings } from '../../../core/settings/settingsSchema';
import { addDays, SUPPORTED_DATE_RANGE, type IsoDate } from '../../../core/time/isoDate';
import { Button } from '../../components/Button';
import { DateTimeDialog } from '../../components/DateTimeDialog';
import { PeriodNavigator } from '../../components/PeriodNavigator';
import { PrayerTimeStrip } from '../../components/PrayerTimeStrip';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { usePrayerMarks } from './usePrayerMarks';

function MarkableTimes(props: { date: IsoDate; settings: LocatedSettings }): ReactElement {
  const { t } = useFormatters();
  const getMark = usePrayerMarks(props.date, props.settings);
  const isFuture = props.date > useToday();
  return (
    <View className="gap-2">
      <PrayerTimeStrip {...props} getMark={isFuture ? undefined : getMark} />
      <Text variant="caption" color="textSecondary" align="center">
        {isFuture ? props.settings.placeName : t('today.dayTimes.markHint')}
      </Text>
    </View>
  );
}

interface DayTimesSheetProps {
  initialDate: IsoDate;
  onClose: () => void;
}

/** Any day's times. Prayers of today and of earlier days can be marked. */
export function DayTimesSheet({ initialDate, onClose }: DayTimesSheetProps): ReactElement {
  const { t, formatDate, formatHijriDate } = useFormatters();
  const settings = useSettings();
  const [date, setDate] = useState(initialDate);
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  return (
    <>
      <Sheet title={t('today.dayTimes.title')} onClose={onClose}>
        <PeriodNavigator
          title={formatDate(date, 'full')}
          subtitle={formatHijriDate(date)}
          previousLabel={t('today.dayTimes.previousDay')}
          nextLabel={t('today.dayTimes.nextDay')}
          onPrevious={
            date > SUPPORTED_DATE_RANGE.start ? () => setDate(addDays(date, -1)) : undefined
          }
          onNext={date < SUPPORTED_DATE_RANGE.end ? () => setDate(addDays(date, 1)) : undefined}
        />
        {hasLocation(settings) ? (
          <MarkableTimes date={date} settings={settings} />
        ) : (
          <Text color="textSecondary" align="center">
            {t('common.noLocation.message')}
          </Text>
        )}
        <Button
          variant="tonal"
          icon="calendar-days"
          label={t('today.dayTimes.chooseDate')}
          onPress={() => setIsChoosingDate(true)}
        />
      </Sheet>
      {isChoosingDate && (
        <DateTimeDialog
          mode="date"
          title={t('today.dayTimes.chooseDate')}
          initialValue={date}
          onSelect={setDate}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
    </>
  );
}
