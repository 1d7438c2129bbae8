import { formatNaira } from '@rumfa/contract/core/money';
import { countOf } from '@rumfa/contract/core/words';
import type { Dashboard } from '@rumfa/contract/home/endpoints';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { FeatureCard } from '@/components/ui/FeatureCard';

export function RevenueCard({
  takingsKobo,
  netKobo,
  sales,
}: NonNullable<Dashboard['today']>): ReactNode {
  return (
    <FeatureCard
      label="Today's revenue"
      amount={formatNaira(takingsKobo)}
      caption={`${countOf(sales, 'sale')} · ${formatNaira(netKobo)} net`}
      action={
        <Button
          label="Details"
          accessibleLabel="Revenue details"
          shape="compactPill"
          onPress={() => router.push('/revenue?period=day')}
        />
      }
    />
  );
}
