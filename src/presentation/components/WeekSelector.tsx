import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import {
  addDays,
  getDateParts,
  getWeekRange,
  isDateInRange,
  listDates,
  SUPPORTED_DATE_RANGE,
  type IsoDate,
} from '../../core/time/isoDate';
import { useToday } from '../hooks/useClockValue';
import { useFormatters } from '../hooks/useFormatters';
import { useLocalePreferences } from '../hooks/useLocalePreferences';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_DAY_FONT_SCALE = 1.5;

interface DayButtonProps {
  date: IsoDate;
  isSelected: boolean;
  isToday: boolean;
  onSelect: (date: IsoDate) => void;
}

function DayButton({ date, isSelected, isToday, onSelect }: DayButtonProps): ReactElement {
  const { formatDate } = useFormatters();
  const idleColor = isToday ? 'primary' : 'text';
  const idleClassName = isToday ? 'border-primary' : 'border-transparent';
  return (
    <Pressable
      role="radio"
      aria-label={formatDate(date, 'full')}
      aria-checked={isSelected}
      disabled={!isDateInRange(date, SUPPORTED_DATE_RANGE)}
      onPress={() => onSelect(date)}
      className={`min-h-14 flex-1 items-center justify-center rounded-control border py-1 active:opacity-70 ${isSelected ? 'border-primary bg-primary' : idleClassName}`}
    >
      <Text
        variant="caption"
        color={isSelected ? 'onPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {formatDate(date, 'weekdayNarrow')}
      </Text>
      <Text
        variant="rowTitle"
        weight="bold"
        color={isSelected ? 'onPrimary' : idleColor}
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {getDateParts(date).day}
      </Text>
    </Pressable>
  );
}

interface WeekSelectorProps {
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
}

/** The week of `selectedDate`, with arrows to other weeks and a way back to today. */
export function WeekSelector({ selectedDate, onSelect }: WeekSelectorProps): ReactElement {
  const { t, formatDate } = useFormatters();
  const { firstWeekday } = useLocalePreferences();
  const today = useToday();
  const previousWeekDate = addDays(selectedDate, -7);
  const nextWeekDate = addDays(selectedDate, 7);
  return (
    <View>
      <View className="flex-row items-center ps-1">
        <Text weight="semibold" color="textSecondary" className="flex-1">
          {formatDate(selectedDate, 'monthYear')}
        </Text>
        {selectedDate !== today && (
          <Button variant="text" label={t('common.today')} onPress={() => onSelect(today)} />
        )}
        <IconButton
          icon="chevron-left"
          variant="plain"
          color="textSecondary"
          label={t('common.previousWeek')}
          isDisabled={previousWeekDate < SUPPORTED_DATE_RANGE.start}
          onPress={() => onSelect(previousWeekDate)}
        />
        <IconButton
          icon="chevron-right"
          variant="plain"
          color="textSecondary"
          label={t('common.nextWeek')}
          isDisabled={nextWeekDate > SUPPORTED_DATE_RANGE.end}
          onPress={() => onSelect(nextWeekDate)}
        />
      </View>
      <View className="flex-row gap-0.5">
        {listDates(getWeekRange(selectedDate, firstWeekday)).map((date) => (
          <DayButton
            key={date}
            date={date}
            isSelected={date === selectedDate}
            isToday={date === today}
            onSelect={onSelect}
          />
        ))}
      </View>
    </View>
  );
}
