import { formatDuration } from '@rumfa/contract/bookings/format';
import type { Category } from '@rumfa/contract/businesses/schemas';
import { id, text } from '@rumfa/contract/core/fields';
import { formatNaira } from '@rumfa/contract/core/money';
import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import type { Product } from '@rumfa/contract/products/schemas';
import { formatServicePrice, isNightly } from '@rumfa/contract/services/pricing';
import type { Service } from '@rumfa/contract/services/schemas';

import { mapPage, type PageOrder, paginate } from '../../platform/paging';
import type { Reader } from '../../platform/runtime';
import { listProducts, productsOf, toProduct } from '../products/queries';
import { listServices } from '../services/queries';

const BY_CATEGORY: PageOrder = {
  by: { categoryKey: text(400), searchName: text(400), id },
  direction: 'asc',
};

type CatalogueQuery = PageQuery & { search?: string };

export interface CatalogueItem {
  name: string;
  price: string;
  available: boolean;
  categoryName?: string;
  caption?: string;
  photoUrl?: string;
}

/** A branch's products or its services, which the public pages list in the same way. */
export interface Catalogue {
  pathSegment: string;
  getTitle(category: Category): string;
  listItems(reader: Reader, branchId: string, query: CatalogueQuery): Promise<Paged<CatalogueItem>>;
}

function formatProductPrice({ priceKobo, variations }: Product): string {
  const pricesKobo =
    variations.length > 0
      ? variations.map(({ priceDeltaKobo }) => priceKobo + priceDeltaKobo)
      : [priceKobo];
  const lowestPrice = formatNaira(Math.min(...pricesKobo));
  return new Set(pricesKobo).size > 1 ? `From ${lowestPrice}` : lowestPrice;
}

function describeProduct(product: Product): CatalogueItem {
  const { name, categoryName, available, images } = product;
  return {
    name,
    categoryName,
    price: formatProductPrice(product),
    available,
    photoUrl: images[0],
  };
}

/** Sorts by category, as a printed menu does. Search results are sorted by name. */
async function listProductItems(
  reader: Reader,
  branchId: string,
  query: CatalogueQuery,
): Promise<Paged<CatalogueItem>> {
  const page = query.search
    ? await listProducts(reader, branchId, query)
    : mapPage(await paginate(productsOf(reader, branchId), query, BY_CATEGORY), toProduct);
  return mapPage(page, describeProduct);
}

function describeService(service: Service): CatalogueItem {
  const { name, available, checkInTime, durationMin } = service;
  const caption = isNightly(service) ? `Check-in from ${checkInTime}` : formatDuration(durationMin);
  return { name, caption, price: formatServicePrice(service), available };
}

export const CATALOGUES: Catalogue[] = [
  {
    pathSegment: 'services',
    getTitle: (category) => (category === 'hotel' ? 'Rooms and services' : 'Services'),
    listItems: async (reader, branchId, query) =>
      mapPage(await listServices(reader, branchId, query), describeService),
  },
  {
    pathSegment: 'products',
    getTitle: (category) => (category === 'restaurant' ? 'Menu' : 'Products'),
    listItems: listProductItems,
  },
];
