import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ExpandButton } from '../../components/ExpandButton';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import { usePauseNotices } from '../pause/usePauseNotices';
import { useRamadanNotices } from '../ramadan/useRamadanNotices';
import { useReminderNotices } from '../reminders/useReminderNotices';
import { HighLatitudeSheet } from '../settings/HighLatitudeSheet';
import { useEstimationNotices, useTimezoneNotices } from './usePrayerTimeNotices';
import { useStorageNotices } from './useStorageNotices';

/** Shows the most important notice, and the others on request. */
export function NoticeArea(): ReactElement | null {
  const { t } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isChoosingRule, setIsChoosingRule] = useState(false);
  const notices = [
    ...useStorageNotices(),
    ...useTimezoneNotices(),
    ...useEstimationNotices(() => setIsChoosingRule(true)),
    ...usePauseNotices(),
    ...useRamadanNotices(),
    ...useReminderNotices(),
  ];
  const hiddenCount = notices.length - 1;
  return (
    <>
      {notices.length > 0 && (
        <View className="gap-2">
          {(isExpanded ? notices : notices.slice(0, 1)).map(({ id, ...notice }) => (
            <Notice key={id} {...notice} />
          ))}
          {hiddenCount > 0 && (
            <ExpandButton
              isExpanded={isExpanded}
              expandLabel={t('today.notices.showMore', { count: hiddenCount })}
              collapseLabel={t('today.notices.showFewer')}
              onChange={setIsExpanded}
              className="-my-2"
            />
          )}
        </View>
      )}
      {isChoosingRule && <HighLatitudeSheet onClose={() => setIsChoosingRule(false)} />}
    </>
  );
}
