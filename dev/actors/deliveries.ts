import { randomUUID } from 'node:crypto';

import type { Point } from '@rumfa/contract/core/fields';
import { deliveryEndpoints } from '@rumfa/contract/deliveries/endpoints';
import type { Delivery } from '@rumfa/contract/deliveries/schemas';

import type { Merchant } from './merchant';

/** Requests the cheapest quote. The partner learns of it when jobs next run. */
export async function requestPartnerRider(
  { call, branchId }: Merchant,
  orderId: string,
): Promise<Delivery> {
  const {
    quotes: [quote],
  } = await call(deliveryEndpoints.deliveryQuoteList, { branchId, orderId });
  if (!quote) throw new Error(`No partner returned a quote for order ${orderId}.`);
  return call(deliveryEndpoints.deliveryPartnerRequest, {
    branchId,
    orderId,
    body: { id: randomUUID(), quote },
  });
}

export async function assignOwnRider(
  { call, branchId }: Merchant,
  orderId: string,
): Promise<Delivery & { riderLink: string }> {
  const { riderLink, ...delivery } = await call(deliveryEndpoints.deliveryOwnRiderAssign, {
    branchId,
    orderId,
    body: { id: randomUUID(), riderName: 'Yusuf Danjuma', riderPhone: '0807 555 0173' },
  });
  if (!riderLink) throw new Error(`Delivery ${delivery.id} has no riderLink.`);
  return { ...delivery, riderLink };
}

/** Submits a form of the rider's page, and returns the page that follows. */
export async function submitRiderForm(
  riderLink: string,
  fields: Record<string, string>,
): Promise<{ status: number; html: string }> {
  const response = await fetch(riderLink, { method: 'POST', body: new URLSearchParams(fields) });
  return { status: response.status, html: await response.text() };
}

/** Posts a position as the rider's page does, and returns the HTTP status. */
export async function sendRiderPosition(riderLink: string, position: Point): Promise<number> {
  const response = await fetch(`${riderLink}/location`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(position),
  });
  await response.text();
  return response.status;
}
