import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { Text } from './Text';

interface DurationNumeralsProps {
  totalMinutes: number;
  variant?: 'display' | 'tabTitle';
}

/** A countdown's hours and minutes, as heavy numerals with small units. */
export function DurationNumerals({
  totalMinutes,
  variant = 'display',
}: DurationNumeralsProps): ReactElement {
  const { t } = useFormatters();
  const hourPart = { value: Math.floor(totalMinutes / 60), unit: t('common.time.hourUnit') };
  const minutePart = { value: totalMinutes % 60, unit: t('common.time.minuteUnit') };
  return (
    <View className="flex-row items-baseline gap-1">
      {(hourPart.value > 0 ? [hourPart, minutePart] : [minutePart]).map(
        ({ value, unit }, index) => (
          <Fragment key={unit}>
            <Text variant={variant} maxFontSizeMultiplier={1.2} className={index > 0 ? 'ms-1' : ''}>
              {value}
            </Text>
            <Text
              variant="screenTitle"
              weight="semibold"
              color="textSecondary"
              maxFontSizeMultiplier={1.2}
            >
              {unit}
            </Text>
          </Fragment>
        ),
      )}
    </View>
  );
}
