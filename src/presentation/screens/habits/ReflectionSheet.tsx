import type { ReactElement } from 'react';

import { reflectionFormSchema } from '../../../core/habits/weeklyReflection';
import type { DateRange } from '../../../core/time/isoDate';
import { saveWeeklyReflection } from '../../../domain/habits/saveWeeklyReflection';
import { TextFormSheet } from '../../components/TextFormSheet';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { formatWeek } from './formatWeek';

export interface WeekReflection {
  week: DateRange;
  text: string;
}

export function ReflectionSheet({
  week,
  text,
  onClose,
}: WeekReflection & { onClose: () => void }): ReactElement {
  const formatters = useFormatters();
  const { t } = formatters;
  const saveReflection = useDomainAction(saveWeeklyReflection);
  return (
    <TextFormSheet
      title={t('habits.reflection.title')}
      subtitle={formatWeek(formatters, week)}
      label={t('habits.reflection.field')}
      placeholder={t('habits.reflection.prompt')}
      removedMessage={t('habits.reflection.removed')}
      schema={reflectionFormSchema}
      initialText={text}
      onSave={(nextText) => saveReflection(week.start, nextText)}
      onClose={onClose}
    />
  );
}
