import { configureStore, createSlice, type PayloadAction, type Store } from '@reduxjs/toolkit';

import type { Repository, RepositorySnapshot } from '../../data/storage/Repository';

export interface RootState {
  storage: RepositorySnapshot;
}

/** Returns a store that mirrors the repository's cache. Screens write through domain functions. */
export function createStore(repository: Repository): Store<RootState> {
  const storageSlice = createSlice({
    name: 'storage',
    initialState: repository.getSnapshot(),
    reducers: {
      setSnapshot: (_state, action: PayloadAction<RepositorySnapshot>) => action.payload,
    },
  });
  const store = configureStore({
    reducer: { storage: storageSlice.reducer },
    // The default checks walk every cached record on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
  repository.subscribe(() =>
    store.dispatch(storageSlice.actions.setSnapshot(repository.getSnapshot())),
  );
  return store;
}
