import type { ReactElement } from 'react';

import type { Prerequisite, PrerequisiteStatus } from '../../../core/reminders/prerequisites';
import { requestPrerequisite } from '../../../domain/reminders/requestPrerequisite';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';

interface PrerequisiteListProps {
  prerequisites: readonly Prerequisite[];
  status: PrerequisiteStatus;
}

/** Each row opens its system setting. */
export function PrerequisiteList({ prerequisites, status }: PrerequisiteListProps): ReactElement {
  const { t } = useFormatters();
  const openSetting = useDomainAction(requestPrerequisite);
  return (
    <ListCard>
      {prerequisites.map((name) => (
        <ListRow
          key={name}
          icon={status[name] ? 'check' : 'triangle-exclamation'}
          tone={status[name] ? 'primary' : 'accent'}
          title={t(`reminders.prerequisites.${name}.title`)}
          subtitle={t(`reminders.prerequisites.${name}.${status[name] ? 'met' : 'unmet'}`)}
          onPress={() => openSetting(name)}
        />
      ))}
    </ListCard>
  );
}
