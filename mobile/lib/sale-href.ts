import type { PaymentPurpose } from '@rumfa/contract/payments/schemas';
import type { Href } from 'expo-router';

/** The page of the order, booking or collection that a payment paid for. */
export function getSaleHref(purpose: PaymentPurpose, subjectId: string): Href {
  if (purpose === 'order') return `/orders/${subjectId}`;
  if (purpose === 'booking') return `/bookings/${subjectId}`;
  return `/collections/${subjectId}`;
}
