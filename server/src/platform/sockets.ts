import {
  accessChanged,
  type Acknowledgement,
  type ClientEvent,
  MARKETPLACE_NAMESPACE,
} from '@rumfa/contract/core/events';
import { MINUTE_MS } from '@rumfa/contract/core/lagos-time';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { type ExtendedError, Server as SocketServer, type Socket } from 'socket.io';
import type { z } from 'zod';

import { branchRoom, userRoom } from './announce';
import type { BranchMember, Gatekeeper } from './callers';
import { invalidInput, toRefusal } from './refusals';
import { type Runtime, type Tx } from './runtime';
import { filterOutput } from './serialization';

const RECHECK = 'recheck-access';

export interface SocketHandler {
  event: ClientEvent;
  handle(call: { caller: BranchMember; payload: unknown }, runtime: Runtime): Promise<unknown>;
}

export function onSocket<Event extends ClientEvent>(
  event: Event,
  handle: (
    call: { caller: BranchMember; payload: z.output<Event['payload']> },
    runtime: Runtime,
  ) => Promise<z.output<Event['response']>>,
): SocketHandler {
  return { event, handle };
}

export function createSocketServer(pool: pg.Pool, log: Logger): SocketServer {
  return new SocketServer({
    // Long polling would need every request of a client to reach the same process.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 32 * 1024,
    adapter: createAdapter(pool, {
      payloadThreshold: 7000,
      errorHandler: (error) => log.warn({ err: error }, 'socket relay fault'),
    }),
  });
}

/** Makes a user's open sockets, on every process, follow a changed session or membership. */
export function recheckAccess(tx: Tx, userId: string): void {
  tx.afterCommit(({ sockets }) => {
    for (const recheckHere of sockets.sockets.listeners(RECHECK)) recheckHere(userId);
    sockets.serverSideEmit(RECHECK, userId);
  });
}

const tokenOf = ({ handshake }: Socket): string =>
  typeof handshake.auth.token === 'string' ? handshake.auth.token : '';

export function serveSockets(
  runtime: Runtime,
  gatekeeper: Gatekeeper,
  handlers: SocketHandler[],
): void {
  const { sockets, log } = runtime;

  const admitting =
    (access: 'user' | 'marketplace') => (socket: Socket, next: (error?: ExtendedError) => void) =>
      gatekeeper.admit(runtime, access, tokenOf(socket), {}).then(
        () => next(),
        (error: unknown) => {
          const { message, body } = toRefusal(error, log);
          next(Object.assign(new Error(message), { data: body }));
        },
      );

  async function seat(socket: Socket): Promise<void> {
    try {
      const { userId, seats } = await gatekeeper.seatsOf(runtime, tokenOf(socket));
      const rooms = [
        socket.id,
        userRoom(userId),
        ...seats.map((at) => branchRoom(at.branchId, at.role)),
      ];
      const lost = [...socket.rooms].filter((room) => !rooms.includes(room));
      if (lost.length === 0 && rooms.length === socket.rooms.size) return;
      for (const room of lost) await socket.leave(room);
      await socket.join(rooms);
      socket.emit(accessChanged.name, {});
      // Access may have changed during the read, so the check repeats until it changes nothing.
      if (socket.connected) await seat(socket);
    } catch (error) {
      // When the check itself fails, dropping the link makes the phone come back and be checked anew.
      if (toRefusal(error, log).status === 401) socket.disconnect(true);
      else socket.conn.close();
    }
  }

  async function answer(
    socket: Socket,
    { event, handle }: SocketHandler,
    sent: unknown,
  ): Promise<Acknowledgement<unknown>> {
    try {
      const { data: payload, error } = event.payload.safeParse(sent);
      if (error) {
        throw invalidInput(
          error.issues.map(({ path, message }) => ({ path: path.join('.'), message })),
        );
      }
      const caller = await gatekeeper.admit(runtime, event.access, tokenOf(socket), {
        branchId: payload.branchId,
      });
      const data = await handle({ caller: caller as BranchMember, payload }, runtime);
      return { data: filterOutput(event.response, data) };
    } catch (error) {
      const { status, body } = toRefusal(error, log);
      return { status, refusal: body };
    }
  }

  sockets.of(MARKETPLACE_NAMESPACE).use(admitting('marketplace'));
  sockets.use(admitting('user'));
  sockets.on('connection', (socket) => {
    // Covers a session that expires, and a recheck lost between processes.
    const recheck = setInterval(() => void seat(socket), MINUTE_MS);
    socket.on('disconnect', () => clearInterval(recheck));
    for (const handler of handlers) {
      socket.on(handler.event.name, async (sent: unknown, acknowledge: unknown) => {
        const outcome = await answer(socket, handler, sent);
        if (typeof acknowledge === 'function') acknowledge(outcome);
      });
    }
    void seat(socket);
  });
  sockets.on(RECHECK, (userId: string) => {
    for (const socketId of sockets.sockets.adapter.rooms.get(userRoom(userId)) ?? []) {
      const socket = sockets.sockets.sockets.get(socketId);
      if (socket) void seat(socket);
    }
  });
}
