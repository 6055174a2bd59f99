import { useSelector } from 'react-redux';

import { SINGLE_PARTITION, type DocumentCollection } from '../../data/storage/Collection';
import { getCacheKey } from '../../data/storage/storageKeys';
import type { RootState } from '../store/createStore';

/** Returns a document. Every document is loaded before the first screen renders. */
export function useDocument<Value extends object>(document: DocumentCollection<Value>): Value {
  const cacheKey = getCacheKey(document, SINGLE_PARTITION);
  const value = useSelector(({ storage }: RootState) => storage.values[cacheKey]);
  if (value === undefined) throw new Error(`document ${document.name} is not loaded`);
  return value as Value;
}
