import type { ServerEvent } from '@rumfa/contract/core/events';

import { tellUser } from '../../platform/announce';
import type { Tx } from '../../platform/runtime';
import { readBusiness } from '../businesses/queries';

/** Sends `event` after commit to the owner of `payload.businessId`, the only user with wallet access. */
export async function emitToOwner<Payload extends { businessId: string }>(
  tx: Tx,
  event: ServerEvent<Payload>,
  payload: NoInfer<Payload>,
): Promise<void> {
  const { ownerId } = await readBusiness(tx, payload.businessId);
  if (ownerId) tellUser(tx, ownerId, event, payload);
}
