import {
  type BranchEvent,
  MARKETPLACE_NAMESPACE,
  type ServerEvent,
} from '@rumfa/contract/core/events';
import { PERMISSIONS, type Role } from '@rumfa/contract/core/roles';

import type { Tx } from './runtime';

export const userRoom = (userId: string): string => `user:${userId}`;
export const branchRoom = (branchId: string, role: Role): string => `branch:${branchId}:${role}`;

export function tellBranch<Payload extends { branchId: string }>(
  tx: Tx,
  event: BranchEvent<Payload>,
  payload: NoInfer<Payload>,
): void {
  const rooms = PERMISSIONS[event.access].map((role) => branchRoom(payload.branchId, role));
  tx.afterCommit(({ sockets }) =>
    sockets.to(rooms).emit(event.name, event.payload.encode(payload)),
  );
}

export function tellUser<Payload>(
  tx: Tx,
  userId: string,
  event: ServerEvent<Payload>,
  payload: NoInfer<Payload>,
): void {
  tx.afterCommit(({ sockets }) =>
    sockets.to(userRoom(userId)).emit(event.name, event.payload.encode(payload)),
  );
}

export function tellMarketplace<Payload>(
  tx: Tx,
  event: ServerEvent<Payload>,
  payload: NoInfer<Payload>,
): void {
  tx.afterCommit(({ sockets }) =>
    sockets.of(MARKETPLACE_NAMESPACE).emit(event.name, event.payload.encode(payload)),
  );
}
