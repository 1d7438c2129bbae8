import { formatNaira } from '@rumfa/contract/core/money';
import type { Product } from '@rumfa/contract/products/schemas';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Thumbnail } from '@/components/shared/media/Thumbnail';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Toggle } from '@/components/ui/Toggle';
import { useIsOnline } from '@/hooks/use-is-online';
import { useProductUpdate } from '@/lib/endpoints/products';

import { getStockBadges } from './stock-badges';

function describePrice({ priceKobo, variations }: Product): string {
  if (variations.length === 0) return formatNaira(priceKobo);
  const prices = new Set(variations.map(({ priceDeltaKobo }) => priceKobo + priceDeltaKobo));
  const lowestPrice = formatNaira(Math.min(...prices));
  return prices.size > 1 ? `From ${lowestPrice}` : lowestPrice;
}

function AvailabilityToggle({ product }: { product: Product }): ReactNode {
  const isOnline = useIsOnline();
  const productUpdate = useProductUpdate();
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  async function setAvailability(switchedOn: boolean): Promise<void> {
    setPendingValue(switchedOn);
    await productUpdate.mutate({
      branchId: product.branchId,
      productId: product.id,
      body: { switchedOn },
    });
    setPendingValue(null);
  }

  return (
    <Toggle
      label={`Sell ${product.name}`}
      value={pendingValue ?? product.switchedOn}
      disabled={!isOnline || productUpdate.isPending}
      onChange={setAvailability}
    />
  );
}

export function ProductRow({ product }: { product: Product }): ReactNode {
  return (
    <Row
      title={product.name}
      caption={describePrice(product)}
      leading={<Thumbnail uri={product.images[0]} size={72} />}
      // The key resets the pending value when the list recycles this row.
      control={<AvailabilityToggle key={product.id} product={product} />}
      onPress={() => router.push(`/products/${product.id}`)}
    >
      <View className="flex-row flex-wrap gap-1 pt-1">
        {getStockBadges(product).map((badge) => (
          <View key={badge.label} className="max-w-full">
            <Badge {...badge} />
          </View>
        ))}
      </View>
    </Row>
  );
}
