import { accessChanged } from '@rumfa/contract/core/events';
import { SECOND_MS } from '@rumfa/contract/core/lagos-time';
import { useEffect, useRef } from 'react';

import { usePorts } from '@/lib/ports/ports-context';
import { api, refetchAllQueries } from '@/lib/store/api';
import { getTagsInvalidatedByEvent } from '@/lib/store/cache-tags';
import { type ConnectionState, updateConnection } from '@/lib/store/connection-slice';
import { useAppDispatch, useAppSelector } from '@/lib/store/store-hooks';

import { useIsForeground } from './use-is-foreground';

/** The account query is always subscribed, so refetching it tests whether the server is reachable. */
const PROBE_SERVER = api.util.invalidateTags(['account']);

function getPollIntervalMs({
  isOnline,
  isSocketConnected,
  notificationPermission,
}: ConnectionState): number {
  if (!isOnline) return 5 * SECOND_MS;
  if (!isSocketConnected) return 15 * SECOND_MS;
  if (notificationPermission === 'denied') return 30 * SECOND_MS;
  // An event can be lost between server processes while the socket stays connected.
  return 60 * SECOND_MS;
}

function useSocketConnection(token: string | null): void {
  const { realtime } = usePorts();
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (!token) return;
    // The server sends accessChanged after every connect, which covers events missed meanwhile.
    const removeListener = realtime.addListener((eventName, payload) => {
      if (eventName === accessChanged.name) void dispatch(refetchAllQueries());
      else dispatch(api.util.invalidateTags(getTagsInvalidatedByEvent(eventName, payload)));
    });
    const closeConnection = realtime.openConnection(token, (isSocketConnected) => {
      dispatch(updateConnection({ isSocketConnected }));
      if (!isSocketConnected) dispatch(PROBE_SERVER);
    });
    return () => {
      removeListener();
      closeConnection();
      dispatch(updateConnection({ isSocketConnected: false }));
    };
  }, [realtime, dispatch, token]);
}

function useNetworkListener(): void {
  const { connectivity } = usePorts();
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      connectivity.addListener((hasNetwork) =>
        dispatch(hasNetwork ? PROBE_SERVER : updateConnection({ isOnline: false })),
      ),
    [connectivity, dispatch],
  );
}

function usePolling(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const isOnline = useAppSelector((state) => state.connection.isOnline);
  const intervalMs = useAppSelector((state) => getPollIntervalMs(state.connection));
  const isActive = isForeground && isOnline;
  const wasActiveRef = useRef(isActive);

  useEffect(() => {
    if (isActive && !wasActiveRef.current) void dispatch(refetchAllQueries());
    wasActiveRef.current = isActive;
  }, [dispatch, isActive]);

  useEffect(() => {
    if (!isForeground) return;
    const timer = setInterval(
      () => (isOnline ? dispatch(refetchAllQueries()) : dispatch(PROBE_SERVER)),
      intervalMs,
    );
    return () => clearInterval(timer);
  }, [dispatch, isForeground, isOnline, intervalMs]);
}

/** Refetches subscribed queries on socket events, on reconnect, on foregrounding and on a timer. */
export function useServerSync(token: string | null): void {
  useSocketConnection(token);
  useNetworkListener();
  usePolling();
}
