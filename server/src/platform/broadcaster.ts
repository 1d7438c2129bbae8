import { chunk } from 'es-toolkit';
import type { Server as SocketServer } from 'socket.io';

const RELAY_EVENT = 'relay-broadcasts';
const RELAY_INTERVAL_MS = 25;
/** Keeps a typical batch within one NOTIFY. The adapter passes a larger one through a table. */
const MAX_BATCH_SIZE = 18;

export interface Broadcast {
  namespace: string;
  /** Empty for every socket in the namespace. */
  rooms: string[];
  eventName: string;
  payload: unknown;
}

/**
 * Returns a function that emits to this process's sockets at once and relays to the other processes
 * in batches. Emitting through the adapter directly would cost one NOTIFY query per event.
 */
export function createBroadcaster(sockets: SocketServer): (broadcast: Broadcast) => void {
  const pendingBroadcasts: Broadcast[] = [];

  function emitLocally({ namespace, rooms, eventName, payload }: Broadcast): void {
    sockets.of(namespace).local.to(rooms).emit(eventName, payload);
  }

  function relayPendingBroadcasts(): void {
    for (const batch of chunk(pendingBroadcasts.splice(0), MAX_BATCH_SIZE))
      sockets.serverSideEmit(RELAY_EVENT, batch);
  }

  sockets.on(RELAY_EVENT, (broadcasts: Broadcast[]) => broadcasts.forEach(emitLocally));
  return (broadcast) => {
    emitLocally(broadcast);
    if (pendingBroadcasts.length === 0)
      setTimeout(relayPendingBroadcasts, RELAY_INTERVAL_MS).unref();
    pendingBroadcasts.push(broadcast);
  };
}
