import { useEffect, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import type { DateRange } from '../../core/time/isoDate';
import type { RecordCollection, StoredRecord } from '../../data/storage/Collection';
import { joinPartitions, listRangePartitions } from '../../data/storage/partitions';
import { getCacheKey } from '../../data/storage/storageKeys';
import type { RootState } from '../store/createStore';
import { useServices } from './useServices';

/**
 * Returns the records in `range`, or undefined while they load. An undated collection needs no
 * `range`. `range` is compared by value, so it can be written inline.
 */
export function useRecords<Item extends StoredRecord>(
  collection: RecordCollection<Item>,
  range?: DateRange,
): Item[] | undefined {
  const { repository } = useServices();
  const { start, end } = range ?? {};
  const stableRange = useMemo(() => (start && end ? { start, end } : undefined), [start, end]);
  const partitions = useMemo(
    () => listRangePartitions(collection, stableRange),
    [collection, stableRange],
  );
  const partitionValues = useSelector(
    ({ storage }: RootState) =>
      partitions.map(
        (partition) => storage.values[getCacheKey(collection, partition)] as Item[] | undefined,
      ),
    shallowEqual,
  );
  const isLoading = partitionValues.includes(undefined);

  useEffect(() => {
    if (!isLoading) return;
    // The repository reports a failed read as an issue, and supplies the default value.
    void Promise.allSettled(partitions.map((partition) => repository.load(collection, partition)));
  }, [repository, collection, partitions, isLoading]);

  return useMemo(
    () =>
      partitionValues.every((value) => value !== undefined)
        ? joinPartitions(collection, partitionValues, stableRange)
        : undefined,
    [collection, partitionValues, stableRange],
  );
}
