import type { AdTarget } from '@rumfa/contract/ads/schemas';
import { formatDate } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';
import type { ReactNode } from 'react';

import { TargetRow } from '@/components/shared/ads/TargetRow';
import { Notice } from '@/components/ui/Notice';
import { PageScroll } from '@/components/ui/PageScroll';
import { useWorkplace } from '@/hooks/use-workplace';
import { useWalletSummary } from '@/lib/endpoints/wallet';

import type { CampaignSettings } from '../campaign-settings';
import { SettingsCard } from '../SettingsCard';
import { StepQuestion } from './StepQuestion';

interface ReviewStepProps {
  target: AdTarget;
  settings: CampaignSettings;
  today: string;
}

function BalanceNotice({ dailyBudgetKobo }: { dailyBudgetKobo: number }): ReactNode {
  const { businessId } = useWorkplace();
  const wallet = useWalletSummary({ businessId }).data;
  if (!wallet) return null;
  const balance = `Your available balance is ${formatNaira(wallet.availableKobo)}.`;
  if (wallet.availableKobo >= dailyBudgetKobo)
    return <Notice tone="good" icon="wallet-outline" message={balance} />;
  return (
    <Notice
      icon="wallet-outline"
      message={`${balance} The ad will wait until it reaches ${formatNaira(dailyBudgetKobo)}.`}
    />
  );
}

export function ReviewStep({ target, settings, today }: ReviewStepProps): ReactNode {
  const { dailyBudgetKobo, startDate } = settings;
  const firstCharge = startDate > today ? `on ${formatDate(startDate, 'D MMMM')}` : 'now';
  return (
    <PageScroll>
      <StepQuestion
        title="Ready to start?"
        hint={`We take ${formatNaira(dailyBudgetKobo)} from your wallet ${firstCharge}, then at midnight for each further day.`}
      />
      <TargetRow target={target} caption={`Sponsored ${target.type}`} />
      <SettingsCard settings={settings} />
      <BalanceNotice dailyBudgetKobo={dailyBudgetKobo} />
    </PageScroll>
  );
}
