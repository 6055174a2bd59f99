import { useSelector } from 'react-redux';

import { SINGLE_PARTITION, type DocumentCollection } from '../../data/storage/Collection';
import { getCacheKey } from '../../data/storage/storageKeys';
import type { RootState } from '../store/createStore';

export function selectDocument<Value extends object>(
  { storage }: RootState,
  document: DocumentCollection<Value>,
): Value {
  const value = storage.values[getCacheKey(document, SINGLE_PARTITION)];
  if (value === undefined) throw new Error(`document ${document.name} is not loaded`);
  return value as Value;
}

/** Returns a document. Every document is loaded before the first screen renders. */
export function useDocument<Value extends object>(document: DocumentCollection<Value>): Value {
  return useSelector((state: RootState) => selectDocument(state, document));
}
