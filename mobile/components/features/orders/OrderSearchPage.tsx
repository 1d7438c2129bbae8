import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StackPage } from '@/components/shared/StackPage';
import { SearchBox } from '@/components/ui/SearchBox';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useSearch } from '@/hooks/use-search';
import { useWorkplace } from '@/hooks/use-workplace';
import { useOrderSearch } from '@/lib/endpoints/orders';

import { OrderList } from './OrderList';

export function OrderSearchPage(): ReactNode {
  const { branchId } = useWorkplace();
  const { searchText, setSearchText, search } = useSearch();
  const ordersQuery = useOrderSearch(search ? { branchId, query: { search } } : null);

  return (
    <StackPage title="Search orders">
      <View className="px-4 pb-3">
        <SearchBox
          label="Number, name or phone"
          autoFocus
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      {search ? (
        <OrderList
          query={ordersQuery}
          emptyState={{
            icon: 'search-outline',
            title: 'No order matches',
            message: 'Check the number, or try the first name or surname alone.',
          }}
        />
      ) : (
        <StatusMessage
          icon="search-outline"
          title="Find any order"
          message="Type its number, or the customer's name or phone number."
        />
      )}
    </StackPage>
  );
}
