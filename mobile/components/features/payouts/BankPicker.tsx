import type { Bank } from '@rumfa/contract/payouts/schemas';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { QueryFallback } from '@/components/shared/QueryFallback';
import { CheckRow } from '@/components/ui/CheckRow';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { useWorkplace } from '@/hooks/use-workplace';
import { useBankList } from '@/lib/endpoints/payouts';

import { searchBanks } from './search-banks';

/** A sheet does not virtualise its rows, and the full list has hundreds of banks. */
const MAX_VISIBLE_BANKS = 25;

export function BankPicker({ onSelect }: { onSelect(bank: Bank): void }): ReactNode {
  const { businessId } = useWorkplace();
  const banksQuery = useBankList({ businessId });
  const [search, setSearch] = useState('');
  if (!banksQuery.data) return <QueryFallback query={banksQuery} />;

  const matches = searchBanks(banksQuery.data.banks, search);
  return (
    <>
      <SearchBox label="Search banks" value={search} onChange={setSearch} />
      <View role="radiogroup" aria-label="Bank" className="min-h-[240px] gap-1">
        {matches.slice(0, MAX_VISIBLE_BANKS).map((bank) => (
          <CheckRow
            key={bank.code}
            role="radio"
            label={bank.name}
            isChecked={false}
            onPress={() => onSelect(bank)}
          />
        ))}
        {matches.length === 0 && (
          <Text color="ink-quiet" className="py-6 text-center">
            No bank has that name. Check the spelling.
          </Text>
        )}
        {matches.length > MAX_VISIBLE_BANKS && (
          <Text color="ink-quiet" className="py-3 text-center">
            Search to find any other bank.
          </Text>
        )}
      </View>
    </>
  );
}
