import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PrayerLog } from '../../../core/prayer/prayerLogSchema';
import { PRAYERS, TIME_NAME_BY_PRAYER } from '../../../core/prayer/prayerNames';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TIME_ICONS } from '../../components/timeIcons';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

/** Shows counts without a total to reach, because an unmarked prayer is only unmarked. */
export function MarkedPrayerCounts({ prayerLogs }: { prayerLogs: PrayerLog[] }): ReactElement {
  const { t, formatTimeName } = useFormatters();
  const isCompact = useIsCompactLayout();
  const markedLogs = prayerLogs.filter(({ prayed }) => prayed);
  if (markedLogs.length === 0) {
    return <Text color="textSecondary">{t('habits.reflection.noPrayers')}</Text>;
  }
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {PRAYERS.map((prayer) => {
        const timeName = TIME_NAME_BY_PRAYER[prayer];
        const name = formatTimeName(timeName);
        const markedCount = markedLogs.filter((log) => log.prayer === prayer).length;
        return (
          <View
            key={prayer}
            accessible
            role="group"
            aria-label={`${name} ${markedCount}`}
            className={`items-center gap-0.5 ${isCompact ? 'w-1/3' : 'flex-1'}`}
          >
            <Icon source={TIME_ICONS[timeName]} size={22} color="primary" />
            <Text variant="small" color="textSecondary">
              {name}
            </Text>
            <Text variant="screenTitle" isTabular>
              {markedCount}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
