import { formatNaira } from '@rumfa/contract/core/money';
import type { BestSeller } from '@rumfa/contract/reports/schemas';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import { describeQuantity } from './revenue-labels';

export function BestSellersCard({ bestSellers }: { bestSellers: BestSeller[] }): ReactNode {
  return (
    <Card title="Best sellers">
      {bestSellers.length === 0 && (
        <Text color="ink-quiet">No order or booking was completed in this period.</Text>
      )}
      {bestSellers.map((item, index) => (
        <View key={item.id} accessible className="flex-row items-center gap-3">
          <View
            className={clsx(
              'min-h-9 min-w-9 items-center justify-center rounded-full',
              index === 0 ? 'bg-brand' : 'bg-canvas',
            )}
          >
            <Text variant="chip">{index + 1}</Text>
          </View>
          <View className="flex-1">
            <Text variant="strong" numberOfLines={2}>
              {item.name}
            </Text>
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
              <Text variant="caption">{describeQuantity(item)}</Text>
              <Text variant="strong">{formatNaira(item.amountKobo)}</Text>
            </View>
          </View>
        </View>
      ))}
    </Card>
  );
}
