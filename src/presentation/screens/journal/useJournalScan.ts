import { useEffect, useMemo, useRef, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import type { JournalFilter, JournalRecord } from '../../../core/journal/journalSearch';
import { getCacheKey } from '../../../data/storage/storageKeys';
import {
  createScanSource,
  mergeCachedPartitions,
  startJournalScan,
  type JournalCollection,
  type JournalScan,
  type ScanResult,
} from '../../../domain/journal/journalScan';
import { useServices } from '../../hooks/useServices';
import type { RootState } from '../../store/createStore';

interface JournalScanState {
  /** Undefined until the first batch. After a change of filter, the previous result stays until then. */
  result: ScanResult | undefined;
  loadMore: () => void;
  retry: () => void;
}

function useCachedPartitions(collection: JournalCollection): Record<string, JournalRecord[]> {
  const prefix = getCacheKey(collection, '');
  return useSelector(
    ({ storage }: RootState) =>
      Object.fromEntries(
        Object.entries(storage.values)
          .filter(([key]) => key.startsWith(prefix) && storage.issues[key] !== 'READ_FAILED')
          .map(([key, value]) => [key.slice(prefix.length), value as JournalRecord[]]),
      ),
    shallowEqual,
  );
}

/** Lists the records that match `filter`, which must be memoised. */
export function useJournalScan(
  collection: JournalCollection,
  filter: JournalFilter,
): JournalScanState {
  const { repository } = useServices();
  const scan = useRef<JournalScan>(undefined);
  const [scanResult, setScanResult] = useState<ScanResult>();
  const [source, setSource] = useState(() => createScanSource(repository, collection));
  if (source.collection !== collection) setSource(createScanSource(repository, collection));
  const cachedPartitions = useCachedPartitions(collection);

  useEffect(() => {
    scan.current = startJournalScan(source, filter, setScanResult);
    return scan.current.cancel;
  }, [source, filter]);

  const result = useMemo(
    () =>
      scanResult?.collection === collection
        ? { ...scanResult, records: mergeCachedPartitions(scanResult, cachedPartitions) }
        : undefined,
    [collection, scanResult, cachedPartitions],
  );
  return {
    result,
    loadMore: () => scan.current?.loadMore(),
    retry: () => setSource(createScanSource(repository, collection)),
  };
}
