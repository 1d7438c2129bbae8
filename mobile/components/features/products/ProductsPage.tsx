import type { ProductQuery } from '@rumfa/contract/products/endpoints';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/shared/PagedList';
import { StackPage } from '@/components/shared/StackPage';
import { ChipTabs } from '@/components/ui/ChipTabs';
import { IconButton } from '@/components/ui/IconButton';
import { SearchBox } from '@/components/ui/SearchBox';
import type { StatusMessageProps } from '@/components/ui/StatusMessage';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useSearch } from '@/hooks/use-search';
import { useWorkplace } from '@/hooks/use-workplace';
import { useProductCategoryList, useProductList } from '@/lib/endpoints/products';

import { BulkActionsSheet } from './bulk/BulkActionsSheet';
import { DiscardDraftSheet } from './DiscardDraftSheet';
import { ProductDraftRow } from './ProductDraftRow';
import { ProductRow } from './ProductRow';
import { useProductDrafts } from './use-product-drafts';

interface ProductTab {
  value: string;
  label: string;
  filter: Pick<ProductQuery, 'category' | 'stockLevel'>;
  emptyState: StatusMessageProps;
}

function openNewProduct(): void {
  router.push('/products/new');
}

const ALL_TAB: ProductTab = {
  value: 'all',
  label: 'All',
  filter: {},
  emptyState: {
    icon: 'fast-food-outline',
    title: 'No products yet',
    message: 'Add what you sell, so that customers can order it.',
    action: { label: 'Add your first product', onPress: openNewProduct },
  },
};
const LOW_STOCK_TAB: ProductTab = {
  value: 'low-stock',
  label: 'Low stock',
  filter: { stockLevel: 'low' },
  emptyState: {
    icon: 'cube-outline',
    tone: 'good',
    title: 'Nothing is running low',
    message: 'A product shows here when its stock falls to its alert level.',
  },
};
const NO_MATCHES: StatusMessageProps = {
  icon: 'search-outline',
  title: 'No product matches',
  message: 'Try a shorter word, another spelling or another category.',
};

function createCategoryTab(name: string): ProductTab {
  return {
    value: `category:${name}`,
    label: name,
    filter: { category: name },
    emptyState: NO_MATCHES,
  };
}

export function ProductsPage(): ReactNode {
  const { branchId } = useWorkplace();
  const { draftsByKey, deleteDraft } = useProductDrafts();
  const bulkActionsSheet = useDisclosure();
  const [draftKeyToDiscard, setDraftKeyToDiscard] = useState<string | null>(null);
  const { searchText, setSearchText, search } = useSearch();
  const [tabValue, setTabValue] = useState(ALL_TAB.value);

  const categoryNames = useProductCategoryList({ branchId }).data?.names ?? [];
  const tabs = [ALL_TAB, LOW_STOCK_TAB, ...categoryNames.map(createCategoryTab)];
  const tab = tabs.find(({ value }) => value === tabValue) ?? ALL_TAB;
  const productsQuery = useProductList({ branchId, query: { search, ...tab.filter } });
  const visibleDrafts = tab === ALL_TAB && !search ? Object.entries(draftsByKey) : [];

  return (
    <StackPage
      title="Products"
      action={<IconButton icon="add" label="Add product" fill="brand" onPress={openNewProduct} />}
    >
      <View className="flex-row items-center gap-2 px-4 pb-2.5">
        <View className="flex-1">
          <SearchBox label="Search products" value={searchText} onChange={setSearchText} />
        </View>
        <IconButton
          icon="ellipsis-horizontal"
          label="Import, export or copy"
          onPress={bulkActionsSheet.open}
        />
      </View>
      <ChipTabs
        label="Filter products"
        options={tabs.map(({ value, label }) => ({ value, label }))}
        value={tab.value}
        onChange={setTabValue}
      />
      <PagedList
        key={`${tab.value}:${search}`}
        query={productsQuery}
        emptyState={search ? NO_MATCHES : tab.emptyState}
        header={
          visibleDrafts.length > 0 &&
          visibleDrafts.map(([key, draft]) => (
            <ProductDraftRow
              key={key}
              draftKey={key}
              draft={draft}
              onDiscard={() => setDraftKeyToDiscard(key)}
            />
          ))
        }
        renderItem={(product) => <ProductRow product={product} />}
      />
      {bulkActionsSheet.isOpen && <BulkActionsSheet onClose={bulkActionsSheet.close} />}
      {draftKeyToDiscard !== null && (
        <DiscardDraftSheet
          onDiscard={() => deleteDraft(draftKeyToDiscard)}
          onClose={() => setDraftKeyToDiscard(null)}
        />
      )}
    </StackPage>
  );
}
