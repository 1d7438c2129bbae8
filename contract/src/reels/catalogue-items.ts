import { formatNaira } from '../core/money';
import type { Product } from '../products/schemas';
import { formatServicePrice } from '../services/pricing';
import type { Service } from '../services/schemas';
import type { CatalogueItem } from './schemas';

export function convertProductToItem(product: Product): CatalogueItem {
  return {
    type: 'product',
    id: product.id,
    name: product.name,
    priceLabel: formatNaira(product.priceKobo),
    imageUrl: product.images[0] ?? null,
    availability: product.available ? 'available' : 'unavailable',
  };
}

export function convertServiceToItem(service: Service): CatalogueItem {
  return {
    type: 'service',
    id: service.id,
    name: service.name,
    priceLabel: formatServicePrice(service),
    imageUrl: null,
    availability: service.available ? 'available' : 'unavailable',
  };
}
