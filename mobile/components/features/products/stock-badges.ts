import type { Product } from '@rumfa/contract/products/schemas';
import { listStockHolders, lowStockLeft } from '@rumfa/contract/products/stock';

import type { BadgeProps } from '@/components/ui/Badge';

/** Returns null when any stock that a customer could draw on is untracked. */
function getTotalStock(product: Product): number | null {
  const holders = listStockHolders(product);
  if (holders.some(({ stock }) => stock === null)) return null;
  return holders.reduce((total, { stock }) => total + (stock ?? 0), 0);
}

function describeLowStock(product: Product, count: number): string {
  const variation = product.variations.find(({ stock }) => stock === count);
  return variation ? `${variation.name}: ${count} left` : `${count} left`;
}

export function getStockBadges(product: Product): BadgeProps[] {
  const totalStock = getTotalStock(product);
  if (!product.available) {
    const unavailableBadge: BadgeProps = { label: 'Unavailable', tone: 'bad' };
    return totalStock === null
      ? [unavailableBadge]
      : [unavailableBadge, { label: `${totalStock} in stock`, tone: 'neutral' }];
  }
  const lowCount = lowStockLeft(product);
  if (lowCount !== null) return [{ label: describeLowStock(product, lowCount), tone: 'caution' }];
  return [{ label: totalStock === null ? 'Available' : `${totalStock} in stock`, tone: 'good' }];
}
