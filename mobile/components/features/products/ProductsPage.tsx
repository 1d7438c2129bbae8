import { formatNaira } from '@rumfa/contract/core/money';
import type { Product } from '@rumfa/contract/products/schemas';
import { lowStockLeft } from '@rumfa/contract/products/stock';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/shared/PagedList';
import { StackPage } from '@/components/shared/StackPage';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { SearchBox } from '@/components/ui/SearchBox';
import type { StatusMessageProps } from '@/components/ui/StatusMessage';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useWorkplace } from '@/hooks/use-workplace';
import { useProductList } from '@/lib/endpoints/products';

function openNewProduct(): void {
  router.push('/products/new');
}

const NO_PRODUCTS: StatusMessageProps = {
  icon: 'fast-food-outline',
  title: 'No products yet',
  message: 'Add what you sell, so that customers can order it.',
  action: { label: 'Add your first product', onPress: openNewProduct },
};
const NO_MATCHES: StatusMessageProps = {
  icon: 'search-outline',
  title: 'No product matches',
  message: 'Try a shorter word or another spelling.',
};

function getStockBadge(product: Product): BadgeProps {
  if (!product.available) return { label: 'Unavailable', tone: 'bad' };
  const lowCount = lowStockLeft(product);
  if (lowCount !== null) return { label: `${lowCount} left`, tone: 'caution' };
  return {
    label: product.stock === null ? 'Available' : `${product.stock} in stock`,
    tone: 'good',
  };
}

export function ProductsPage(): ReactNode {
  const { branchId } = useWorkplace();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const productsQuery = useProductList({ branchId, query: { search } });

  return (
    <StackPage
      title="Products"
      action={<IconButton icon="add" label="Add product" fill="brand" onPress={openNewProduct} />}
    >
      <View className="px-4 pb-3">
        <SearchBox label="Search products" value={searchText} onChange={setSearchText} />
      </View>
      <PagedList
        query={productsQuery}
        emptyState={search ? NO_MATCHES : NO_PRODUCTS}
        renderItem={(product) => (
          <Row
            title={product.name}
            caption={formatNaira(product.priceKobo)}
            trailing={<Badge {...getStockBadge(product)} />}
            onPress={() => router.push(`/products/${product.id}`)}
          />
        )}
      />
    </StackPage>
  );
}
