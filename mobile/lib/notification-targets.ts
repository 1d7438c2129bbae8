import type { Workplace } from '@rumfa/contract/businesses/schemas';
import { can } from '@rumfa/contract/core/roles';
import { NOTIFICATION_ACCESS, type NotificationType } from '@rumfa/contract/notifications/schemas';
import type { Href } from 'expo-router';

import type { NotificationPayload } from '@/lib/ports/notifications';

export const NOTIFICATION_HEADINGS: Record<NotificationType, string> = {
  order: 'Order',
  booking: 'Booking',
  payment: 'Payment',
  payout: 'Payout',
  message: 'Message',
  review: 'Review',
  stock: 'Stock',
  branch: 'Branch',
  refund: 'Refund',
  ad: 'Ad',
};

export function getTargetHref({ type, targetId }: NotificationPayload): Href {
  const hrefsByType: Record<NotificationType, Href> = {
    order: `/orders/${targetId}`,
    booking: `/bookings/${targetId}`,
    payment: `/collections/${targetId}`,
    payout: `/payouts/${targetId}`,
    message: `/chats/${targetId}`,
    review: `/reviews/${targetId}`,
    stock: `/products/${targetId}`,
    branch: '/',
    refund: '/refunds',
    ad: `/ads/${targetId}`,
  };
  return hrefsByType[type];
}

/** A notification without a `branchId` opens in any branch of its business. */
export function canOpenTarget(
  workplace: Workplace,
  { type, businessId, branchId }: NotificationPayload,
): boolean {
  const isInScope =
    branchId === null ? workplace.businessId === businessId : workplace.branchId === branchId;
  return isInScope && can(workplace.role, NOTIFICATION_ACCESS[type]);
}
