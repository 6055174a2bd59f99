import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Intention } from '../../../core/intention/intentionSchema';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';

export function IntentionList({ intentions }: { intentions: Intention[] }): ReactElement {
  const { t, formatDate } = useFormatters();
  if (intentions.length === 0) {
    return <Text color="textSecondary">{t('habits.reflection.noIntentions')}</Text>;
  }
  return (
    <View className="gap-3">
      {[...intentions]
        .sort((first, second) => (first.date < second.date ? -1 : 1))
        .map(({ id, date, text }) => (
          <View key={id} accessible>
            <Text variant="caption" weight="semibold" color="accent">
              {formatDate(date, 'weekday')}
            </Text>
            <Text isUserText>{text}</Text>
          </View>
        ))}
    </View>
  );
}
