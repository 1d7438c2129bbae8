import type { Acknowledgement } from '@rumfa/contract/core/events';
import { SECOND_MS } from '@rumfa/contract/core/lagos-time';
import { Refusal } from '@rumfa/contract/core/refusal';
import { io } from 'socket.io-client';

import type { Connectivity } from '@/lib/ports/connectivity';
import type { Realtime } from '@/lib/ports/realtime';

import { createNetworkError, createTimeoutError, REQUEST_TIMEOUT_MS } from './request-errors';

const MAX_RECONNECT_DELAY_MS = 15 * SECOND_MS;

export function createSocketRealtime(baseUrl: string, connectivity: Connectivity): Realtime {
  const { origin, pathname } = new URL(`${baseUrl}/socket.io`);
  const socket = io(origin, {
    path: pathname,
    transports: ['websocket'],
    autoConnect: false,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });

  return {
    openConnection(token, onStatusChange) {
      let retryTimer: ReturnType<typeof setTimeout> | undefined;
      let isAwaitingRetry = false;

      function handleConnect(): void {
        isAwaitingRetry = false;
        onStatusChange(true);
      }

      function handleDisconnect(): void {
        isAwaitingRetry = true;
        onStatusChange(false);
        // Socket.IO stops reconnecting after the server refuses a handshake or closes the socket.
        if (!socket.active) retryTimer = setTimeout(() => socket.connect(), MAX_RECONNECT_DELAY_MS);
      }

      /** Skips the backoff, whose timer does not run while an Android app is in the background. */
      function handleNetworkChange(hasNetwork: boolean): void {
        if (!hasNetwork || !isAwaitingRetry) return;
        isAwaitingRetry = false;
        clearTimeout(retryTimer);
        socket.disconnect().connect();
      }

      const removeNetworkListener = connectivity.addListener(handleNetworkChange);
      socket.auth = { token };
      socket
        .on('connect', handleConnect)
        .on('disconnect', handleDisconnect)
        .on('connect_error', handleDisconnect);
      socket.connect();
      return () => {
        removeNetworkListener();
        clearTimeout(retryTimer);
        socket.off('connect').off('disconnect').off('connect_error');
        socket.disconnect();
      };
    },

    addListener(listener) {
      socket.onAny(listener);
      return () => socket.offAny(listener);
    },

    async emitEvent(eventName, payload) {
      // Socket.IO would buffer the event, and the app never queues a change while offline.
      if (!socket.connected) throw createNetworkError();
      const acknowledgement: Acknowledgement<unknown> = await socket
        .timeout(REQUEST_TIMEOUT_MS)
        .emitWithAck(eventName, payload)
        .catch(() => Promise.reject(createTimeoutError()));
      if ('refusal' in acknowledgement)
        throw new Refusal(acknowledgement.status, acknowledgement.refusal);
      return acknowledgement.data;
    },
  };
}
