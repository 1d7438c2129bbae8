import type { Category } from '@rumfa/contract/businesses/schemas';
import { formatDuration } from '@rumfa/contract/bookings/format';
import { formatNaira } from '@rumfa/contract/core/money';
import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import type { Product } from '@rumfa/contract/products/schemas';
import { formatServicePrice, isNightly } from '@rumfa/contract/services/pricing';
import type { Service } from '@rumfa/contract/services/schemas';

import { mapPage } from '../../platform/paging';
import type { Reader } from '../../platform/runtime';
import { listProducts } from '../products/queries';
import { listServices } from '../services/queries';

export interface CatalogueItem {
  name: string;
  caption: string;
  price: string;
  available: boolean;
  photoUrl?: string;
}

/** A branch's products or its services, which the public pages list in the same way. */
export interface Catalogue {
  pathSegment: string;
  getTitle(category: Category): string;
  listItems(
    reader: Reader,
    branchId: string,
    query: PageQuery & { search?: string },
  ): Promise<Paged<CatalogueItem>>;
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
    caption: categoryName,
    price: formatProductPrice(product),
    available,
    photoUrl: images[0],
  };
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
    listItems: async (reader, branchId, query) =>
      mapPage(await listProducts(reader, branchId, query), describeProduct),
  },
];
