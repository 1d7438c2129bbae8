import { formatLagos } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';
import {
  describeSale,
  formatSignedNaira,
  PURPOSE_LABELS,
  TXN_REASON_LABELS,
  TXN_STATUS_LABELS,
} from '@rumfa/contract/wallet/labels';
import { CLEARING_HOURS } from '@rumfa/contract/wallet/ledger';
import type { WalletTxn } from '@rumfa/contract/wallet/schemas';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CopyReferenceButton } from '@/components/shared/CopyReferenceButton';
import { QueryFallback } from '@/components/shared/QueryFallback';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Totals, type TotalsLine } from '@/components/ui/Totals';
import { useSwitchBranch } from '@/hooks/use-switch-branch';
import { useAccount, useWorkplace } from '@/hooks/use-workplace';
import { useSaleBreakdown } from '@/lib/endpoints/wallet';
import { getSaleHref } from '@/lib/sale-href';
import { showToast } from '@/lib/toast';

const TIME_PATTERN = 'D MMM YYYY, HH:mm';

function getTargetLink({
  purpose,
  reason,
  targetId,
}: WalletTxn): { label: string; href: Href } | undefined {
  if (purpose)
    return {
      label: `Open ${PURPOSE_LABELS[purpose].toLowerCase()}`,
      href: getSaleHref(purpose, targetId),
    };
  if (reason === 'payout' || reason === 'payout_restored')
    return { label: 'Open payout', href: `/payouts/${targetId}` };
  if (reason === 'ad_day' || reason === 'ad_day_unused')
    return { label: 'Open ad', href: `/ads/${targetId}` };
  return undefined;
}

function getDetailLines({ status, createdAt, availableAt, branchName }: WalletTxn): TotalsLine[] {
  const lines = [
    { label: 'Date', value: formatLagos(createdAt, TIME_PATTERN) },
    { label: 'Status', value: TXN_STATUS_LABELS[status] },
  ];
  if (status === 'pending') {
    lines.push({
      label: 'Clears',
      value: availableAt
        ? formatLagos(availableAt, TIME_PATTERN)
        : `${CLEARING_HOURS} hours after completion`,
    });
  }
  if (branchName) lines.push({ label: 'Branch', value: branchName });
  return lines;
}

function SaleBreakdown({ paymentRef }: { paymentRef: string }): ReactNode {
  const { businessId } = useWorkplace();
  const breakdownQuery = useSaleBreakdown({ businessId, paymentRef });
  if (!breakdownQuery.data) return <QueryFallback query={breakdownQuery} />;

  const { lines, netKobo } = breakdownQuery.data;
  return (
    <View className="rounded-18 border border-edge p-4">
      <Totals
        lines={lines.map(({ reason, amountKobo }) => ({
          label: TXN_REASON_LABELS[reason],
          value: formatNaira(amountKobo),
        }))}
        total={{ label: 'You keep', value: formatNaira(netKobo) }}
      />
    </View>
  );
}

export function TxnSheet({ txn, onClose }: { txn: WalletTxn; onClose(): void }): ReactNode {
  const { workplaces } = useAccount();
  const { branchId } = useWorkplace();
  const switchBranch = useSwitchBranch();
  const targetBranchId = txn.branchId ?? branchId;
  // An archived branch cannot be selected, so its pages cannot be opened.
  const isBranchSelectable = workplaces.some((workplace) => workplace.branchId === targetBranchId);
  const link = isBranchSelectable ? getTargetLink(txn) : undefined;

  function openTarget(href: Href): void {
    onClose();
    if (targetBranchId !== branchId) {
      switchBranch(targetBranchId);
      showToast('good', `Switched to ${txn.branchName}.`);
    }
    router.push(href);
  }

  return (
    <Sheet
      title={TXN_REASON_LABELS[txn.reason]}
      onClose={onClose}
      footer={
        link && <Button label={link.label} fill="dark" onPress={() => openTarget(link.href)} />
      }
    >
      <View className="items-center">
        <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {formatSignedNaira(txn.amountKobo)}
        </Text>
        {txn.purpose !== null && (
          <Text color="ink-quiet" className="text-center">
            {describeSale(txn)}
          </Text>
        )}
      </View>
      <Totals lines={getDetailLines(txn)} />
      {txn.paymentRef !== null && <SaleBreakdown paymentRef={txn.paymentRef} />}
      <CopyReferenceButton reference={txn.ref} />
    </Sheet>
  );
}
