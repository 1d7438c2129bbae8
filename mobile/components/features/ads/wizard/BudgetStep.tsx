import { DAILY_BUDGET_KOBO } from '@rumfa/contract/ads/schemas';
import { formatCompactNaira } from '@rumfa/contract/core/compact-numbers';
import { formatNaira } from '@rumfa/contract/core/money';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Notice } from '@/components/ui/Notice';
import { PageScroll } from '@/components/ui/PageScroll';
import { SliderField } from '@/components/ui/SliderField';

import type { SettingsStepProps } from '../campaign-settings';
import { StepQuestion } from './StepQuestion';

const STEP_KOBO = 50_000;
const PRESETS = [100_000, 250_000, 500_000, 1_000_000].map((kobo) => ({
  value: kobo,
  label: formatCompactNaira(kobo),
}));

export function BudgetStep({ settings, onChange }: SettingsStepProps): ReactNode {
  const setBudget = (dailyBudgetKobo: number): void => onChange({ dailyBudgetKobo });
  return (
    <PageScroll>
      <StepQuestion
        title="How much a day?"
        hint="When several ads compete for a space, a bigger budget wins it more often."
      />
      <Card>
        <SliderField
          label="Daily budget"
          {...DAILY_BUDGET_KOBO}
          step={STEP_KOBO}
          value={settings.dailyBudgetKobo}
          formatValue={formatNaira}
          onChange={setBudget}
        />
        <ChipGroup
          label="Common budgets"
          className="justify-center"
          options={PRESETS}
          value={settings.dailyBudgetKobo}
          onChange={setBudget}
        />
      </Card>
      <Notice
        tone="good"
        icon="shield-checkmark-outline"
        message="A day on which nobody sees your ad is paid back."
      />
    </PageScroll>
  );
}
