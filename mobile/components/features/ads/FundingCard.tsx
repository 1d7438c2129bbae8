import type { AdFunding } from '@rumfa/contract/ads/schemas';
import { formatNaira } from '@rumfa/contract/core/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { useWorkplace } from '@/hooks/use-workplace';
import { useAdFunding } from '@/lib/endpoints/ads';
import { useWalletSummary } from '@/lib/endpoints/wallet';

function describeFunding(funding: AdFunding | undefined): string {
  if (!funding?.activeCount) return 'Ads are paid from this, one day at a time';
  return `Due at midnight: ${formatNaira(funding.dailyBudgetKobo)}`;
}

export function FundingCard(): ReactNode {
  const { businessId } = useWorkplace();
  const wallet = useWalletSummary({ businessId }).data;
  const funding = useAdFunding({ businessId }).data;
  if (!wallet) return null;
  return (
    <FeatureCard
      label="Available balance"
      amount={formatNaira(wallet.availableKobo)}
      caption={describeFunding(funding)}
      action={<Button label="Wallet" shape="compactPill" onPress={() => router.push('/wallet')} />}
    />
  );
}
