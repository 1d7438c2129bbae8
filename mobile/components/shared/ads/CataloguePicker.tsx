import type { Category } from '@rumfa/contract/businesses/schemas';
import type { Product } from '@rumfa/contract/products/schemas';
import { convertProductToItem, convertServiceToItem } from '@rumfa/contract/reels/catalogue-items';
import type { CatalogueItem } from '@rumfa/contract/reels/schemas';
import type { Service } from '@rumfa/contract/services/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PagedList } from '@/components/shared/PagedList';
import { SearchBox } from '@/components/ui/SearchBox';
import type { StatusMessageProps } from '@/components/ui/StatusMessage';
import { useSearch } from '@/hooks/use-search';
import { useWorkplace } from '@/hooks/use-workplace';
import { useProductList } from '@/lib/endpoints/products';
import { useServiceList } from '@/lib/endpoints/services';

import { TargetOption } from './TargetOption';

export const CATALOGUE_TYPE_OPTIONS = [
  { value: 'product', label: 'Product' },
  { value: 'service', label: 'Service' },
] as const;

export function getDefaultCatalogueType(category: Category): CatalogueItem['type'] {
  return category === 'restaurant' ? 'product' : 'service';
}

interface CataloguePickerProps {
  type: CatalogueItem['type'];
  header: ReactNode;
  selectedId: string | undefined;
  onSelect(item: CatalogueItem): void;
}

function getEmptyState(
  type: CatalogueItem['type'],
  search: string | undefined,
): StatusMessageProps {
  if (search)
    return {
      icon: 'search-outline',
      title: `No ${type} matches`,
      message: 'Try a shorter word or another spelling.',
    };
  return {
    icon: 'pricetags-outline',
    title: `No ${type}s yet`,
    message: 'Add one to this branch, then come back here.',
    action: { label: `Go to ${type}s`, onPress: () => router.push(`/${type}s`) },
  };
}

/** A searchable list of the branch's products or services. */
export function CataloguePicker({
  type,
  header,
  selectedId,
  onSelect,
}: CataloguePickerProps): ReactNode {
  const { branchId } = useWorkplace();
  const { searchText, setSearchText, search } = useSearch();
  const input = { branchId, query: { search } };
  const productsQuery = useProductList(type === 'product' ? input : null);
  const servicesQuery = useServiceList(type === 'service' ? input : null);

  return (
    <PagedList<Product | Service>
      query={type === 'product' ? productsQuery : servicesQuery}
      emptyState={getEmptyState(type, search)}
      header={
        <>
          {header}
          <SearchBox label={`Search ${type}s`} value={searchText} onChange={setSearchText} />
        </>
      }
      renderItem={(source) => {
        const item =
          'pricingType' in source ? convertServiceToItem(source) : convertProductToItem(source);
        return (
          <TargetOption
            target={item}
            caption={item.priceLabel}
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item)}
          />
        );
      }}
    />
  );
}
