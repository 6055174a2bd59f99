import { useState, type ReactElement } from 'react';

import { RECURRING_TEMPLATES } from '../../../core/planner/recurringTemplates';
import type { TaskInput } from '../../../core/planner/taskSchema';
import { hasLocation, type LocatedSettings } from '../../../core/settings/settingsSchema';
import { WEEKDAYS } from '../../../core/time/isoDate';
import { recurringTaskCollection } from '../../../data/collections/planner';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { NoLocationState } from '../../components/NoLocationState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Footnote, Section } from '../../components/Section';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { useSettings } from '../../hooks/useSettings';
import { CATEGORY_STYLES } from './categoryStyles';
import { formatTaskSummary } from './formatTask';
import { NewTaskSheet } from './NewTaskSheet';
import { RecurringTaskRow } from './RecurringTaskRow';

function RecurringTasks({ settings }: { settings: LocatedSettings }): ReactElement {
  const formatters = useFormatters();
  const { t } = formatters;
  const today = useToday();
  const [newTaskInput, setNewTaskInput] = useState<TaskInput>();
  const recurringTasks = (useRecords(recurringTaskCollection) ?? []).filter(
    ({ endDate = today }) => endDate >= today,
  );
  const unusedTemplates = RECURRING_TEMPLATES.map(({ name, ...template }) => ({
    ...template,
    title: t(`planner.recurring.templates.${name}`),
    date: today,
  })).filter(({ title }) => !recurringTasks.some((other) => other.title === title));

  function openBlankForm(): void {
    const recurrence = { weekdays: WEEKDAYS };
    setNewTaskInput({
      title: '',
      category: 'OTHER',
      interval: 'FAJR_SUNRISE',
      date: today,
      recurrence,
    });
  }

  const addButton = (
    <IconButton
      icon="plus"
      variant="primary"
      label={t('planner.recurring.add')}
      onPress={openBlankForm}
    />
  );
  return (
    <Screen header={<ScreenHeader title={t('planner.recurring.title')} actions={addButton} />}>
      {recurringTasks.length === 0 ? (
        <EmptyState icon="repeat" message={t('planner.recurring.empty')} />
      ) : (
        <>
          <ListCard>
            {recurringTasks.map((recurringTask) => (
              <RecurringTaskRow
                key={recurringTask.id}
                {...{ recurringTask, recurringTasks, today, settings }}
              />
            ))}
          </ListCard>
          <Footnote>{t('planner.recurring.note')}</Footnote>
        </>
      )}
      {unusedTemplates.length > 0 && (
        <Section label={t('planner.recurring.suggestions')}>
          <ListCard>
            {unusedTemplates.map((template) => (
              <ListRow
                key={template.title}
                icon={CATEGORY_STYLES[template.category].icon}
                tone="neutral"
                title={template.title}
                subtitle={formatTaskSummary(formatters, template, template.recurrence.weekdays)}
                trailing={<Icon source="plus" size={14} color="primary" />}
                onPress={() => setNewTaskInput(template)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {newTaskInput && (
        <NewTaskSheet
          initialInput={newTaskInput}
          settings={settings}
          onClose={() => setNewTaskInput(undefined)}
        />
      )}
    </Screen>
  );
}

export function RecurringTasksScreen(): ReactElement {
  const { t } = useFormatters();
  const settings = useSettings();
  if (hasLocation(settings)) return <RecurringTasks settings={settings} />;
  return (
    <Screen header={<ScreenHeader title={t('planner.recurring.title')} />}>
      <NoLocationState message={t('planner.noLocation')} />
    </Screen>
  );
}
