import type { ReactElement } from 'react';

import type { HabitFields } from '../../../core/habits/habitSchema';
import { WEEKDAYS } from '../../../core/time/isoDate';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFormatters } from '../../hooks/useFormatters';
import { HABIT_GLYPHS } from './habitGlyphs';
import { useFormatSchedule } from './useFormatSchedule';

export const BLANK_HABIT: HabitFields = {
  name: '',
  icon: 'PLANT',
  type: 'BOOL',
  target: 1,
  weekdays: WEEKDAYS,
};

/** The empty state. Each template opens the form, so it can be edited before it is saved. */
export function HabitTemplates({
  onSelect,
}: {
  onSelect: (fields: HabitFields) => void;
}): ReactElement {
  const { t } = useFormatters();
  const formatSchedule = useFormatSchedule();
  const templates: HabitFields[] = [
    {
      ...BLANK_HABIT,
      name: t('habits.templates.prayer'),
      icon: 'MOSQUE',
      type: 'COUNT',
      target: 5,
    },
    { ...BLANK_HABIT, name: t('habits.templates.quran'), icon: 'QURAN' },
    { ...BLANK_HABIT, name: t('habits.templates.water'), icon: 'WATER', type: 'COUNT', target: 8 },
    { ...BLANK_HABIT, name: t('habits.templates.exercise'), icon: 'EXERCISE', weekdays: [1, 3, 6] },
  ];
  return (
    <>
      <EmptyState
        icon="seedling"
        title={t('habits.empty.title')}
        message={t('habits.empty.message')}
        action={{ label: t('habits.form.addTitle'), onPress: () => onSelect(BLANK_HABIT) }}
      />
      <Section label={t('habits.empty.templates')}>
        <ListCard>
          {templates.map((template) => (
            <ListRow
              key={template.icon}
              icon={HABIT_GLYPHS[template.icon]}
              title={template.name}
              subtitle={formatSchedule(template)}
              trailing={<Icon source="plus" color="primary" />}
              onPress={() => onSelect(template)}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
