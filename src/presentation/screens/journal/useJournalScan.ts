import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import {
  getRecordSearchText,
  type JournalFilter,
  type JournalRecord,
} from '../../../core/journal/journalSearch';
import { getCacheKey } from '../../../data/storage/storageKeys';
import {
  createScanSource,
  mergeCachedPartitions,
  RENDER_DELAY_MS,
  startJournalScan,
  type JournalCollection,
  type JournalScan,
  type ScanResult,
} from '../../../domain/journal/journalScan';
import { findRecentResult } from '../../../domain/journal/recentRecords';
import { useToday } from '../../hooks/useClockValue';
import { useIdleTasks } from '../../hooks/useIdleTasks';
import { useServices } from '../../hooks/useServices';
import type { RootState } from '../../store/createStore';

interface JournalScanState {
  /** Until the scan's first batch: the recent matches, else the previous result, else undefined. */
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
  const today = useToday();
  const scan = useRef<JournalScan>(undefined);
  const [scanResult, setScanResult] = useState<ScanResult>();
  const [source, setSource] = useState(() => createScanSource(repository, collection));
  if (source.collection !== collection) setSource(createScanSource(repository, collection));
  const cachedPartitions = useCachedPartitions(collection);
  // The first keystroke searches the cached records, so they are normalised before it.
  useIdleTasks([() => Object.values(cachedPartitions).flat().forEach(getRecordSearchText)]);

  const result = useMemo(() => {
    const isSameCollection = scanResult?.collection === collection;
    if (!isSameCollection || scanResult.filter !== filter) {
      const recentResult = findRecentResult(collection, filter, cachedPartitions, today);
      if (recentResult || !isSameCollection) return recentResult;
    }
    return { ...scanResult, records: mergeCachedPartitions(scanResult, cachedPartitions) };
  }, [collection, filter, scanResult, cachedPartitions, today]);

  // Listing the keys costs more as the data grows, so the recent matches paint before it starts.
  const getScanDelayMs = useEffectEvent(() => (result?.filter === filter ? RENDER_DELAY_MS : 0));
  useEffect(() => {
    const timeout = setTimeout(() => {
      scan.current = startJournalScan(source, filter, setScanResult);
    }, getScanDelayMs());
    return () => {
      clearTimeout(timeout);
      scan.current?.cancel();
    };
  }, [source, filter]);

  return {
    result,
    loadMore: () => scan.current?.loadMore(),
    retry: () => setSource(createScanSource(repository, collection)),
  };
}
