import type { Runtime } from '../../platform/runtime';
import type { DeliveryPartner } from '../../ports/delivery-partner';
import { ProviderFault } from '../../ports/provider-fault';

export function findPartner(
  { ports }: Runtime,
  partnerId: string | undefined,
): DeliveryPartner | undefined {
  return ports.deliveryPartners.find(({ id }) => id === partnerId);
}

/** A partner that was removed from the settings counts as unreachable. */
export function getPartner(runtime: Runtime, partnerId: string): DeliveryPartner {
  const partner = findPartner(runtime, partnerId);
  if (!partner) throw new ProviderFault(partnerId, 'not listed in DELIVERY_PARTNERS');
  return partner;
}
