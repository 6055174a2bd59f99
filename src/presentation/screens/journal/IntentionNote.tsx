import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { IsoDate } from '../../../core/time/isoDate';
import { intentionCollection } from '../../../data/collections/today';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';

/** Below this height, at the default text size, the space above the keyboard is needed for text. */
const MIN_WINDOW_HEIGHT = 700;

/** Recalls the intention of `date`, if there is one. */
export function IntentionNote({ date }: { date: IsoDate }): ReactElement | null {
  const { t } = useFormatters();
  const { height, fontScale } = useWindowDimensions();
  const text = useRecords(intentionCollection, { start: date, end: date })?.[0]?.text;
  if (!text || height / fontScale < MIN_WINDOW_HEIGHT) return null;
  return (
    <View className="flex-row items-center gap-2 px-1">
      <Icon source="feather" size={12} color="accent" />
      <Text variant="caption" color="textSecondary" numberOfLines={2} className="flex-1">
        {t('journal.editor.intention', { text })}
      </Text>
    </View>
  );
}
