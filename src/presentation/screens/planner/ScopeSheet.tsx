import type { ReactElement } from 'react';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useFormatters } from '../../hooks/useFormatters';

export type SeriesScope = 'single' | 'following';

interface ScopeSheetProps {
  title: string;
  onSelect: (scope: SeriesScope) => void;
  onClose: () => void;
}

/** Asks which occurrences of a recurring task a change applies to. */
export function ScopeSheet({ title, onSelect, onClose }: ScopeSheetProps): ReactElement {
  const { t } = useFormatters();
  return (
    <Sheet title={title} subtitle={t('planner.scope.note')} onClose={onClose}>
      <ListCard>
        <ListRow
          icon="calendar-day"
          title={t('planner.scope.single')}
          trailing={null}
          onPress={() => onSelect('single')}
        />
        <ListRow
          icon="repeat"
          title={t('planner.scope.following')}
          trailing={null}
          onPress={() => onSelect('following')}
        />
      </ListCard>
    </Sheet>
  );
}
