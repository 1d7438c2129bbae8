import { configureStore, type Reducer, type Store } from '@reduxjs/toolkit';
import {
  type PersistConfig,
  type PersistedState,
  type Persistor,
  persistReducer,
  persistStore,
} from 'redux-persist';

import type { LocalFiles } from '@/lib/ports/local-files';
import type { Ports } from '@/lib/ports/ports';

import { api } from './api';
import { connectionSlice } from './connection-slice';
import { draftsSlice } from './drafts-slice';
import { OFFLINE_CACHE_VERSION, offlineCacheSlice } from './offline-cache-slice';
import { preferencesSlice } from './preferences-slice';
import { sessionSlice } from './session-slice';
import type { RootState } from './store-hooks';

const CACHE_WRITE_THROTTLE_MS = 200;

export interface PersistedStore {
  store: Store<RootState>;
  persistor: Persistor;
}

function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  config: Omit<PersistConfig<State>, 'key'>,
): Reducer<State> {
  // SecureStore rejects the colon in the default keyPrefix. With the default timeout, a read slower
  // than 5 s would rehydrate empty state and then overwrite what was stored.
  const defaults = { key: slice.name, keyPrefix: 'rumfa.', version: 1, timeout: 0 };
  return persistReducer({ ...defaults, ...config }, slice.reducer) as Reducer<State>;
}

async function discardOutdatedCache(state: PersistedState): Promise<PersistedState> {
  return state?._persist.version === OFFLINE_CACHE_VERSION ? state : undefined;
}

function restoreFileUris(state: PersistedState, localFiles: LocalFiles): PersistedState {
  if (!state) return state;
  return JSON.parse(JSON.stringify(state), (_key, value) =>
    typeof value === 'string' ? localFiles.restoreFileUri(value) : value,
  );
}

export function createAppStore(ports: Ports): PersistedStore {
  const { storage, secureStore, localFiles } = ports;
  const reducer = {
    api: api.reducer,
    connection: connectionSlice.reducer,
    session: persistSlice(sessionSlice, { storage: secureStore }),
    drafts: persistSlice(draftsSlice, {
      storage,
      migrate: async (state) => restoreFileUris(state, localFiles),
    }),
    preferences: persistSlice(preferencesSlice, { storage }),
    offlineCache: persistSlice(offlineCacheSlice, {
      storage,
      version: OFFLINE_CACHE_VERSION,
      migrate: discardOutdatedCache,
      throttle: CACHE_WRITE_THROTTLE_MS,
    }),
  };
  const store = configureStore({
    reducer,
    // Both development checks traverse the whole cache on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: ports },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
    // The default waits for an animation frame, and a backgrounded Android app gets none.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  return { store, persistor: persistStore(store) };
}
