import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { clearSession, startSession } from './session-slice';

/** Increment when a response's shape changes: a cache with another version is discarded. */
export const OFFLINE_CACHE_VERSION = 2;

/** The cache is one AsyncStorage row, and Android cannot read a row larger than 2 MB. */
export const MAX_CACHE_CHARACTERS = 400_000;

/** Entries with `high` priority are evicted only after all entries with `normal` priority. */
export type CachePriority = 'high' | 'normal';

interface CachedResponse {
  path: string;
  data: unknown;
  priority: CachePriority;
  fetchedAt: number;
}

interface CacheEntry extends CachedResponse {
  characterCount: number;
}

export interface OfflineCacheState {
  entriesByPath: Record<string, CacheEntry>;
  lastFetchedAt: number | null;
}

const initialState: OfflineCacheState = { entriesByPath: {}, lastFetchedAt: null };

function compareByRetention(a: CacheEntry, b: CacheEntry): number {
  if (a.priority !== b.priority) return a.priority === 'high' ? -1 : 1;
  return b.fetchedAt - a.fetchedAt;
}

function evictOverflow({ entriesByPath }: OfflineCacheState): void {
  let totalCharacters = 0;
  for (const entry of Object.values(entriesByPath).sort(compareByRetention)) {
    if (totalCharacters + entry.characterCount > MAX_CACHE_CHARACTERS)
      delete entriesByPath[entry.path];
    else totalCharacters += entry.characterCount;
  }
}

/**
 * The last response of each query, persisted for offline use. It is separate from RTK Query's
 * state, which drops an invalidated result as soon as no screen subscribes to it.
 */
export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {
    cacheResponse(state, { payload }: PayloadAction<CachedResponse>) {
      state.entriesByPath[payload.path] = {
        ...payload,
        characterCount: JSON.stringify(payload).length,
      };
      state.lastFetchedAt = payload.fetchedAt;
      evictOverflow(state);
    },
    evictResponse(state, { payload: path }: PayloadAction<string>) {
      delete state.entriesByPath[path];
    },
    clearOfflineCache: () => initialState,
  },
  extraReducers: (builder) =>
    builder.addCase(startSession, () => initialState).addCase(clearSession, () => initialState),
});

export const { cacheResponse, evictResponse, clearOfflineCache } = offlineCacheSlice.actions;
