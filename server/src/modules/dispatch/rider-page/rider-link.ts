import { notFound } from '@rumfa/contract/core/refusal';

import type { Runtime } from '../../../platform/runtime';
import { keyedDigest, sameSecret } from '../../../platform/secrets';
import { readDelivery } from '../../deliveries/queries';
import type { DeliveryRow } from '../../deliveries/tables';

export const RIDER_PAGE_PATH = '/rider/:deliveryId/:signature';

export interface RiderLinkParams {
  deliveryId: string;
  signature: string;
}

/** Derived from the id, so that the link can be shown again although the database holds no secret. */
function signDeliveryId({ settings }: Runtime, deliveryId: string): string {
  return keyedDigest(settings.APP_SECRET, `rider-link:${deliveryId}`);
}

export function getRiderLink(runtime: Runtime, deliveryId: string): string {
  return `${runtime.settings.PUBLIC_URL}/rider/${deliveryId}/${signDeliveryId(runtime, deliveryId)}`;
}

export async function readLinkedDelivery(
  runtime: Runtime,
  { deliveryId, signature }: RiderLinkParams,
): Promise<DeliveryRow> {
  if (!sameSecret(signature, signDeliveryId(runtime, deliveryId))) throw notFound('delivery');
  return readDelivery(runtime, deliveryId);
}
