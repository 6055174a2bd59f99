import type { ReactElement } from 'react';

import type { Amal } from '../../../core/calendar/eventDefinitions';
import type { IsoDate } from '../../../core/time/isoDate';
import { taskCollection } from '../../../data/collections/planner';
import { addTask } from '../../../domain/planner/addTask';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { formatSource } from './formatCalendarText';

interface PlanButtonProps {
  amal: Amal;
  date: IsoDate;
  onOpenPlanner: () => void;
}

function PlanButton({ amal, date, onOpenPlanner }: PlanButtonProps): ReactElement {
  const { t } = useFormatters();
  const tasks = useRecords(taskCollection, { start: date, end: date });
  const saveTask = useDomainAction(addTask);
  const title = t(`calendar.amal.${amal.id}.title`);
  const isPlanned = tasks?.some((task) => task.title === title) ?? false;
  const label = t(isPlanned ? 'calendar.openPlanner' : 'calendar.addToPlanner');
  return (
    <Button
      variant={isPlanned ? 'outline' : 'tonal'}
      icon={isPlanned ? 'check' : 'plus'}
      label={label}
      accessibilityLabel={`${label}, ${title}`}
      isDisabled={!tasks}
      onPress={() =>
        isPlanned
          ? onOpenPlanner()
          : saveTask({ date, title, category: 'WORSHIP', interval: amal.interval })
      }
      className="mt-2"
    />
  );
}

interface AmalCardProps extends Omit<PlanButtonProps, 'date'> {
  /** Undefined if the amal has no day left on which to plan it. */
  plannerDate: IsoDate | undefined;
}

export function AmalCard({ amal, plannerDate, onOpenPlanner }: AmalCardProps): ReactElement {
  const formatters = useFormatters();
  return (
    <Card className="gap-1">
      <Text variant="rowTitle">{formatters.t(`calendar.amal.${amal.id}.title`)}</Text>
      <Text color="textSecondary">{formatters.t(`calendar.amal.${amal.id}.text`)}</Text>
      <Text variant="caption" weight="semibold" color="accent">
        {formatSource(formatters, amal.source)}
      </Text>
      {plannerDate && <PlanButton amal={amal} date={plannerDate} onOpenPlanner={onOpenPlanner} />}
    </Card>
  );
}
