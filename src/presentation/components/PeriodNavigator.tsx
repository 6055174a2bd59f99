import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface PeriodNavigatorProps {
  title: string;
  subtitle?: string;
  previousLabel: string;
  nextLabel: string;
  /** Undefined disables the button. */
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
}

/** The name of a day, week, month or year between two arrows. */
export function PeriodNavigator({
  title,
  subtitle,
  previousLabel,
  nextLabel,
  onPrevious,
  onNext,
}: PeriodNavigatorProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={previousLabel}
        isDisabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <View aria-live="polite" className="flex-1">
        <Text variant="rowTitle" align="center">
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textSecondary" align="center">
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton
        icon="chevron-right"
        variant="plain"
        label={nextLabel}
        isDisabled={!onNext}
        onPress={() => onNext?.()}
      />
    </View>
  );
}
