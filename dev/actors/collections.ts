import { randomUUID } from 'node:crypto';

import { collectionEndpoints } from '@rumfa/contract/collections/endpoints';
import type { Collection, CounterCollection, PayForm } from '@rumfa/contract/collections/schemas';
import { publicPageEndpoints } from '@rumfa/contract/public-pages/endpoints';

import type { Call } from '../api-client';
import { REGULAR_CUSTOMER } from './customer';
import type { Merchant } from './merchant';

type PayFormFields = Partial<Record<keyof PayForm, string>>;

export async function fetchPageUrl(marketplace: Call, branchId: string): Promise<string> {
  const { url } = await marketplace(publicPageEndpoints.listingPageLink, { branchId });
  return url;
}

/** Posts the public page's Pay form, by default for ₦8,000, without following the redirect. */
export function submitPayForm(pageUrl: string, fields: PayFormFields = {}): Promise<Response> {
  const body = new URLSearchParams({
    formId: randomUUID(),
    amount: '8,000',
    payerName: REGULAR_CUSTOMER.name,
    ...fields,
  });
  return fetch(pageUrl, { method: 'POST', body, redirect: 'manual' });
}

function getRedirectUrl({ headers, url, status }: Response): string {
  const location = headers.get('location');
  if (!location) throw new Error(`Expected a redirect from ${url}, but the status was ${status}.`);
  return location;
}

/** Returns the checkout URL to which the Pay form redirects. */
export async function startPagePayment(pageUrl: string, fields?: PayFormFields): Promise<string> {
  return getRedirectUrl(await submitPayForm(pageUrl, fields));
}

/** Returns the checkout or receipt URL to which `payUrl` redirects. */
export async function resolvePayUrl(payUrl: string): Promise<string> {
  return getRedirectUrl(await fetch(payUrl, { redirect: 'manual' }));
}

/** Presses Pay on the checkout stand-in, and returns the receipt URL to which it redirects. */
export async function completeCheckout(checkoutUrl: string): Promise<string> {
  return getRedirectUrl(await fetch(checkoutUrl, { method: 'POST', redirect: 'manual' }));
}

/** Returns the receipt URL. */
export async function payOnPage(pageUrl: string, fields?: PayFormFields): Promise<string> {
  return completeCheckout(await startPagePayment(pageUrl, fields));
}

/** Asks for ₦8,000 by default. */
export function requestCounterPayment(
  { call, branchId }: Merchant,
  fields: Partial<CounterCollection> = {},
): Promise<Collection> {
  return call(collectionEndpoints.collectionCreate, {
    branchId,
    body: { id: randomUUID(), amountKobo: 800_000, ...fields },
  });
}

export async function payCollection({ payUrl }: Collection): Promise<void> {
  await completeCheckout(await resolvePayUrl(payUrl));
}
