import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CalendarEvent } from '../../../core/calendar/listEvents';
import { isDateInRange, SUPPORTED_DATE_RANGE, type IsoDate } from '../../../core/time/isoDate';
import { DateTimeField } from '../../components/DateTimeField';
import { Footnote, Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { AmalCard } from './AmalCard';
import { formatEventDates, formatSource } from './formatCalendarText';

interface EventSheetProps {
  event: CalendarEvent;
  /** The day to plan for at first, if it has not passed. */
  date?: IsoDate;
  onClose: () => void;
}

export function EventSheet({ event, date = event.start, onClose }: EventSheetProps): ReactElement {
  const formatters = useFormatters();
  const { t } = formatters;
  const navigation = useNavigation();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(date);
  const { start, end } = event.amalRange;
  const remainingRange = { start: start > today ? start : today, end };
  const plannerDate = isDateInRange(selectedDate, remainingRange)
    ? selectedDate
    : remainingRange.start;
  const canPlan = plannerDate <= end && end <= SUPPORTED_DATE_RANGE.end;

  function openPlanner(): void {
    onClose();
    navigation.navigate(
      'Tabs',
      { screen: 'Planner', params: { date: plannerDate } },
      { pop: true },
    );
  }

  return (
    <Sheet
      title={t(`calendar.events.${event.id}.name`)}
      subtitle={formatEventDates(formatters, event)}
      onClose={onClose}
    >
      <View className="gap-1 px-1">
        <Text>{t(`calendar.events.${event.id}.text`)}</Text>
        {event.source && (
          <Text variant="caption" weight="semibold" color="accent">
            {formatSource(formatters, event.source)}
          </Text>
        )}
        {event.id === 'ashura' && <Text className="pt-2">{t('calendar.ashuraNote')}</Text>}
      </View>
      {event.amal.length > 0 && (
        <Section label={t('calendar.amalTitle')}>
          {canPlan && remainingRange.start < end && (
            <DateTimeField
              mode="date"
              label={t('calendar.plannerDate')}
              value={plannerDate}
              initialValue={plannerDate}
              minimumDate={remainingRange.start}
              maximumDate={end}
              onChange={setSelectedDate}
            />
          )}
          {event.amal.map((amal) => (
            <AmalCard
              key={amal.id}
              amal={amal}
              plannerDate={canPlan ? plannerDate : undefined}
              onOpenPlanner={openPlanner}
            />
          ))}
        </Section>
      )}
      <Footnote>{t('calendar.sightingNote')}</Footnote>
    </Sheet>
  );
}
