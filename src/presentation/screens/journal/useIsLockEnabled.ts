import { useSelector } from 'react-redux';

import { selectIsLockEnabled } from '../../../domain/journal/journalLock';
import type { RootState } from '../../store/createStore';

export function useIsLockEnabled(): boolean {
  return useSelector(({ storage }: RootState) => selectIsLockEnabled(storage));
}
