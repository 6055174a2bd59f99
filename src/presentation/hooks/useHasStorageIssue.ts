import { useSelector } from 'react-redux';

import { SINGLE_PARTITION, type Collection } from '../../data/storage/Collection';
import type { StorageIssue } from '../../data/storage/Repository';
import { getCacheKey } from '../../data/storage/storageKeys';
import type { RootState } from '../store/createStore';

export function useHasStorageIssue(issue: StorageIssue): boolean {
  return useSelector(({ storage }: RootState) => Object.values(storage.issues).includes(issue));
}

export function useIsDocumentUnreadable(document: Collection<unknown>): boolean {
  const cacheKey = getCacheKey(document, SINGLE_PARTITION);
  return useSelector(({ storage }: RootState) => storage.issues[cacheKey] === 'READ_FAILED');
}
