import {
  type BranchEvent,
  MARKETPLACE_NAMESPACE,
  type ServerEvent,
} from '@rumfa/contract/core/events';
import { PERMISSIONS, type Role } from '@rumfa/contract/core/roles';

import type { Broadcast } from './broadcaster';
import type { Tx } from './runtime';
import { filterOutput } from './serialization';

export const userRoom = (userId: string): string => `user:${userId}`;
export const branchRoom = (branchId: string, role: Role): string => `branch:${branchId}:${role}`;

function broadcastAfterCommit<Payload>(
  tx: Tx,
  audience: Pick<Broadcast, 'namespace' | 'rooms'>,
  event: ServerEvent<Payload>,
  payload: Payload,
): void {
  tx.afterCommit(({ sendBroadcast }) =>
    sendBroadcast({
      ...audience,
      eventName: event.name,
      payload: filterOutput(event.payload, payload),
    }),
  );
}

export function tellBranch<Payload extends { branchId: string }>(
  tx: Tx,
  event: BranchEvent<Payload>,
  payload: NoInfer<Payload>,
): void {
  const rooms = PERMISSIONS[event.access].map((role) => branchRoom(payload.branchId, role));
  broadcastAfterCommit(tx, { namespace: '/', rooms }, event, payload);
}

export function tellUser<Payload>(
  tx: Tx,
  userId: string,
  event: ServerEvent<Payload>,
  payload: NoInfer<Payload>,
): void {
  broadcastAfterCommit(tx, { namespace: '/', rooms: [userRoom(userId)] }, event, payload);
}

export function tellMarketplace<Payload>(
  tx: Tx,
  event: ServerEvent<Payload>,
  payload: NoInfer<Payload>,
): void {
  broadcastAfterCommit(tx, { namespace: MARKETPLACE_NAMESPACE, rooms: [] }, event, payload);
}
