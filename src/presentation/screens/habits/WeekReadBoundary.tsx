import type { ReactNode } from 'react';
import { useSelector } from 'react-redux';

import { getReflectionRange } from '../../../core/habits/weeklyReflection';
import type { DateRange } from '../../../core/time/isoDate';
import {
  habitCollection,
  habitEntryCollection,
  weeklyReflectionCollection,
} from '../../../data/collections/habits';
import type { Collection } from '../../../data/storage/Collection';
import { listRangePartitions } from '../../../data/storage/partitions';
import { getCacheKey } from '../../../data/storage/storageKeys';
import { EmptyState } from '../../components/EmptyState';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootState } from '../../store/createStore';
import { useStorageNotices } from '../today/useStorageNotices';

type PartitionedCollection = Pick<Collection<unknown>, 'name' | 'partitioning' | 'isDeviceOnly'>;

interface WeekReadBoundaryProps {
  week: DateRange;
  /** What `children` read for `week`, besides habits, check-ins and the reflection. */
  otherCollections?: PartitionedCollection[];
  children: ReactNode;
}

function listCacheKeys(collection: PartitionedCollection, range: DateRange): string[] {
  return listRangePartitions(collection, range).map((partition) =>
    getCacheKey(collection, partition),
  );
}

/** Replaces `children` after a failed read, whose default value would look like an empty week. */
export function WeekReadBoundary({
  week,
  otherCollections = [],
  children,
}: WeekReadBoundaryProps): ReactNode {
  const { t } = useFormatters();
  const retryAction = useStorageNotices().find(({ id }) => id === 'READ_FAILED')?.action;
  const isUnreadable = useSelector(
    ({ storage }: RootState) =>
      retryAction !== undefined &&
      [habitCollection, habitEntryCollection, ...otherCollections]
        .flatMap((collection) => listCacheKeys(collection, week))
        .concat(listCacheKeys(weeklyReflectionCollection, getReflectionRange(week.start)))
        .some((cacheKey) => storage.issues[cacheKey] === 'READ_FAILED'),
  );
  if (!isUnreadable) return children;
  return (
    <EmptyState
      icon="rotate-right"
      tone="neutral"
      message={t('habits.week.unavailable')}
      action={retryAction}
    />
  );
}
