import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isDateInRange } from '../../../core/time/isoDate';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { SectionHeader } from '../../components/Section';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { formatWeek } from './formatWeek';
import { useReflectionText } from './useReflectionText';
import { WeeklyBars, type WeekProps } from './WeeklyBars';

export function WeekSummary({ records, week }: WeekProps): ReactElement {
  const formatters = useFormatters();
  const { t } = formatters;
  const navigation = useNavigation();
  const isCurrentWeek = isDateInRange(useToday(), week);
  const reflectionText = useReflectionText(week.start);
  return (
    <View>
      <SectionHeader
        title={isCurrentWeek ? t('habits.week.current') : formatWeek(formatters, week)}
        action={
          <Button
            variant="text"
            icon="feather"
            label={t('habits.week.reflect')}
            onPress={() => navigation.navigate('WeeklyReflection', { date: week.start })}
          />
        }
      />
      <Card className="gap-4">
        <WeeklyBars records={records} week={week} />
        {reflectionText ? (
          <>
            <Divider />
            <View className="gap-1">
              <Text variant="sectionLabel" color="textSecondary">
                {t('habits.reflection.field')}
              </Text>
              <Text isUserText numberOfLines={4}>
                {reflectionText}
              </Text>
            </View>
          </>
        ) : null}
      </Card>
    </View>
  );
}
