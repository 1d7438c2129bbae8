import type { BankAccount, PayoutStatus } from '@rumfa/contract/payouts/schemas';

import type { BadgeProps } from '@/components/ui/Badge';
import type { GlyphName } from '@/components/ui/Icon';
import type { TotalsLine } from '@/components/ui/Totals';

export const PAYOUT_STATUS_STYLES: Record<PayoutStatus, BadgeProps & { icon: GlyphName }> = {
  requested: { label: 'Requested', tone: 'caution', icon: 'time-outline' },
  processing: { label: 'Processing', tone: 'caution', icon: 'time-outline' },
  paid: { label: 'Paid', tone: 'good', icon: 'checkmark' },
  failed: { label: 'Failed', tone: 'bad', icon: 'close' },
};

export function getBankAccountLines({
  accountName,
  bankName,
  accountNumber,
}: BankAccount): TotalsLine[] {
  return [
    { label: 'To', value: accountName },
    { label: 'Bank', value: bankName },
    { label: 'Account', value: accountNumber },
  ];
}
