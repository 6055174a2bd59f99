import { useState, type ReactElement } from 'react';

import type { PlannerDay } from '../../../core/planner/buildPlannerDay';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import { addDays, type IsoDate } from '../../../core/time/isoDate';
import { copyDay } from '../../../domain/planner/copyTasks';
import { Button } from '../../components/Button';
import { DateTimeDialog } from '../../components/DateTimeDialog';
import { useFormatters } from '../../hooks/useFormatters';
import { useUndoableAction } from './useUndoableAction';

interface CopyDayButtonProps {
  day: PlannerDay;
  settings: LocatedSettings;
}

export function CopyDayButton({ day, settings }: CopyDayButtonProps): ReactElement {
  const { t, formatDate } = useFormatters();
  const runAction = useUndoableAction();
  const [isPickingDate, setIsPickingDate] = useState(false);

  function copyToDate(targetDate: IsoDate): void {
    const date = formatDate(targetDate, 'medium');
    void runAction(
      (services) => copyDay(services, day, targetDate, settings),
      ({ writeCount: count }) =>
        count === 0
          ? t('planner.notices.nothingToCopy', { date })
          : t('planner.notices.dayCopied', { count, date }),
    );
  }

  return (
    <>
      <Button
        variant="text"
        icon="copy"
        label={t('planner.copyDay')}
        onPress={() => setIsPickingDate(true)}
        className="mt-2"
      />
      {isPickingDate && (
        <DateTimeDialog
          mode="date"
          title={t('planner.copyDay')}
          initialValue={addDays(day.date, 1)}
          onSelect={copyToDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
