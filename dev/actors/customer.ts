import type { Customer } from '@rumfa/contract/marketplace/customer';
import { marketplaceEndpoints } from '@rumfa/contract/marketplace/endpoints';

import { apiClient, type Call } from '../api-client';
import { LOCAL_SECRETS } from '../local-settings';

export const REGULAR_CUSTOMER: Customer = {
  id: 'customer-tunde',
  name: 'Tunde Bakare',
  phone: '+2348025550111',
  email: 'tunde@example.com',
};

/** Calls the API as the consumer app's backend does. */
export function marketplaceOf({ url }: { url: string }): Call {
  return apiClient(url, LOCAL_SECRETS.MARKETPLACE_API_KEY);
}

/** Opens a payment's checkout and presses Pay on it. */
export async function payAtCheckout(marketplace: Call, reference: string): Promise<void> {
  const { checkoutUrl } = await marketplace(marketplaceEndpoints.checkoutOpen, { reference });
  await (await fetch(checkoutUrl, { method: 'POST' })).text();
}
