import { countCampaignDays, getMaxCostKobo } from '@rumfa/contract/ads/cost';
import { formatNaira } from '@rumfa/contract/core/money';
import { countOf } from '@rumfa/contract/core/words';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Totals } from '@/components/ui/Totals';

import { formatCampaignDates } from './campaign-labels';
import type { CampaignSettings } from './campaign-settings';

export function SettingsCard({ settings }: { settings: CampaignSettings }): ReactNode {
  return (
    <Card>
      <Totals
        lines={[
          { label: 'Shown within', value: `${settings.radiusKm} km` },
          {
            label: 'Dates',
            value: `${formatCampaignDates(settings)}, ${countOf(countCampaignDays(settings), 'day')}`,
          },
          { label: 'Daily budget', value: formatNaira(settings.dailyBudgetKobo) },
        ]}
        total={{ label: 'At most', value: formatNaira(getMaxCostKobo(settings)) }}
      />
    </Card>
  );
}
