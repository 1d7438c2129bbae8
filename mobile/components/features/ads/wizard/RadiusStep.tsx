import { RADIUS_KM } from '@rumfa/contract/ads/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PageScroll } from '@/components/ui/PageScroll';
import { SliderField } from '@/components/ui/SliderField';
import { useWorkplace } from '@/hooks/use-workplace';

import type { SettingsStepProps } from '../campaign-settings';
import { StepQuestion } from './StepQuestion';

const MIN_DIAMETER = 40;
const MAX_DIAMETER = 168;

function RadiusDiagram({ radiusKm }: { radiusKm: number }): ReactNode {
  // The square root keeps small radii, the common choice, visibly different.
  const diameter =
    MIN_DIAMETER + (MAX_DIAMETER - MIN_DIAMETER) * Math.sqrt(radiusKm / RADIUS_KM.max);
  return (
    <View
      aria-hidden
      className="items-center justify-center self-center rounded-full bg-canvas"
      style={{ width: MAX_DIAMETER, height: MAX_DIAMETER }}
    >
      <View
        className="items-center justify-center rounded-full border-2 border-brand bg-brand-soft"
        style={{ width: diameter, height: diameter }}
      >
        <Icon name="storefront" size={24} />
      </View>
    </View>
  );
}

export function RadiusStep({ settings, onChange }: SettingsStepProps): ReactNode {
  const { branchName } = useWorkplace();
  return (
    <PageScroll>
      <StepQuestion
        title="How far should it go?"
        hint={`Only people this close to ${branchName} will see it.`}
      />
      <Card>
        <RadiusDiagram radiusKm={settings.radiusKm} />
        <SliderField
          label="Radius"
          {...RADIUS_KM}
          step={1}
          value={settings.radiusKm}
          formatValue={(radiusKm) => `${radiusKm} km`}
          onChange={(radiusKm) => onChange({ radiusKm })}
        />
      </Card>
    </PageScroll>
  );
}
