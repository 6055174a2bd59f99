import type { ReactElement } from 'react';

import type { Prerequisite, PrerequisiteStatus } from '../../../core/reminders/prerequisites';
import { requestPrerequisite } from '../../../domain/reminders/requestPrerequisite';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';

const APPEARANCES = {
  met: { icon: 'check', tone: 'primary' },
  unmet: { icon: 'triangle-exclamation', tone: 'accent' },
  advice: { icon: 'circle-info', tone: 'neutral' },
} as const;

/** Battery optimisation is on by default and usually harmless, so it is not a warning. */
function getAppearanceKey(
  name: Prerequisite,
  status: PrerequisiteStatus,
): keyof typeof APPEARANCES {
  if (status[name]) return 'met';
  return name === 'BATTERY' ? 'advice' : 'unmet';
}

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
          {...APPEARANCES[getAppearanceKey(name, status)]}
          title={t(`reminders.prerequisites.${name}.title`)}
          subtitle={t(`reminders.prerequisites.${name}.${status[name] ? 'met' : 'unmet'}`)}
          onPress={() => openSetting(name)}
        />
      ))}
    </ListCard>
  );
}
