import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import {
  calculateWeeklyProportions,
  type HabitRecords,
  type WeeklyProportion,
} from '../../../core/habits/calculateWeeklyProportions';
import { isRtlLanguage } from '../../../core/i18n/languages';
import type { DateRange } from '../../../core/time/isoDate';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../theme/ThemeProvider';

const BAR_HEIGHT = 8;

const WeeklyBar = memo(function WeeklyBar({
  habit: { name },
  completedDayCount,
  activeDayCount,
}: WeeklyProportion): ReactElement {
  const { t, language } = useFormatters();
  const { colors } = useTheme();
  const percentage = (100 * completedDayCount) / activeDayCount;
  const shape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <View
      accessible
      role="img"
      aria-label={t('habits.week.proportion', { name, completedDayCount, activeDayCount })}
      className="gap-1.5"
    >
      <View className="flex-row items-end justify-between gap-3">
        <Text isUserText className="shrink">
          {name}
        </Text>
        <Text weight="semibold" isTabular>{`${completedDayCount}/${activeDayCount}`}</Text>
      </View>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect {...shape} width="100%" fill={colors.border} />
        {/* SVG coordinates do not mirror with the layout. */}
        <Rect
          {...shape}
          x={`${isRtlLanguage(language) ? 100 - percentage : 0}%`}
          width={`${percentage}%`}
          fill={colors.primary}
        />
      </Svg>
    </View>
  );
});

export interface WeekProps {
  records: HabitRecords;
  week: DateRange;
}

export function WeeklyBars({ records, week }: WeekProps): ReactElement {
  const { t } = useFormatters();
  const proportions = calculateWeeklyProportions(records, week);
  if (proportions.length === 0) {
    return <Text color="textSecondary">{t('habits.week.noHabits')}</Text>;
  }
  return (
    <View className="gap-3.5 pb-1">
      {proportions.map((proportion) => (
        <WeeklyBar key={proportion.habit.id} {...proportion} />
      ))}
    </View>
  );
}
