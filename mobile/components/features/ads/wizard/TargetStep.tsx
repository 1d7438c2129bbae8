import type { AdTarget, AdTargetType } from '@rumfa/contract/ads/schemas';
import { convertReelToTarget } from '@rumfa/contract/ads/targets';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import {
  CATALOGUE_TYPE_OPTIONS,
  CataloguePicker,
  getDefaultCatalogueType,
} from '@/components/shared/ads/CataloguePicker';
import { TargetOption } from '@/components/shared/ads/TargetOption';
import { PagedList } from '@/components/shared/PagedList';
import { formatViews } from '@/components/shared/reels/format-views';
import { Segments } from '@/components/ui/Segments';
import type { StatusMessageProps } from '@/components/ui/StatusMessage';
import { useWorkplace } from '@/hooks/use-workplace';
import { useReelList } from '@/lib/endpoints/reels';

import { StepQuestion } from './StepQuestion';

const TYPE_OPTIONS = [{ value: 'reel', label: 'Reel' }, ...CATALOGUE_TYPE_OPTIONS] as const;

const NO_LIVE_REELS: StatusMessageProps = {
  icon: 'videocam-outline',
  title: 'No live reels',
  message: 'Post a reel first, or promote a product or service.',
  action: { label: 'Go to reels', onPress: () => router.push('/reels') },
};

interface TargetStepProps {
  target: AdTarget | undefined;
  onSelect(target: AdTarget): void;
}

export function TargetStep({ target, onSelect }: TargetStepProps): ReactNode {
  const { branchId, category } = useWorkplace();
  const [type, setType] = useState<AdTargetType>(target?.type ?? getDefaultCatalogueType(category));
  const reelsQuery = useReelList(type === 'reel' ? { branchId, query: { status: 'live' } } : null);
  const header = (
    <>
      <StepQuestion
        title="What will you promote?"
        hint={
          target
            ? `You chose ${target.name}. Tap Next to keep it.`
            : 'Customers see it in Explore, marked as sponsored.'
        }
      />
      <Segments label="Kind of ad" options={TYPE_OPTIONS} value={type} onChange={setType} />
    </>
  );

  if (type !== 'reel')
    return (
      <CataloguePicker type={type} header={header} selectedId={target?.id} onSelect={onSelect} />
    );
  return (
    <PagedList
      query={reelsQuery}
      emptyState={NO_LIVE_REELS}
      header={header}
      renderItem={(reel) => {
        const option = convertReelToTarget(reel);
        return (
          <TargetOption
            target={option}
            caption={formatViews(reel.views)}
            isSelected={reel.id === target?.id}
            onPress={() => onSelect(option)}
          />
        );
      }}
    />
  );
}
