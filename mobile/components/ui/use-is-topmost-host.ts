import { useEffect, useId, useSyncExternalStore } from 'react';

import { clearToast } from '@/lib/toast';

let hostIds: string[] = [];
const listeners = new Set<() => void>();

function setHostIds(newHostIds: string[]): void {
  hostIds = newHostIds;
  if (hostIds.length === 0) clearToast();
  for (const listener of listeners) listener();
}

function subscribeToHosts(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** True for the most recently mounted toast host. */
export function useIsTopmostHost(): boolean {
  const hostId = useId();

  useEffect(() => {
    setHostIds([...hostIds, hostId]);
    return () => setHostIds(hostIds.filter((id) => id !== hostId));
  }, [hostId]);

  return useSyncExternalStore(subscribeToHosts, () => hostIds.at(-1) === hostId);
}
