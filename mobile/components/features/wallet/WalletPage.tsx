import { lagosDate } from '@rumfa/contract/core/lagos-time';
import type { TxnType } from '@rumfa/contract/wallet/ledger';
import type { TxnFilter, WalletTxn } from '@rumfa/contract/wallet/schemas';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FallbackPage } from '@/components/shared/FallbackPage';
import { PagedList } from '@/components/shared/PagedList';
import { StackPage } from '@/components/shared/StackPage';
import { ChipTabs } from '@/components/ui/ChipTabs';
import { IconButton } from '@/components/ui/IconButton';
import type { StatusMessageProps } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useServerTime } from '@/hooks/use-server-time';
import { useWorkplace } from '@/hooks/use-workplace';
import { useWalletSummary, useWalletTxnList } from '@/lib/endpoints/wallet';

import { TxnFilterSheet } from './TxnFilterSheet';
import { TxnRow } from './TxnRow';
import { TxnSheet } from './TxnSheet';
import { WalletOverview } from './WalletOverview';

const TYPE_OPTIONS: { value: TxnType | undefined; label: string }[] = [
  { value: undefined, label: 'All' },
  { value: 'sale', label: 'Sales' },
  { value: 'fee', label: 'Fees' },
  { value: 'refund', label: 'Refunds' },
  { value: 'payout', label: 'Payouts' },
  { value: 'ad_spend', label: 'Ads' },
  { value: 'adjustment', label: 'Adjustments' },
];

const EMPTY_LEDGER_STATE: StatusMessageProps = {
  icon: 'wallet-outline',
  title: 'No transactions yet',
  message: 'Each sale appears here as soon as the customer pays.',
};

export function WalletPage(): ReactNode {
  const { businessId } = useWorkplace();
  const today = lagosDate(useServerTime());
  const [filter, setFilter] = useState<TxnFilter>({});
  const [selectedTxn, setSelectedTxn] = useState<WalletTxn | null>(null);
  const filterSheet = useDisclosure();
  const summaryQuery = useWalletSummary({ businessId });
  const txnsQuery = useWalletTxnList({ businessId, query: filter });

  if (!summaryQuery.data) {
    return <FallbackPage title="Wallet" query={summaryQuery} />;
  }

  const { type, ...sheetFilter } = filter;
  const sheetFilterCount = Object.values(sheetFilter).filter(Boolean).length;
  const noMatchState: StatusMessageProps = {
    icon: 'funnel-outline',
    title: 'Nothing matches',
    message: 'No transaction fits these filters.',
    action: { label: 'Clear filters', onPress: () => setFilter({}) },
  };
  const header = (
    <>
      <WalletOverview summary={summaryQuery.data} />
      <View className="flex-row items-center justify-between pt-2">
        <Text role="heading" variant="section">
          Transactions
        </Text>
        <IconButton
          icon="options-outline"
          label="Filters"
          count={sheetFilterCount}
          onPress={filterSheet.open}
        />
      </View>
      <View className="-mx-4 -mb-3">
        <ChipTabs
          label="Type"
          options={TYPE_OPTIONS}
          value={type}
          onChange={(value) => setFilter({ ...filter, type: value })}
        />
      </View>
    </>
  );

  return (
    <StackPage title="Wallet">
      <PagedList
        query={{
          ...txnsQuery,
          refetch: () => Promise.all([summaryQuery.refetch(), txnsQuery.refetch()]),
        }}
        header={header}
        emptyState={type || sheetFilterCount > 0 ? noMatchState : EMPTY_LEDGER_STATE}
        renderItem={(txn, index) => (
          <TxnRow
            txn={txn}
            previousTxn={txnsQuery.data?.[index - 1]}
            today={today}
            onPress={() => setSelectedTxn(txn)}
          />
        )}
      />
      {filterSheet.isOpen && (
        <TxnFilterSheet initialFilter={filter} onApply={setFilter} onClose={filterSheet.close} />
      )}
      {selectedTxn && <TxnSheet txn={selectedTxn} onClose={() => setSelectedTxn(null)} />}
    </StackPage>
  );
}
