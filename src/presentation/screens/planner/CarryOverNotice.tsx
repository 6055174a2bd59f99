import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isCarryOverCandidate } from '../../../core/planner/isCarryOverCandidate';
import { addDays, type IsoDate } from '../../../core/time/isoDate';
import { plannerStateDocument, taskCollection } from '../../../data/collections/planner';
import { carryOverTasks, dismissCarryOver } from '../../../domain/planner/carryOver';
import { Notice } from '../../components/Notice';
import { useToday } from '../../hooks/useClockValue';
import { useDocument } from '../../hooks/useDocument';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { useUndoableAction } from './useUndoableAction';

interface CarryOverNoticeProps {
  /** The current planner date. */
  date: IsoDate;
}

/** Offers the previous day's unfinished tasks, until the user accepts or dismisses the offer. */
export function CarryOverNotice({ date }: CarryOverNoticeProps): ReactElement | null {
  const { t } = useFormatters();
  const today = useToday();
  const runAction = useUndoableAction();
  const dismissOffer = useDomainAction(dismissCarryOver);
  const { carryOverAnsweredDate } = useDocument(plannerStateDocument);
  const previousDate = addDays(date, -1);
  const previousTasks = useRecords(taskCollection, { start: previousDate, end: previousDate });
  const tasks = previousTasks?.filter(isCarryOverCandidate) ?? [];
  // After midnight, `previousDate` is not yesterday and most of `date` has passed.
  if (date !== today || carryOverAnsweredDate === date || tasks.length === 0) return null;
  return (
    <View className="pt-2">
      <Notice
        icon="arrow-right"
        message={t('planner.carryOver.offer', { count: tasks.length })}
        action={{
          label: t('planner.carryOver.accept'),
          onPress: () =>
            runAction(
              (services) => carryOverTasks(services, tasks, date),
              t('planner.carryOver.done'),
            ),
        }}
        onDismiss={() => dismissOffer(date)}
      />
    </View>
  );
}
