import type { ReactElement } from 'react';

import { reflectionFormSchema } from '../../../core/habits/weeklyReflection';
import type { DateRange } from '../../../core/time/isoDate';
import { saveWeeklyReflection } from '../../../domain/habits/saveWeeklyReflection';
import { useShowSnackbar } from '../../components/Snackbar';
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
  const showSnackbar = useShowSnackbar();
  const saveReflection = useDomainAction(saveWeeklyReflection);

  async function saveText(nextText: string): Promise<boolean> {
    const isSaved = await saveReflection(week.start, nextText);
    if (isSaved && text !== '' && nextText === '') {
      showSnackbar({
        message: t('habits.reflection.removed'),
        onUndo: () => saveReflection(week.start, text),
      });
    }
    return isSaved;
  }

  return (
    <TextFormSheet
      title={t('habits.reflection.title')}
      subtitle={formatWeek(formatters, week)}
      label={t('habits.reflection.field')}
      placeholder={t('habits.reflection.prompt')}
      schema={reflectionFormSchema}
      initialText={text}
      onSave={saveText}
      onClose={onClose}
    />
  );
}
