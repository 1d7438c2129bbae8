import { countCampaignDays } from '@rumfa/contract/ads/cost';
import { MAX_CAMPAIGN_DAYS } from '@rumfa/contract/ads/schemas';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DateField } from '@/components/ui/DateField';
import { PageScroll } from '@/components/ui/PageScroll';

import { getDateRange, type SettingsStepProps } from '../campaign-settings';
import { StepQuestion } from './StepQuestion';

const PRESETS = [7, 14, 30].map((dayCount) => ({ value: dayCount, label: `${dayCount} days` }));

export function DatesStep({
  settings,
  today,
  onChange,
}: SettingsStepProps & { today: string }): ReactNode {
  const { startDate, endDate } = settings;
  const dayCount = countCampaignDays(settings);
  return (
    <PageScroll>
      <StepQuestion title="When should it run?" hint="You can pause or end it at any time." />
      <Card>
        <DateField
          label="First day"
          value={startDate}
          minDate={today}
          onChange={(date) => onChange(getDateRange(date, dayCount))}
        />
        <DateField
          label="Last day"
          value={endDate}
          minDate={startDate}
          maxDate={getDateRange(startDate, MAX_CAMPAIGN_DAYS).endDate}
          onChange={(date) => onChange({ startDate, endDate: date })}
        />
        <ChipGroup
          label="Common lengths"
          options={PRESETS}
          value={dayCount}
          onChange={(count) => onChange(getDateRange(startDate, count))}
        />
      </Card>
    </PageScroll>
  );
}
