import { expect, test } from 'vitest';

import { cacheResponse, MAX_CACHE_CHARACTERS, offlineCacheSlice } from './offline-cache-slice';
import { clearSession } from './session-slice';

/** Two responses of this size fit in the cache; three do not. */
const LARGE_RESPONSE = 'x'.repeat(MAX_CACHE_CHARACTERS * 0.4);

function cacheLargeResponse(path, fetchedAt, priority = 'normal') {
  return cacheResponse({ path, fetchedAt, priority, data: LARGE_RESPONSE });
}

function getCachedPaths(actions) {
  return Object.keys(actions.reduce(offlineCacheSlice.reducer, undefined).entriesByPath);
}

test('a full cache evicts its oldest response', () => {
  const actions = [
    cacheLargeResponse('/a', 1),
    cacheLargeResponse('/b', 2),
    cacheLargeResponse('/c', 3),
  ];
  expect(getCachedPaths(actions)).toEqual(['/b', '/c']);
});

test('a high-priority response outlives newer normal ones', () => {
  const actions = [
    cacheLargeResponse('/a', 1, 'high'),
    cacheLargeResponse('/b', 2),
    cacheLargeResponse('/c', 3),
  ];
  expect(getCachedPaths(actions)).toEqual(['/a', '/c']);
});

test('a response larger than the cache evicts nothing else', () => {
  const oversized = cacheResponse({
    path: '/b',
    fetchedAt: 2,
    priority: 'normal',
    data: LARGE_RESPONSE.repeat(3),
  });
  expect(getCachedPaths([cacheLargeResponse('/a', 1), oversized])).toEqual(['/a']);
});

test('clearing the session empties the cache', () => {
  expect(getCachedPaths([cacheLargeResponse('/a', 1), clearSession()])).toEqual([]);
});
