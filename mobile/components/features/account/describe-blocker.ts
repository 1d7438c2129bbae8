import type { DeletionBlocker } from '@rumfa/contract/account-deletion/schemas';
import { formatNaira } from '@rumfa/contract/core/money';
import { countOf } from '@rumfa/contract/core/words';
import { MIN_PAYOUT_KOBO } from '@rumfa/contract/payouts/schemas';
import type { Href } from 'expo-router';

import type { GlyphName } from '@/components/ui/Icon';

interface BlockerDescription {
  icon: GlyphName;
  title: string;
  instruction: string;
  /** The page on which the user resolves the blocker. */
  href: Href;
  isTab?: boolean;
}

export function describeBlocker({ kind, quantity }: DeletionBlocker): BlockerDescription {
  switch (kind) {
    case 'orders':
      return {
        icon: 'receipt-outline',
        title: countOf(quantity, 'active order'),
        instruction: 'Finish or cancel each one.',
        href: '/orders',
        isTab: true,
      };
    case 'bookings':
      return {
        icon: 'calendar-outline',
        title: countOf(quantity, 'open booking'),
        instruction: 'Complete or cancel each one.',
        href: '/bookings',
        isTab: true,
      };
    case 'refunds':
      return {
        icon: 'return-down-back-outline',
        title: `${countOf(quantity, 'refund')} under way`,
        instruction: 'Wait until the money reaches the customer.',
        href: '/refunds',
      };
    case 'ads':
      return {
        icon: 'megaphone-outline',
        title: countOf(quantity, 'unfinished ad'),
        instruction: 'End each one.',
        href: '/ads',
      };
    case 'pending_money':
      return {
        icon: 'hourglass-outline',
        title: `${formatNaira(quantity)} pending`,
        instruction: 'Wait for it to clear.',
        href: '/wallet',
      };
    case 'payouts':
      return {
        icon: 'paper-plane-outline',
        title: 'A payout under way',
        instruction: 'Wait until it reaches your bank.',
        href: '/payouts',
      };
    case 'balance':
      return {
        icon: 'wallet-outline',
        title: `${formatNaira(quantity)} in the wallet`,
        instruction: 'Pay it out to your bank.',
        href: quantity < MIN_PAYOUT_KOBO ? '/payouts/new?closing=1' : '/payouts/new',
      };
  }
}
