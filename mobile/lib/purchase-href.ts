import type { PurchaseKey } from '@rumfa/contract/marketplace/purchase';
import type { Href } from 'expo-router';

export function getPurchaseHref({ type, id }: PurchaseKey): Href {
  return type === 'order' ? `/orders/${id}` : `/bookings/${id}`;
}
