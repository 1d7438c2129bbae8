import { lagosDate, lagosTime } from '@rumfa/contract/core/lagos-time';
import {
  describeSale,
  formatSignedNaira,
  TXN_REASON_LABELS,
  TXN_STATUS_LABELS,
} from '@rumfa/contract/wallet/labels';
import type { TxnReason } from '@rumfa/contract/wallet/ledger';
import type { WalletTxn } from '@rumfa/contract/wallet/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountRow } from '@/components/ui/AmountRow';
import type { GlyphName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatDayHeading } from '@/lib/format-day-heading';

const REASON_ICONS: Record<TxnReason, GlyphName> = {
  order: 'receipt-outline',
  booking: 'calendar-outline',
  qr: 'qr-code-outline',
  service_fee: 'pricetag-outline',
  rider: 'bicycle-outline',
  refund: 'arrow-undo-outline',
  dispute: 'alert-circle-outline',
  fee_reversal: 'pricetag-outline',
  payout: 'business-outline',
  payout_restored: 'business-outline',
  ad_day: 'megaphone-outline',
  ad_day_unused: 'megaphone-outline',
  forfeit: 'close-circle-outline',
};

/** Only payout rows have neither a sale nor a branch. */
function describeSource(txn: WalletTxn): string {
  return txn.purpose ? describeSale(txn) : (txn.branchName ?? 'Bank transfer');
}

interface TxnRowProps {
  txn: WalletTxn;
  /** The row above. A date heading is shown when it is from another day. */
  previousTxn: WalletTxn | undefined;
  today: string;
  onPress(): void;
}

export function TxnRow({ txn, previousTxn, today, onPress }: TxnRowProps): ReactNode {
  const date = lagosDate(txn.createdAt);
  const isFirstOfDay = !previousTxn || lagosDate(previousTxn.createdAt) !== date;
  const isCredit = txn.amountKobo > 0;

  return (
    <View className="gap-2">
      {isFirstOfDay && (
        <Text role="heading" variant="label" className="px-1 pt-1">
          {formatDayHeading(date, today, 'dddd, D MMMM YYYY')}
        </Text>
      )}
      <AmountRow
        icon={REASON_ICONS[txn.reason]}
        tone={isCredit ? 'good' : 'neutral'}
        title={TXN_REASON_LABELS[txn.reason]}
        caption={`${lagosTime(txn.createdAt)} · ${describeSource(txn)}`}
        amount={formatSignedNaira(txn.amountKobo)}
        amountColor={isCredit ? 'good' : 'ink'}
        badge={
          txn.status === 'available'
            ? undefined
            : { label: TXN_STATUS_LABELS[txn.status], tone: 'caution' }
        }
        onPress={onPress}
      />
    </View>
  );
}
